import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError } from '@/components/field-error';
import { FieldRow } from '@/components/field-row';
import { SectionHeader } from '@/components/section-header';
import { StackScreen } from '@/components/stack-screen';
import { TimeSelect } from '@/components/time-select';
import { calculateCost } from '@/domain/charge-schedule';
import type { EndedSession } from '@/domain/session';
import { resolveCorrectedTimes } from '@/domain/session-correction';
import {
  EndedSessionLoader,
  type EndedSessionParams,
} from '@/features/history/components/ended-session-loader';
import { ExpenseFields } from '@/features/history/components/expense-fields';
import {
  createCorrectionParser,
  formatCorrection,
  type CorrectionValues,
} from '@/features/history/correction-form';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-app-state';
import { useAdapters, useServices } from '@/hooks/use-dependencies';
import { useNow } from '@/hooks/use-now';
import { usePageForm } from '@/hooks/use-page-form';
import { formatElapsed } from '@/lib/format-duration';
import type { SessionCorrection } from '@/services/history-service';

const TITLE = 'Edit session';

export function SessionCorrectionPage({ route }: StaticScreenProps<EndedSessionParams>): ReactNode {
  return (
    <EndedSessionLoader sessionId={route.params.sessionId} title={TITLE}>
      {(session) => <CorrectionForm session={session} />}
    </EndedSessionLoader>
  );
}

function CorrectionForm({ session }: { session: EndedSession }): ReactNode {
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { history } = useServices();
  const { form, releaseGuard } = usePageForm(
    formatCorrection(session),
    createCorrectionParser(session, clock),
  );

  const saveAction = useAction(async (correction: SessionCorrection) => {
    await history.correctSession(session.id, correction);
    releaseGuard();
    navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <StackScreen
        title={TITLE}
        footer={<Button label="Save changes" onPress={form.handleSubmit(saveAction.run)} />}
      >
        <TimesCard session={session} />
        <Card>
          <SectionHeader placement="card" title="For your records" />
          <ExpenseFields currency={session.currency} />
          <AppText variant="caption" color="textTertiary">
            Your totals use the amount paid in place of the estimate.
          </AppText>
        </Card>
      </StackScreen>
    </FormProvider>
  );
}

function TimesCard({ session }: { session: EndedSession }): ReactNode {
  const formatter = useFormatter();
  const now = useNow();
  const arrival = useController<CorrectionValues>({
    name: 'arrivalTime',
    rules: { deps: 'endTime' },
  });
  const end = useController<CorrectionValues>({ name: 'endTime' });
  const { arrivalAt, endedAt } = resolveCorrectedTimes(
    session,
    arrival.field.value,
    end.field.value,
  );
  const estimate = formatter.formatMoney(
    calculateCost({ ...session, arrivalAt }, endedAt),
    session.currency,
  );

  return (
    <Card>
      <SectionHeader placement="card" title="Times" />
      <FieldRow>
        <TimeSelect label="Arrived" time={arrival.field.value} onChange={arrival.field.onChange} />
        <TimeSelect label="Left" time={end.field.value} onChange={end.field.onChange} />
      </FieldRow>
      <FieldError message={end.fieldState.error?.message} />
      <AppText variant="caption" color="textTertiary">
        {formatter.formatDayAndTime(arrivalAt, now)} – {formatter.formatDayAndTime(endedAt, now)}
        {'\n'}
        {formatElapsed(endedAt - arrivalAt)} parked, estimated at {estimate}
      </AppText>
    </Card>
  );
}
