import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Row } from '@/components/flex';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen, ScreenScroll } from '@/components/screen';
import { TabHeader } from '@/components/tab-header';
import { ToggleRow } from '@/components/toggle-row';
import { SPACING } from '@/constants/layout';
import type { Session } from '@/domain/session';
import { AutoEndNotice } from '@/features/detection/components/auto-end-notice';
import { PayButton } from '@/features/payment/components/pay-button';
import { AlertHealthNotice } from '@/features/session/components/alert-health-notice';
import { AlertStatusRow } from '@/features/session/components/alert-status-row';
import { FindCarRow } from '@/features/session/components/find-car-row';
import { SessionActions } from '@/features/session/components/session-actions';
import { SessionMetrics } from '@/features/session/components/session-metrics';
import {
  PaymentNotice,
  PlanNotice,
  TimeLimitNotice,
} from '@/features/session/components/session-notices';
import { SessionTimer } from '@/features/session/components/session-timer';
import { useDeadlineReconciliation } from '@/features/session/hooks/use-deadline-reconciliation';
import { useSessionNow } from '@/features/session/hooks/use-session-now';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { describeTariff } from '@/lib/describe-tariff';

export function SessionPage({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { sessions } = useServices();
  const { haptics } = useUiAdapters();
  const updateSession = useUpdateSession(session.id);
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
        <ListGroup>
          <FindCarRow session={session} />
          <ListRow
            leading={<Icon name="pricetag-outline" />}
            title="Rates and limits"
            subtitle={describeTariff(session, formatter)}
            onPress={() => navigation.navigate('SessionRates')}
          />
          <ToggleRow
            leading={<Icon name="notifications-off-outline" />}
            title="Mute fee alerts"
            subtitle="For this session. A time limit still alerts."
            isOn={session.isMuted}
            onChange={(isMuted) => updateSession({ isMuted })}
          />
        </ListGroup>
      </ScreenScroll>
      <Row align="stretch" style={styles.footer}>
        <Button label="End" variant="secondary" onPress={endAction.run} style={styles.end} />
        <PayButton session={session} style={styles.pay} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  end: { flex: 1 },
  pay: { flex: 2 },
});
