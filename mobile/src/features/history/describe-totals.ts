import type { Formatter } from '@/lib/formatter';
import type { CurrencyTotal } from '@/repositories/history-repository';

export function countSessions(totals: CurrencyTotal[]): number {
  return totals.reduce((count, total) => count + total.sessionCount, 0);
}

/** Lists one amount per currency, such as "$41.50 + €6.00". */
export function formatTotals(totals: CurrencyTotal[], formatter: Formatter): string {
  return totals.map(({ amount, currency }) => formatter.formatMoney(amount, currency)).join(' + ');
}
