import { countCodePoints } from '../src';

it('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('P🚗')).toBe(2);
});
