import { NEARBY_TIP_RADIUS_M } from '@fivetill/contract';

import type { IconName } from '@/components/icon';
import type { NoticeAction } from '@/components/notice';
import { useFormatter, usePermissions } from '@/hooks/use-app-state';
import { useRequestPermission } from '@/hooks/use-request-permission';

import type { NearbyTips } from './use-nearby-tips';

const OFFLINE_TITLE = 'Tips unavailable offline';

export type StatusMessage = {
  icon: IconName;
  title: string;
  message: string;
  actions?: NoticeAction[];
};

/** Returns what Home and Tips say when they have no current tips to show, or null while loading. */
export function useStatusMessage({ status, requestTips }: NearbyTips): StatusMessage | null {
  const formatter = useFormatter();
  const isLocationBlocked = usePermissions().location === 'blocked';
  const requestPermission = useRequestPermission();

  switch (status) {
    case 'loading':
      return null;
    case 'no_server':
      return {
        icon: 'cloud-offline-outline',
        title: 'Tips unavailable',
        message: 'This version of Fivetill isn’t connected to a tips service.',
      };
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        title: OFFLINE_TITLE,
        message: 'Your timer and alerts still work.',
      };
    case 'failed':
      return {
        icon: 'cloud-offline-outline',
        title: OFFLINE_TITLE,
        message: 'We couldn’t reach the tips service.',
        actions: [{ label: 'Reload', onPress: requestTips }],
      };
    case 'no_permission':
      return {
        icon: 'location-outline',
        title: 'Tips need your location',
        message: 'Your exact position stays on this phone.',
        actions: [
          {
            label: isLocationBlocked ? 'Open location settings' : 'Use my location',
            onPress: () => requestPermission('location'),
          },
        ],
      };
    case 'no_fix':
      return {
        icon: 'navigate-outline',
        title: 'Can’t tell what’s nearby',
        message: 'Tips need a GPS signal. Check that location is on, or step outside.',
      };
    case 'not_requested':
      return {
        icon: 'bulb-outline',
        title: 'See what other drivers know',
        message: 'Find free hours and cheaper rates. Sends only your approximate area.',
        actions: [{ label: 'Show nearby tips', onPress: requestTips }],
      };
    case 'loaded':
      return {
        icon: 'bulb-outline',
        title: 'No tips here yet',
        message: `Tips within ${formatter.formatDistance(NEARBY_TIP_RADIUS_M)} will show up here.`,
      };
  }
}
