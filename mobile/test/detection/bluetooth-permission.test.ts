import { PermissionsAndroid, Platform } from 'react-native';
import { State } from 'react-native-ble-plx';

import { waitForBleState } from '@/adapters/detection/ble-manager';
import { androidPermission, iosPermission } from '@/adapters/permissions/bluetooth-permission';

const mockGetAuthorization = jest.fn();

jest.mock('@/adapters/detection/ble-manager');
jest.mock('expo', () => ({ requireNativeModule: () => ({ getStatus: mockGetAuthorization }) }));

describe('iOS', () => {
  beforeEach(() => mockGetAuthorization.mockReturnValue('undetermined'));

  it('reads the status without starting CoreBluetooth, which would prompt', async () => {
    expect(await iosPermission.getStatus()).toBe('undetermined');
    expect(waitForBleState).not.toHaveBeenCalled();
  });

  it('resolves a request to the answer of the prompt', async () => {
    jest.mocked(waitForBleState).mockImplementation(async () => {
      mockGetAuthorization.mockReturnValue('granted');
      return State.PoweredOn;
    });

    expect(await iosPermission.requestPermission()).toBe('granted');
  });
});

describe('Android', () => {
  it.each([
    [30, false, 'granted'],
    [31, false, 'undetermined'],
    [31, true, 'granted'],
  ])('on API %i with BLUETOOTH_CONNECT %s, the status is %s', async (version, isHeld, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isHeld);

    expect(await androidPermission.getStatus()).toBe(expected);
  });

  it('is blocked after never_ask_again, so that the next tap opens the settings', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    await androidPermission.requestPermission();

    expect(await androidPermission.getStatus()).toBe('blocked');
  });
});
