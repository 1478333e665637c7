import { parseCoordinatePair, parseDegrees } from '@/domain/coordinates';

it.each([
  ['48.858', 'lat', 48.858],
  ['48,858', 'lat', 48.858],
  ['−122.4075', 'lng', -122.4075],
  ['122.4075° w', 'lng', -122.4075],
  ['33°30\'00"S', 'lat', -33.5],
])('parses %j as %s %d', (text, axis, expectedDegrees) => {
  expect(parseDegrees(text, axis)).toEqual({ degrees: expectedDegrees });
});

it.each([
  ['', 'empty'],
  ['north', 'not_a_number'],
  ['4 8', 'not_a_number'],
  ['2.294 E', 'not_a_number'],
  ['-33 S', 'not_a_number'],
  ['90.1', 'out_of_range'],
])('rejects the latitude %j as %s', (text, expectedError) => {
  expect(parseDegrees(text, 'lat')).toEqual({ error: expectedError });
});

it.each([
  '48.858, 2.294',
  '48.858,2.294',
  '48.858 2.294',
  '(48.858, 2.294)',
  '48,858, 2,294',
  '48,858; 2,294',
  '48.858° N, 2.294° E',
  '48.858° N 2.294° E',
])('parses the pair %j', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ lat: 48.858, lng: 2.294 });
});

it('does not split one number with a decimal comma', () => {
  expect(parseCoordinatePair('48,85')).toBeNull();
});
