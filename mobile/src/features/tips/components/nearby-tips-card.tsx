import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListSkeleton } from '@/components/list-skeleton';
import { Notice } from '@/components/notice';
import { SectionHeader } from '@/components/section-header';
import { TextButton } from '@/components/text-button';
import { Touchable } from '@/components/touchable';
import { useNearbyTips, type NearbyTips } from '@/features/tips/hooks/use-nearby-tips';
import { useStatusMessage } from '@/features/tips/hooks/use-status-message';
import { useFormatter } from '@/hooks/use-app-state';

import { TipCard } from './tip-card';

/** Home's section with the nearest tip. */
export function NearbyTipsCard(): ReactNode {
  const navigation = useNavigation();
  const nearbyTips = useNearbyTips();
  const openTips = (): void => navigation.navigate('Tabs', { screen: 'Tips' });

  return (
    <>
      <SectionHeader
        title="Tips nearby"
        action={
          nearbyTips.tips.length > 0 && (
            <TextButton label="See all" accessibilityLabel="See all tips" onPress={openTips} />
          )
        }
      />
      <NearestTip nearbyTips={nearbyTips} onPress={openTips} />
    </>
  );
}

type NearestTipProps = { nearbyTips: NearbyTips; onPress: () => void };

function NearestTip({ nearbyTips, onPress }: NearestTipProps): ReactNode {
  const formatter = useFormatter();
  const statusMessage = useStatusMessage(nearbyTips);
  const [tip] = nearbyTips.tips;

  if (!statusMessage) return <ListSkeleton rowCount={1} />;
  if (!tip || nearbyTips.status !== 'loaded') return <Notice {...statusMessage} />;

  const distance = formatter.formatDistance(tip.distanceM);
  const details = nearbyTips.isPositionStale ? `${distance} from your last position` : distance;
  return (
    <Touchable accessibilityHint="Opens Tips" onPress={onPress}>
      <TipCard tip={tip} details={details} maxTextLines={3} />
    </Touchable>
  );
}
