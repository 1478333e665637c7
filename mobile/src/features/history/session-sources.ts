import type { IconName } from '@/components/icon';
import type { SessionSource } from '@/domain/session';

export const SESSION_SOURCES: Record<SessionSource, { icon: IconName; label: string }> = {
  manual: { icon: 'car-outline', label: 'By you' },
  geofence: { icon: 'location-outline', label: 'Saved spot' },
  wifi: { icon: 'wifi', label: 'Garage Wi-Fi' },
  bluetooth: { icon: 'bluetooth', label: 'Car Bluetooth' },
  activity: { icon: 'walk-outline', label: 'Drive, then walk' },
};
