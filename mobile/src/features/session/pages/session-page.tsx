import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { Row } from '@/components/flex';
import { Screen, ScreenScroll } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { SPACING } from '@/constants/layout';
import type { Session } from '@/domain/session';
import { AutoEndNotice } from '@/features/detection/components/auto-end-notice';
import { PayButton } from '@/features/payment/components/pay-button';
import { AlertHealthNotice } from '@/features/session/components/alert-health-notice';
import { AlertStatusRow } from '@/features/session/components/alert-status-row';
import { SessionActions } from '@/features/session/components/session-actions';
import { SessionMetrics } from '@/features/session/components/session-metrics';
import {
  PaymentNotice,
  PlanNotice,
  TimeLimitNotice,
} from '@/features/session/components/session-notices';
import { SessionOptions } from '@/features/session/components/session-options';
import { SessionTimer } from '@/features/session/components/session-timer';
import { useDeadlineReconciliation } from '@/features/session/hooks/use-deadline-reconciliation';
import { useSessionNow } from '@/features/session/hooks/use-session-now';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { createStyleHook } from '@/hooks/use-theme';

export function SessionPage({ session }: { session: Session }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { sessions } = useServices();
  const { haptics } = useUiAdapters();
  const now = useSessionNow(session);
  useDeadlineReconciliation(session, now);

  const endAction = useAction(async () => {
    await sessions.endSession(session.id);
    haptics.playLightImpact();
    navigation.navigate('SessionSummary', { sessionId: session.id });
  });

  return (
    <Screen>
      <TabHeader
        overline={`Parked since ${formatter.formatRelativeTime(session.arrivalAt, now)}`}
        title={session.spotName ?? 'You’re parked'}
      />
      <ScreenScroll>
        <AlertHealthNotice />
        <SessionTimer session={session} now={now} />
        <SessionMetrics session={session} now={now} />
        <TimeLimitNotice session={session} now={now} />
        <PaymentNotice session={session} now={now} />
        <PlanNotice session={session} now={now} />
        <AlertStatusRow session={session} now={now} />
        <SessionActions session={session} />
        <AutoEndNotice session={session} />
        <SessionOptions session={session} />
      </ScreenScroll>
      <Row align="stretch" style={styles.footer}>
        <Button label="End" variant="secondary" onPress={endAction.run} style={styles.end} />
        <PayButton session={session} style={styles.pay} />
      </Row>
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  end: { flex: 1 },
  pay: { flex: 2 },
}));
