import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { IconBox } from '@/components/icon-box';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Sheet } from '@/components/sheet';
import type { TimeRange } from '@/domain/time';
import { countSessions, formatTotals } from '@/features/history/describe-totals';
import { useMonthTotals } from '@/features/history/hooks/use-month-totals';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { formatCount, joinDetails } from '@/lib/format-text';

const OFFERED_MONTH_COUNT = 12;

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const formatter = useFormatter();
  const { history } = useServices();
  const monthsQuery = useMonthTotals(OFFERED_MONTH_COUNT);

  const exportAction = useAction(async (month: TimeRange | null) => {
    await history.exportSessions(month);
    onClose();
  }, 'Couldn’t export your sessions. Check that your phone has free space, then try again.');

  return (
    <Sheet title="Export as CSV" onClose={onClose}>
      <AppText color="textSecondary">
        Dates, spots, amounts and notes for your expense claim. Positions are left out.
      </AppText>
      <QueryContent query={monthsQuery}>
        {(months) => (
          <ListGroup>
            {months
              .filter(({ totals }) => totals.length > 0)
              .reverse()
              .map(({ month, totals }) => (
                <ListRow
                  key={month.startAt}
                  leading={<IconBox icon="calendar-outline" />}
                  title={format(month.startAt, 'MMMM yyyy')}
                  subtitle={joinDetails([
                    formatCount(countSessions(totals), 'session'),
                    formatTotals(totals, formatter),
                  ])}
                  onPress={() => exportAction.run(month)}
                />
              ))}
            <ListRow
              leading={<IconBox icon="albums-outline" />}
              title="Everything"
              subtitle="All your sessions"
              onPress={() => exportAction.run(null)}
            />
          </ListGroup>
        )}
      </QueryContent>
    </Sheet>
  );
}
