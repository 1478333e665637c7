import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { ListGroup } from '@/components/list-group';
import { QueryFallback } from '@/components/query-content';
import { StackScreen } from '@/components/stack-screen';
import { showToast } from '@/components/toast';
import type { Session } from '@/domain/session';
import type { Spot, SpotDraft } from '@/domain/spot';
import { PaymentAppField } from '@/features/payment/components/payment-app-row';
import { TermsFields } from '@/features/rates/components/terms-fields';
import { useActiveSession } from '@/features/session/hooks/use-active-session';
import { DeleteSpotButton } from '@/features/spots/components/delete-spot-button';
import { SpotAreaFields } from '@/features/spots/components/spot-area-fields';
import { SpotDetectionFields } from '@/features/spots/components/spot-detection-fields';
import { useSpot } from '@/features/spots/hooks/use-spots';
import {
  buildEmptySpotValues,
  buildSpotValuesFromSession,
  formatSpot,
  parseSpot,
} from '@/features/spots/spot-form';
import { useAction } from '@/hooks/use-action';
import { useSettings } from '@/hooks/use-app-state';
import { useServices } from '@/hooks/use-dependencies';
import { usePageForm } from '@/hooks/use-page-form';

type Params = {
  /** The spot to edit. Without it the page creates one. */
  spotId?: string;
  /** Prefills the new spot from the active session and links the two. */
  isFromSession?: boolean;
};

export function SpotEditorPage({ route }: StaticScreenProps<Params>): ReactNode {
  const { spotId, isFromSession } = route.params;
  const spotQuery = useSpot(spotId);
  const { data: activeSession = null } = useActiveSession();
  const title = spotId === undefined ? 'New spot' : 'Edit spot';

  if (spotId !== undefined && spotQuery.data === undefined) {
    return (
      <StackScreen title={title}>
        <QueryFallback query={spotQuery} />
      </StackScreen>
    );
  }
  return (
    <SpotForm
      title={title}
      spot={spotQuery.data ?? null}
      session={isFromSession ? activeSession : null}
    />
  );
}

type FormProps = { title: string; spot: Spot | null; session: Session | null };

function SpotForm({ title, spot, session }: FormProps): ReactNode {
  const navigation = useNavigation();
  const { spots } = useServices();
  const { currency } = useSettings();
  const newSpotValues = session
    ? buildSpotValuesFromSession(session)
    : buildEmptySpotValues(currency);
  const { form, releaseGuard } = usePageForm(spot ? formatSpot(spot) : newSpotValues, parseSpot);

  function closeWithMessage(message: string): void {
    releaseGuard();
    navigation.goBack();
    showToast(message);
  }

  const saveAction = useAction(async (draft: SpotDraft) => {
    await (spot ? spots.updateSpot(spot.id, draft) : spots.createSpot(draft, session?.id));
    closeWithMessage('Spot saved');
  });

  return (
    <FormProvider {...form}>
      <StackScreen
        title={title}
        footer={<Button label="Save spot" onPress={form.handleSubmit(saveAction.run)} />}
      >
        <SpotAreaFields />
        <FormField
          name="name"
          label="Name"
          placeholder="Office garage"
          autoCapitalize="words"
          returnKeyType="done"
        />
        <TermsFields>
          <ListGroup>
            <PaymentAppField />
          </ListGroup>
        </TermsFields>
        <SpotDetectionFields />
        <FormField
          name="notes"
          label="Notes"
          placeholder="Entrance, opening hours, gate code"
          multiline
        />
        {spot && (
          <DeleteSpotButton spot={spot} onDeleted={() => closeWithMessage('Spot deleted')} />
        )}
      </StackScreen>
    </FormProvider>
  );
}
