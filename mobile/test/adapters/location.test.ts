import * as Location from 'expo-location';

import { nativeLocation } from '@/adapters/native-location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 1, longitude: 2, accuracy: 20 },
  })),
}));

const library = jest.mocked(Location);

afterEach(() => jest.useRealTimers());

it('requests a balanced fix without a settings dialog', async () => {
  await nativeLocation.getPosition();

  expect(library.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 3,
    mayShowUserSettingsDialog: false,
  });
});

it('prefers a recent fix to a new one', async () => {
  library.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 5, longitude: 6, accuracy: 20 },
  });

  expect(await nativeLocation.getPosition()).toEqual({ lat: 5, lng: 6 });
});

it('returns null without permission', async () => {
  library.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await nativeLocation.getPosition()).toBeNull();
});

it('returns null when location services are off', async () => {
  library.getCurrentPositionAsync.mockRejectedValueOnce(
    new Error('Location services are disabled'),
  );

  expect(await nativeLocation.getPosition()).toBeNull();
});

it('returns null for a fix that is uncertain by 2 km', async () => {
  library.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 1, longitude: 2, accuracy: 2000 },
  });

  expect(await nativeLocation.getPosition()).toBeNull();
});

it('returns null after 8 seconds without a fix', async () => {
  jest.useFakeTimers();
  library.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  const position = nativeLocation.getPosition();
  await jest.advanceTimersByTimeAsync(8000);

  expect(await position).toBeNull();
});
