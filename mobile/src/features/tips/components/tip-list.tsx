import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { Column } from '@/components/flex';
import { IconButton } from '@/components/icon-button';
import { SCREEN_LIST_PROPS } from '@/components/screen';
import { SPACING } from '@/constants/layout';
import type { NearbyTip } from '@/domain/tips/nearby-tips';
import { AdBanner } from '@/features/ads/components/ad-banner';
import { describeTipAge } from '@/features/tips/describe-tip-age';
import { useOutboxSummary } from '@/features/tips/hooks/use-outbox-summary';
import { useFormatter } from '@/hooks/use-app-state';
import { useNow } from '@/hooks/use-now';
import { joinDetails } from '@/lib/format-text';

import { DeleteTipButton } from './delete-tip-button';
import { TipCard } from './tip-card';

const TIP_COUNT_BEFORE_AD = 3;

type Props = Pick<ScrollViewProps, 'refreshControl'> & {
  tips: NearbyTip[];
  header: ReactNode;
  onReport: (tipId: string) => void;
};

export function TipList({ tips, header, refreshControl, onReport }: Props): ReactNode {
  const ownTipIds = useOutboxSummary().data?.ownTipIds ?? [];
  const now = useNow();
  const adIndex = Math.min(TIP_COUNT_BEFORE_AD, tips.length) - 1;

  return (
    <FlashList
      {...SCREEN_LIST_PROPS}
      data={tips}
      keyExtractor={(tip) => tip.id}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Column>
          {header}
          {/* Adds the column's gap below the header only if the header has content. */}
          <View />
        </Column>
      }
      renderItem={({ item: tip, index }) => (
        <Column style={styles.item}>
          <TipListItem tip={tip} isOwn={ownTipIds.includes(tip.id)} now={now} onReport={onReport} />
          {index === adIndex && <AdBanner />}
        </Column>
      )}
    />
  );
}

type ItemProps = Pick<Props, 'onReport'> & { tip: NearbyTip; isOwn: boolean; now: number };

function TipListItem({ tip, isOwn, now, onReport }: ItemProps): ReactNode {
  const distance = useFormatter().formatDistance(tip.distanceM);
  const details = joinDetails([distance, describeTipAge(tip.createdAt, now), isOwn && 'yours']);
  const action = isOwn ? (
    // The key stops a recycled cell from inheriting another tip's running deletion.
    <DeleteTipButton key={tip.id} tipId={tip.id} text={tip.text} />
  ) : (
    <IconButton
      icon="flag-outline"
      label={`Report tip, ${tip.text}`}
      color="textTertiary"
      onPress={() => onReport(tip.id)}
    />
  );
  return <TipCard tip={tip} details={details} action={action} />;
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
});
