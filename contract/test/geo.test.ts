import { calculateDistanceM, roundCoordinates } from '../src';

describe('calculateDistanceM', () => {
  it('measures 0.001 degrees of latitude as 111 m', () => {
    expect(calculateDistanceM({ lat: 48.858, lng: 2.294 }, { lat: 48.859, lng: 2.294 })).toBe(111);
  });

  it('measures across the antimeridian', () => {
    expect(calculateDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBe(223);
  });
});

describe('roundCoordinates', () => {
  it('rounds to 3 decimals', () => {
    expect(roundCoordinates({ lat: 48.85837, lng: -2.29461 })).toEqual({
      lat: 48.858,
      lng: -2.295,
    });
  });

  it('returns 0 instead of -0', () => {
    expect(roundCoordinates({ lat: 51.478, lng: -0.0002 }).lng).toBe(0);
  });
});
