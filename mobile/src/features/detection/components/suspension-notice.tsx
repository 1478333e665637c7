import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useSuspension } from '@/features/detection/hooks/use-suspension';
import { useUpdateSettings } from '@/hooks/use-update-settings';

type Props = { subject: string; advice: string };

/** Says that `subject` is off during a pause or outside the tracking hours. */
export function SuspensionNotice({ subject, advice }: Props): ReactNode {
  const suspension = useSuspension();
  const updateSettings = useUpdateSettings();
  if (!suspension) return null;

  if (suspension.reason === 'outside_hours') {
    return (
      <Notice
        icon="moon-outline"
        title={`${subject} is off until ${suspension.resumeTime}`}
        message={`It’s outside your tracking hours. ${advice}`}
      />
    );
  }
  return (
    <Notice
      icon="pause-circle-outline"
      title={`${subject} is paused until ${suspension.resumeTime}`}
      message={advice}
      actions={[{ label: 'Resume now', onPress: () => updateSettings({ pausedUntil: null }) }]}
    />
  );
}
