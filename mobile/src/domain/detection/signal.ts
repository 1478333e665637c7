import type { Coordinates } from '@fivetill/contract';

import type { Spot } from '@/domain/spot';

export type Activity = 'driving' | 'walking' | 'still';

export type GeofenceSignal = { source: 'geofence'; at: number; spotId: string; isInside: boolean };

/** A null `ssid` is no Wi-Fi connection. An unreadable SSID produces no signal. */
export type WifiSignal = { source: 'wifi'; at: number; ssid: string | null };

export type BluetoothSignal = {
  source: 'bluetooth';
  at: number;
  deviceId: string;
  isConnected: boolean;
};

export type ActivitySignal = {
  source: 'activity';
  at: number;
  activity: Activity;
  /** Where the phone was at `at`, if the sensor knows. */
  origin?: Coordinates;
};

/** What a sensor reports. It may repeat a state that has not changed. */
export type DetectionSignal = GeofenceSignal | WifiSignal | BluetoothSignal | ActivitySignal;

/** The phone's current position and the spot that a signal belongs to. Null is unknown. */
export type SignalLocation = { position: Coordinates | null; spot: Spot | null };

export type Located<Signal extends DetectionSignal> = Signal & SignalLocation;
