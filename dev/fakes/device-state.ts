import type { Coordinates } from '@fivetill/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  PERMISSION_KINDS,
  type PermissionStatus,
  type PermissionStatuses,
} from '@/domain/permission';
import type { DeviceLocale } from '@/lib/formatter';
import type { WifiState } from '@/ports/network';

/** The simulated phone's condition. It is plain JSON, so the simulator can persist it. */
export type DeviceState = {
  platform: 'ios' | 'android';
  clockOffsetMs: number;
  /** Null is no fix, as in a garage. */
  position: Coordinates | null;
  permissions: PermissionStatuses;
  /** The outcome of the next permission prompts. */
  promptResult: PermissionStatus;
  isOnline: boolean;
  wifi: WifiState;
  isInForeground: boolean;
  isPaymentAppInstalled: boolean;
  isStoreInstalled: boolean;
  isStorageFailing: boolean;
  isSchedulerFailing: boolean;
  isSharingFailing: boolean;
  locale: DeviceLocale;
};

export type DeviceStore = StoreApi<DeviceState>;

export const GARAGE_POSITION: Coordinates = { lat: 37.7841, lng: -122.4075 };
export const GARAGE_SSID = 'Garage-B2';

export function buildPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return Object.fromEntries(PERMISSION_KINDS.map((kind) => [kind, status])) as PermissionStatuses;
}

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    platform: 'android',
    clockOffsetMs: 0,
    position: GARAGE_POSITION,
    permissions: buildPermissionStatuses('undetermined'),
    promptResult: 'granted',
    isOnline: true,
    wifi: { status: 'disconnected' },
    isInForeground: true,
    isPaymentAppInstalled: true,
    isStoreInstalled: true,
    isStorageFailing: false,
    isSchedulerFailing: false,
    isSharingFailing: false,
    locale: { languageTag: 'en-US', currency: 'USD', uses24HourClock: true, usesMetricUnits: true },
  }));
}
