import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { MonthTotals } from '@/services/history-service';

export function useMonthTotals(monthCount: number): UseQueryResult<MonthTotals[]> {
  const { history } = useServices();
  return useLocalQuery(['month-totals', monthCount], () => history.listMonthTotals(monthCount));
}
