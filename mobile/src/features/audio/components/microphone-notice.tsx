import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { usePermissions } from '@/hooks/use-app-state';
import { useRequestPermission } from '@/hooks/use-request-permission';

/** Shown once the user has refused the microphone. */
export function MicrophoneNotice(): ReactNode {
  const { microphone } = usePermissions();
  const requestPermission = useRequestPermission();
  if (microphone === 'granted' || microphone === 'undetermined') return null;

  const label = microphone === 'blocked' ? 'Open settings' : 'Allow microphone';
  return (
    <Notice
      icon="mic-off-outline"
      tone="warning"
      title="The microphone is off"
      message="Allow it to record your voice. Typed text works without it."
      actions={[{ label, onPress: () => requestPermission('microphone') }]}
    />
  );
}
