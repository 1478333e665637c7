import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Column, Row } from '@/components/flex';
import type { IconName } from '@/components/icon';
import { IconBox } from '@/components/icon-box';
import { StackScreen } from '@/components/stack-screen';
import type { Tone } from '@/constants/colors';
import type { EndedSession, EndReason } from '@/domain/session';
import {
  EndedSessionLoader,
  type EndedSessionParams,
} from '@/features/history/components/ended-session-loader';
import { ExpenseFields } from '@/features/history/components/expense-fields';
import { SessionFacts } from '@/features/history/components/session-facts';
import { SessionTotal } from '@/features/history/components/session-total';
import { TimeoutNotice } from '@/features/history/components/timeout-notice';
import { formatExpense, parseExpense } from '@/features/history/expense-form';
import { useResumeSession } from '@/features/session/hooks/use-resume-session';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import { usePageForm } from '@/hooks/use-page-form';
import type { Expense } from '@/services/history-service';

const END_REASONS: Record<EndReason, { title: string; icon: IconName; tone: Tone }> = {
  user: { title: 'Session ended', icon: 'checkmark', tone: 'success' },
  drive_away: { title: 'You drove away', icon: 'car-sport-outline', tone: 'success' },
  auto_timeout: { title: 'Ended after 24 hours', icon: 'hourglass-outline', tone: 'warning' },
};

export function SessionSummaryPage({ route }: StaticScreenProps<EndedSessionParams>): ReactNode {
  return (
    <EndedSessionLoader sessionId={route.params.sessionId} title="Summary">
      {(session) => <SessionSummary session={session} />}
    </EndedSessionLoader>
  );
}

function SessionSummary({ session }: { session: EndedSession }): ReactNode {
  const navigation = useNavigation();
  const { history } = useServices();
  const resumeSession = useResumeSession(session);
  const { title, icon, tone } = END_REASONS[session.endReason];

  const { form, releaseGuard } = usePageForm(formatExpense(session), parseExpense);

  // The correction page, opened from here, can change the stored values.
  const { reset } = form;
  const { currency, paidAmount, note } = session;
  useEffect(
    () => reset(formatExpense({ currency, paidAmount, note })),
    [currency, note, paidAmount, reset],
  );

  const reviewAction = useAction(() => history.markReviewed(session.id));
  const markReviewed = useEffectEvent(reviewAction.run);
  useEffect(() => {
    if (session.needsReview) void markReviewed();
  }, [session.needsReview]);

  const exitAction = useAction(async (expense: Expense, exitPage: () => Promise<void> | void) => {
    await history.saveExpense(session.id, expense);
    releaseGuard();
    await exitPage();
  });

  function saveAndExit(exitPage: () => Promise<void> | void): Promise<unknown> {
    return form.handleSubmit((expense) => exitAction.run(expense, exitPage))();
  }

  const openHistory = (): void => navigation.navigate('Tabs', { screen: 'History' }, { pop: true });

  return (
    <FormProvider {...form}>
      <StackScreen
        title={title}
        exit="close"
        footer={
          <Row align="stretch">
            {resumeSession && (
              <Button
                label="Resume"
                variant="secondary"
                onPress={() => saveAndExit(resumeSession)}
                style={styles.resume}
              />
            )}
            <Button label="Done" onPress={() => saveAndExit(openHistory)} style={styles.done} />
          </Row>
        }
      >
        <Column align="center">
          <IconBox icon={icon} tone={tone} size="large" />
        </Column>
        <SessionTotal session={session} />
        <TimeoutNotice session={session} />
        <SessionFacts session={session} />
        <ExpenseFields currency={currency} />
      </StackScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  resume: { flexGrow: 1 },
  done: { flexGrow: 6 },
});
