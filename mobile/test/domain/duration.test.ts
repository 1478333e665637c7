import { parseDurationMin } from '@/domain/duration';

it.each([
  ['15', 15],
  [' 15 min ', 15],
  ['１５', 15],
  ['2h', 120],
  ['2 Hours', 120],
  ['1,5 h', 90],
  ['1h30', 90],
  ['1 h 30 min', 90],
  ['1:30', 90],
])('parses %j as %i minutes', (text, expectedMin) => {
  expect(parseDurationMin(text)).toBe(expectedMin);
});

it.each(['', 'soon', '-5', '1.5', '1:75', '1e2'])('rejects %j', (text) => {
  expect(parseDurationMin(text)).toBeNull();
});
