import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import type { EndedSession } from '@/domain/session';

export function TimeoutNotice({ session }: { session: EndedSession }): ReactNode {
  const navigation = useNavigation();
  if (session.endReason !== 'auto_timeout') return null;

  const openCorrection = (): void =>
    navigation.navigate('SessionCorrection', { sessionId: session.id });
  return (
    <Notice
      icon="hourglass-outline"
      tone="warning"
      title="Check the end time"
      message="This session stopped by itself after 24 hours. You may have left earlier."
      actions={[{ label: 'Set when I left', onPress: openCorrection }]}
    />
  );
}
