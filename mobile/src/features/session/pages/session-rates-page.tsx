import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListGroup } from '@/components/list-group';
import { QueryContent } from '@/components/query-content';
import { StackScreen } from '@/components/stack-screen';
import type { Session } from '@/domain/session';
import { PaymentAppField } from '@/features/payment/components/payment-app-row';
import { TermsFields } from '@/features/rates/components/terms-fields';
import { formatTerms, parseTerms, type TermsValues } from '@/features/rates/terms-form';
import { PaidUntilRow } from '@/features/session/components/paid-until-row';
import { useActiveSession } from '@/features/session/hooks/use-active-session';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { usePageForm } from '@/hooks/use-page-form';
import type { ActiveSessionChanges } from '@/services/session-service';

const TITLE = 'Rates and limits';

type Values = TermsValues & Pick<Session, 'paidUntilAt' | 'paymentApp'>;

export function SessionRatesPage(): ReactNode {
  const sessionQuery = useActiveSession();
  if (sessionQuery.data) return <SessionRatesForm session={sessionQuery.data} />;
  return (
    <StackScreen title={TITLE}>
      <QueryContent query={sessionQuery}>
        {() => (
          <EmptyState
            icon="time-outline"
            title="This session has ended"
            message="You’ll find it in History."
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

function SessionRatesForm({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation();
  const { form, releaseGuard } = usePageForm<Values, ActiveSessionChanges>(
    { ...formatTerms(session), paidUntilAt: session.paidUntilAt, paymentApp: session.paymentApp },
    (values, readField) => ({
      ...parseTerms(values, readField),
      paidUntilAt: values.paidUntilAt,
      paymentApp: values.paymentApp,
    }),
  );
  const updateSession = useUpdateSession(session.id, () => {
    releaseGuard();
    navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <StackScreen
        title={TITLE}
        footer={<Button label="Save changes" onPress={form.handleSubmit(updateSession)} />}
      >
        {session.spotName !== null && (
          <AppText variant="caption" color="textTertiary">
            Changes apply to this session only. {session.spotName} keeps its own rates.
          </AppText>
        )}
        <TermsFields>
          <ListGroup>
            <PaidUntilRow />
            <PaymentAppField />
          </ListGroup>
        </TermsFields>
      </StackScreen>
    </FormProvider>
  );
}
