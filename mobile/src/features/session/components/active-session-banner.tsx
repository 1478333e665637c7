import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/flex';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { calculateCost } from '@/domain/charge-schedule';
import { buildCountdown, type Countdown } from '@/domain/countdown';
import type { Session } from '@/domain/session';
import { useActiveSession } from '@/features/session/hooks/use-active-session';
import { useDeadlineReconciliation } from '@/features/session/hooks/use-deadline-reconciliation';
import { useSessionNow } from '@/features/session/hooks/use-session-now';
import { useFormatter } from '@/hooks/use-app-state';
import { createStyleHook } from '@/hooks/use-theme';
import { formatElapsed } from '@/lib/format-duration';
import type { Formatter } from '@/lib/formatter';

type Props = { onPress: () => void };

export function ActiveSessionBanner({ onPress }: Props): ReactNode {
  const { data: session } = useActiveSession();
  return session ? <Banner session={session} onPress={onPress} /> : null;
}

function Banner({ session, onPress }: Props & { session: Session }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const now = useSessionNow(session);
  useDeadlineReconciliation(session, now);

  const countdown = buildCountdown(session, now);
  const cost = formatter.formatMoney(calculateCost(session, now), session.currency);
  const figures = `${formatElapsed(now - session.arrivalAt)} · ${cost}`;
  const outlook = describeCountdown(countdown, formatter);

  return (
    <Touchable
      aria-label={`Active session, ${figures}, ${outlook}`}
      onPress={onPress}
      style={styles.banner}
    >
      <View style={[styles.dot, countdown.kind === 'limit_passed' && styles.overdueDot]} />
      <Row canWrap gap="xxs" justify="space-between" style={styles.texts}>
        <AppText variant="bodyStrong">{figures}</AppText>
        <AppText variant="caption" color="textTertiary">
          {outlook}
        </AppText>
      </Row>
      <Icon name="chevron-forward" color="textTertiary" size={18} />
    </Touchable>
  );
}

function describeCountdown(countdown: Countdown, formatter: Formatter): string {
  switch (countdown.kind) {
    case 'charge':
      return `Next charge ${formatter.formatTime(countdown.endAt)}`;
    case 'time_limit':
      return `Leave by ${formatter.formatTime(countdown.endAt)}`;
    case 'limit_passed':
      return 'Time limit passed';
    case 'none':
      return 'No more charges';
  }
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    margin: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.successBorder,
    backgroundColor: colors.card,
  },
  dot: {
    width: SPACING.xs,
    height: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.success,
  },
  overdueDot: { backgroundColor: colors.danger },
  texts: { flex: 1 },
}));
