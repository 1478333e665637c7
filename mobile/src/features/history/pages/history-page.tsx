import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { IconButton } from '@/components/icon-button';
import { ListGroupItem } from '@/components/list-group-item';
import { QueryContent } from '@/components/query-content';
import { Screen, SCREEN_LIST_PROPS, ScreenScroll } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { TabHeader } from '@/components/tab-header';
import { SPACING } from '@/constants/layout';
import { AdBanner } from '@/features/ads/components/ad-banner';
import { ExportSheet } from '@/features/history/components/export-sheet';
import { SessionRow } from '@/features/history/components/session-row';
import { SpendingCard } from '@/features/history/components/spending-card';
import {
  groupSessionsByDay,
  insertAdAfterFirstDay,
  type HistoryItem,
} from '@/features/history/history-items';
import { useHistoryPages } from '@/features/history/hooks/use-history-pages';
import { useMonthTotals } from '@/features/history/hooks/use-month-totals';
import { useActiveSession } from '@/features/session/hooks/use-active-session';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useNow } from '@/hooks/use-now';

const CHART_MONTH_COUNT = 6;

export function HistoryPage(): ReactNode {
  const historyQuery = useHistoryPages();
  const monthsQuery = useMonthTotals(CHART_MONTH_COUNT);
  const exportSheet = useDisclosure();
  const { data: sessions = [], fetchNextPage, isFetchNextPageError } = historyQuery;
  const { adsRemoved } = useSettings();
  const items = groupSessionsByDay(sessions);
  const hasSessions = sessions.length > 0;

  return (
    <Screen>
      <TabHeader
        overline="Your sessions"
        title="History"
        accessory={
          hasSessions && (
            <IconButton icon="share-outline" label="Export" onPress={exportSheet.open} />
          )
        }
      />
      {hasSessions ? (
        <FlashList
          {...SCREEN_LIST_PROPS}
          data={adsRemoved ? items : insertAdAfterFirstDay(items)}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={renderHistoryItem}
          onEndReached={() => fetchNextPage({ cancelRefetch: false })}
          onEndReachedThreshold={1}
          ListHeaderComponent={
            <QueryContent query={monthsQuery}>
              {(months) => <SpendingCard months={months} />}
            </QueryContent>
          }
          ListFooterComponent={isFetchNextPageError ? <ErrorState onRetry={fetchNextPage} /> : null}
        />
      ) : (
        <ScreenScroll>
          <QueryContent query={historyQuery}>{() => <EmptyHistory />}</QueryContent>
        </ScreenScroll>
      )}
      {exportSheet.isOpen && <ExportSheet onClose={exportSheet.close} />}
    </Screen>
  );
}

function renderHistoryItem({ item }: { item: HistoryItem }): ReactElement {
  if (item.type === 'ad') {
    return (
      <View style={styles.ad}>
        <AdBanner />
      </View>
    );
  }
  if (item.type === 'day') return <DayHeading dayAt={item.dayAt} />;
  return (
    <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
      <SessionRow session={item.session} />
    </ListGroupItem>
  );
}

function DayHeading({ dayAt }: { dayAt: number }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  return (
    <View style={styles.dayHeading}>
      <SectionHeader title={formatter.formatDay(dayAt, now)} />
    </View>
  );
}

function EmptyHistory(): ReactNode {
  const navigation = useNavigation();
  const isIdle = useActiveSession().data === null;
  return (
    <EmptyState
      icon="time-outline"
      title="No sessions yet"
      message="Each session you finish shows up here, with its time and cost."
      action={
        isIdle && (
          <Button
            label="Start parking"
            icon="play"
            onPress={() => navigation.navigate('SessionStart', {})}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  ad: { paddingTop: SPACING.sm },
  dayHeading: { paddingVertical: SPACING.sm },
});
