import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Row } from '@/components/flex';
import { SPACING } from '@/constants/layout';
import { countSessions, formatTotals } from '@/features/history/describe-totals';
import { useFormatter, useSettings } from '@/hooks/use-app-state';
import { formatCount } from '@/lib/format-text';
import type { MonthTotals } from '@/services/history-service';

import { MonthBar } from './month-bar';

/** A month's totals above a bar chart. The chart shows one currency at a time. */
export function SpendingCard({ months }: { months: MonthTotals[] }): ReactNode {
  const formatter = useFormatter();
  const settings = useSettings();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const [selectedCurrency, setSelectedCurrency] = useState(settings.currency);

  const currencies = [
    ...new Set(months.flatMap(({ totals }) => totals.map((total) => total.currency))),
  ];
  const currency = currencies.includes(selectedCurrency)
    ? selectedCurrency
    : (currencies[0] ?? settings.currency);
  const bars = months.map(({ month, totals }) => ({
    monthAt: month.startAt,
    amount: totals.find((total) => total.currency === currency)?.amount ?? 0,
  }));
  const maxAmount = Math.max(1, ...bars.map((bar) => bar.amount));
  const selectedMonth = months[selectedIndex];
  if (!selectedMonth) return null;

  return (
    <Card>
      <View accessible>
        <AppText variant="caption" color="textTertiary">
          {format(selectedMonth.month.startAt, 'MMMM')} ·{' '}
          {formatCount(countSessions(selectedMonth.totals), 'session')}
        </AppText>
        <AppText variant="metric">
          {formatTotals(selectedMonth.totals, formatter) || formatter.formatMoney(0, currency)}
        </AppText>
      </View>
      <Row role="radiogroup" style={styles.chart}>
        {bars.map(({ monthAt, amount }, index) => (
          <MonthBar
            key={monthAt}
            monthAt={monthAt}
            amountText={formatter.formatMoney(amount, currency)}
            heightRatio={amount / maxAmount}
            isSelected={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </Row>
      {currencies.length > 1 && (
        <Row gap="xs" canWrap role="radiogroup">
          {currencies.map((code) => (
            <Chip
              key={code}
              label={code}
              accessibilityLabel={`Chart in ${code}`}
              isSelected={code === currency}
              onPress={() => setSelectedCurrency(code)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Each bar pads itself, which keeps its touch target 44 points wide on a small phone.
  chart: { gap: 0, marginHorizontal: -SPACING.xs },
});
