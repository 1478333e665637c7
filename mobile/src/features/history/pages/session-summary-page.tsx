import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { Button } from '@/components/button';
import { Column } from '@/components/flex';
import { FormField } from '@/components/form-field';
import type { IconName } from '@/components/icon';
import { IconBox } from '@/components/icon-box';
import { StackScreen } from '@/components/stack-screen';
import type { Tone } from '@/constants/colors';
import { MAX_NOTE_LENGTH, type EndedSession, type EndReason } from '@/domain/session';
import {
  EndedSessionLoader,
  type EndedSessionParams,
} from '@/features/history/components/ended-session-loader';
import { SessionFacts } from '@/features/history/components/session-facts';
import { SessionTotal } from '@/features/history/components/session-total';
import { TimeoutNotice } from '@/features/history/components/timeout-notice';
import { useResumeSession } from '@/features/session/hooks/use-resume-session';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useParsedForm } from '@/hooks/use-parsed-form';
import { parseOptionalTextField } from '@/lib/field-parsers';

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

  const form = useParsedForm<{ note: string }, { note: string | null }>(
    { note: session.note ?? '' },
    (values, readField) => ({
      note: readField('note', parseOptionalTextField(values.note, MAX_NOTE_LENGTH)),
    }),
  );
  const { releaseGuard } = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  // The correction page, opened from here, can change the stored note.
  const { reset } = form;
  useEffect(() => reset({ note: session.note ?? '' }), [reset, session.note]);

  const reviewAction = useAction(() => history.markReviewed(session.id));
  const markReviewed = useEffectEvent(reviewAction.run);
  useEffect(() => {
    if (session.needsReview) void markReviewed();
  }, [session.needsReview]);

  const exitAction = useAction(
    async (note: string | null, exitPage: () => Promise<void> | void) => {
      if (note !== session.note) await history.saveNote(session.id, note);
      releaseGuard();
      await exitPage();
    },
  );

  function saveNoteAndExit(exitPage: () => Promise<void> | void): Promise<unknown> {
    return form.handleSubmit(({ note }) => exitAction.run(note, exitPage))();
  }

  const openHistory = (): void => navigation.navigate('Tabs', { screen: 'History' }, { pop: true });

  return (
    <FormProvider {...form}>
      <StackScreen
        title={title}
        exit="close"
        footer={<Button label="Done" onPress={() => saveNoteAndExit(openHistory)} />}
      >
        <Column align="center">
          <IconBox icon={icon} tone={tone} size="large" />
        </Column>
        <SessionTotal session={session} />
        <TimeoutNotice session={session} />
        <SessionFacts session={session} />
        <FormField name="note" label="Note" placeholder="Optional" multiline />
        {resumeSession && (
          <Button
            label="Still parked? Resume"
            icon="play"
            variant="accent"
            size="compact"
            onPress={() => saveNoteAndExit(resumeSession)}
          />
        )}
      </StackScreen>
    </FormProvider>
  );
}
