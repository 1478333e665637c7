import type { ReactNode } from 'react';

export function ReminderAudioPage(): ReactNode {
  return null;
}
