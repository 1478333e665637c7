import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { QueryFallback } from '@/components/query-content';
import { SectionHeader } from '@/components/section-header';
import { StackScreen } from '@/components/stack-screen';
import type { SessionDraft } from '@/domain/session';
import type { Spot } from '@/domain/spot';
import { TermsFields } from '@/features/rates/components/terms-fields';
import {
  buildRememberedTermsValues,
  formatTerms,
  type TermsValues,
} from '@/features/rates/terms-form';
import { ArrivalPicker } from '@/features/session/components/arrival-picker';
import { PaidUntilRow } from '@/features/session/components/paid-until-row';
import { PlannedLeaveRow } from '@/features/session-start/components/planned-leave-row';
import { SpotSelector } from '@/features/session-start/components/spot-selector';
import { StartPreview } from '@/features/session-start/components/start-preview';
import {
  parseSessionStart,
  type SessionStartValues,
} from '@/features/session-start/session-start-form';
import { useSpot } from '@/features/spots/hooks/use-spots';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-app-state';
import { useAdapters, useServices, useUiAdapters } from '@/hooks/use-dependencies';
import { usePageForm } from '@/hooks/use-page-form';
import type { SessionPrefill } from '@/services/destination';

const HEADER = { title: 'Start parking', exit: 'close' } as const;

export function SessionStartPage({ route }: StaticScreenProps<SessionPrefill>): ReactNode {
  const { spotId, detection } = route.params;
  const spotQuery = useSpot(spotId);

  if (spotId !== undefined && spotQuery.data === undefined) {
    return (
      <StackScreen {...HEADER}>
        <QueryFallback query={spotQuery} />
      </StackScreen>
    );
  }
  return (
    <SessionStartForm
      key={detection?.sessionId}
      initialSpot={spotQuery.data ?? null}
      detection={detection}
    />
  );
}

type FormProps = { initialSpot: Spot | null; detection: SessionPrefill['detection'] };

function SessionStartForm({ initialSpot, detection }: FormProps): ReactNode {
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { haptics } = useUiAdapters();
  const { sessions } = useServices();
  const settings = useSettings();
  const [spot, setSpot] = useState(initialSpot);
  const [initialArrivalAt] = useState(() => detection?.arrivalAt ?? clock.getNow());

  function buildTermsValues(source: Spot | null): TermsValues {
    return source ? formatTerms(source) : buildRememberedTermsValues(settings);
  }

  const { form, releaseGuard } = usePageForm<SessionStartValues, SessionDraft>(
    {
      ...buildTermsValues(initialSpot),
      arrivalAt: initialArrivalAt,
      plannedLeaveAt: null,
      paidUntilAt: null,
    },
    (values, readField) => parseSessionStart(values, readField, clock.getNow()),
  );

  const startAction = useAction(async (draft: SessionDraft) => {
    await sessions.startSession(
      { ...draft, spot, source: detection?.source },
      detection?.sessionId,
    );
    haptics.playLightImpact();
    releaseGuard();
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  });

  function changeSpot(selectedSpot: Spot | null): void {
    setSpot(selectedSpot);
    form.reset((values) => ({ ...values, ...buildTermsValues(selectedSpot) }), {
      keepDefaultValues: true,
    });
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        {...HEADER}
        footer={
          <>
            <StartPreview />
            <Button
              label="Start session"
              isLoading={startAction.isRunning}
              onPress={form.handleSubmit(startAction.run)}
            />
          </>
        }
      >
        <SpotSelector spot={spot} onChange={changeSpot} />
        <Card>
          <SectionHeader placement="card" title="Arrived" />
          <Controller
            control={form.control}
            name="arrivalAt"
            render={({ field, fieldState }) => (
              <ArrivalPicker
                arrivalAt={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <TermsFields>
          <ListGroup>
            <PlannedLeaveRow />
            <PaidUntilRow />
          </ListGroup>
        </TermsFields>
      </StackScreen>
    </FormProvider>
  );
}
