import fc from 'fast-check';

import {
  calculateCellCenter,
  calculateCellHalfDiagonalM,
  calculateDistanceM,
  encodeGeohash6,
  GEOHASH6_PATTERN,
} from '../src';

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -90e5, max: 90e5 }).map((value) => value / 1e5),
  lng: fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
});

it('encodes 48.858, 2.294 as u09tun', () => {
  expect(encodeGeohash6({ lat: 48.858, lng: 2.294 })).toBe('u09tun');
});

it('encodes any coordinates as a match of GEOHASH6_PATTERN', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      expect(encodeGeohash6(coordinates)).toMatch(GEOHASH6_PATTERN);
    }),
  );
});

it('measures the half-diagonal of a cell on the equator as 684 m', () => {
  expect(calculateCellHalfDiagonalM('s00000')).toBe(684);
});

it('keeps any coordinates within the half-diagonal of their cell center', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, (coordinates) => {
      const geohash6 = encodeGeohash6(coordinates);

      const distanceM = calculateDistanceM(calculateCellCenter(geohash6), coordinates);

      expect(distanceM).toBeLessThanOrEqual(calculateCellHalfDiagonalM(geohash6));
    }),
  );
});
