import type { Coordinates } from '@fivetill/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  PERMISSION_KINDS,
  type PermissionStatus,
  type PermissionStatuses,
} from '@/domain/permission';
import type { DeviceLocale } from '@/lib/formatter';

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
  wifiSsid: string | null;
  isInForeground: boolean;
  isPaymentAppInstalled: boolean;
  isStoreInstalled: boolean;
  isStorageFailing: boolean;
  isSchedulerFailing: boolean;
  locale: DeviceLocale;
};

export type DeviceStore = StoreApi<DeviceState>;

export const GARAGE_POSITION: Coordinates = { lat: 37.7841, lng: -122.4075 };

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
    wifiSsid: null,
    isInForeground: true,
    isPaymentAppInstalled: true,
    isStoreInstalled: true,
    isStorageFailing: false,
    isSchedulerFailing: false,
    locale: { languageTag: 'en-US', currency: 'USD', uses24HourClock: true, usesMetricUnits: true },
  }));
}
