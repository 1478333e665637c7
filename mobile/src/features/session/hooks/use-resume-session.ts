import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from '@/components/toast';
import type { EndedSession } from '@/domain/session';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import { useLocalQuery } from '@/hooks/use-local-query';

/** Returns a function that resumes `session` and shows it, or null if it cannot resume. */
export function useResumeSession(session: EndedSession): (() => Promise<void>) | null {
  const navigation = useNavigation();
  const { sessions } = useServices();
  const { data: canResume } = useLocalQuery(['can-resume', session.id, session.arrivalAt], () =>
    sessions.canResumeSession(session),
  );

  const resumeAction = useAction(async () => {
    if (await sessions.resumeSession(session.id))
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    else showErrorToast('This session can no longer be resumed. Start a new one.');
  });

  return canResume ? resumeAction.run : null;
}
