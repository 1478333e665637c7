import type { PaymentApp } from './payment-app';
import type { Range } from './range';
import type { DetectionSource } from './session';
import type { TimeOfDay } from './time';

export const LEAD_MIN_RANGE: Range = { min: 1, max: 15 };

export type ThemeChoice = 'system' | 'light' | 'dark';

export type BluetoothDevice = { id: string; name: string };

export type RememberedRates = {
  hourlyRate: number;
  firstHourRate: number | null;
  currency: string;
};

export type Settings = {
  detectors: Record<DetectionSource, boolean>;
  /** Equal `trackFrom` and `trackTo` mean all day. */
  trackFrom: TimeOfDay;
  trackTo: TimeOfDay;
  pausedUntil: number | null;
  autoEnd: boolean;
  /** The device whose disconnection means parking anywhere, not only at a saved spot. */
  carDevice: BluetoothDevice | null;
  leadMin: number;
  communityOptIn: boolean;
  currency: string;
  adsRemoved: boolean;
  theme: ThemeChoice;
  defaultPaymentApp: PaymentApp | null;
  /** The rates of the last ad hoc session, which prefill the next one. */
  rememberedRates: RememberedRates | null;
  onboardingStepIndex: number;
  isOnboardingComplete: boolean;
};

export function buildDefaultSettings(currency: string): Settings {
  return {
    detectors: { geofence: true, wifi: true, bluetooth: true, activity: true },
    trackFrom: '00:00',
    trackTo: '00:00',
    pausedUntil: null,
    autoEnd: true,
    carDevice: null,
    leadMin: 5,
    communityOptIn: false,
    currency,
    adsRemoved: false,
    theme: 'system',
    defaultPaymentApp: null,
    rememberedRates: null,
    onboardingStepIndex: 0,
    isOnboardingComplete: false,
  };
}
