import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Row } from '@/components/flex';
import { SectionHeader } from '@/components/section-header';
import { RADII, SPACING } from '@/constants/layout';
import { calculateCost } from '@/domain/charge-schedule';
import { HOUR_MS } from '@/domain/time';
import { parseTerms, type TermsValues } from '@/features/rates/terms-form';
import { useFormatter } from '@/hooks/use-app-state';
import { useNow } from '@/hooks/use-now';
import { createStyleHook } from '@/hooks/use-theme';
import { parseForm } from '@/lib/form-parser';
import { formatCount } from '@/lib/format-text';

const PREVIEW_HOUR_COUNTS = [1, 2, 3, 4, 8];

/** Prices sample stays from the form's arrival time, or from now in a form without one. */
export function CostPreview(): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const now = useNow();
  const values = useWatch() as TermsValues & { arrivalAt?: number };
  const result = parseForm(values, parseTerms);
  const arrivalAt = values.arrivalAt ?? now;
  const session = 'output' in result ? { ...result.output, arrivalAt, paidAt: null } : null;

  function formatCostAfter(hourCount: number): string {
    if (!session) return '–';
    return formatter.formatCost(
      calculateCost(session, arrivalAt + hourCount * HOUR_MS),
      session.currency,
    );
  }

  return (
    <Card>
      <SectionHeader placement="card" title="Check against the sign" />
      <Row gap="xxs" canWrap>
        {PREVIEW_HOUR_COUNTS.map((hourCount) => {
          const cost = formatCostAfter(hourCount);
          return (
            <View
              key={hourCount}
              accessible
              aria-label={`${formatCount(hourCount, 'hour')}: ${cost}`}
              style={styles.cell}
            >
              <AppText variant="caption" color="textTertiary">
                {hourCount} h
              </AppText>
              <AppText variant="labelStrong">{cost}</AppText>
            </View>
          );
        })}
      </Row>
      <AppText variant="caption" color="textTertiary">
        {session
          ? `For an arrival at ${formatter.formatRelativeTime(arrivalAt, now)}.`
          : 'Fill in every price to see what a stay costs.'}
      </AppText>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.control,
    backgroundColor: colors.field,
  },
}));
