import { calculateDistanceM } from '../src';

describe('calculateDistanceM', () => {
  it('measures 0.001 degrees of latitude as 111 m', () => {
    expect(calculateDistanceM({ lat: 48.858, lng: 2.294 }, { lat: 48.859, lng: 2.294 })).toBe(111);
  });

  it('measures across the antimeridian', () => {
    expect(calculateDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBe(223);
  });
});
