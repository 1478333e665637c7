import { NEARBY_TIP_RADIUS_M, type TipCategory } from '@fivetill/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen, ScreenScroll } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { CategoryFilter } from '@/features/tips/components/category-filter';
import { EmptyTipList } from '@/features/tips/components/empty-tip-list';
import { QueuedTips } from '@/features/tips/components/queued-tips';
import { TipList } from '@/features/tips/components/tip-list';
import { useNearbyTips, type NearbyTips } from '@/features/tips/hooks/use-nearby-tips';
import { useOptInGate } from '@/features/tips/hooks/use-opt-in-gate';
import { useReportTip } from '@/features/tips/hooks/use-report-tip';
import { useStatusMessage } from '@/features/tips/hooks/use-status-message';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useTheme } from '@/hooks/use-theme';

export function TipsPage(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const radius = useFormatter().formatDistance(NEARBY_TIP_RADIUS_M);
  const nearbyTips = useNearbyTips();
  const refreshAction = useAction(nearbyTips.requestTips);
  const reportTip = useReportTip();
  const { runAfterOptIn, optInSheet } = useOptInGate();
  const [category, setCategory] = useState<TipCategory | null>(null);

  const { status, tips, isPositionStale } = nearbyTips;
  const filteredTips = tips.filter((tip) => category === null || tip.category === category);
  const addTip = (): void => runAfterOptIn(() => navigation.navigate('AddTip'));

  const refreshControl = (
    <RefreshControl
      refreshing={refreshAction.isRunning}
      onRefresh={refreshAction.run}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.card}
    />
  );
  const header = (
    <>
      <OutdatedListNotice nearbyTips={nearbyTips} />
      <QueuedTips />
    </>
  );

  return (
    <Screen>
      <TabHeader
        overline={isPositionStale ? 'Near last position' : `Within ${radius}`}
        title="Tips"
        accessory={
          status !== 'no_server' && (
            <Button label="Add tip" icon="add" size="compact" onPress={addTip} />
          )
        }
      />
      {tips.length > 0 && <CategoryFilter selected={category} onSelect={setCategory} />}
      {filteredTips.length > 0 ? (
        <TipList
          // Each filter starts at the top of its list.
          key={category}
          tips={filteredTips}
          header={header}
          refreshControl={refreshControl}
          onReport={(tipId) => runAfterOptIn(() => reportTip(tipId))}
        />
      ) : (
        <ScreenScroll refreshControl={refreshControl}>
          {header}
          <EmptyTipList
            nearbyTips={nearbyTips}
            onClearFilter={() => setCategory(null)}
            onAddTip={addTip}
          />
        </ScreenScroll>
      )}
      {optInSheet}
    </Screen>
  );
}

/** Shows the offline message above tips that were read before the connection failed. */
function OutdatedListNotice({ nearbyTips }: { nearbyTips: NearbyTips }): ReactNode {
  const statusMessage = useStatusMessage(nearbyTips);
  const isOutdated = nearbyTips.tips.length > 0 && nearbyTips.status !== 'loaded';
  return isOutdated && statusMessage && <Notice {...statusMessage} />;
}
