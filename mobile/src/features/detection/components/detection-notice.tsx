import type { ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { useAnswerPrompt, useOpenPrompt } from '@/features/detection/hooks/use-open-prompt';
import { SESSION_SOURCES } from '@/features/history/session-sources';
import { useFormatter } from '@/hooks/use-app-state';
import { buildPromptMessage } from '@/services/detection/detection-messages';
import type { PromptWithSpot } from '@/services/detection/detection-service';

import { SuspensionNotice } from './suspension-notice';

export function DetectionNotice(): ReactNode {
  const prompt = useOpenPrompt();
  if (prompt) return <PendingDetectionNotice prompt={prompt} />;
  return <SuspensionNotice subject="Detection" advice="You can still start a session yourself." />;
}

/** Keeps the detected arrival within reach after the sheet or Session Start is closed. */
function PendingDetectionNotice({ prompt }: { prompt: PromptWithSpot }): ReactNode {
  const formatter = useFormatter();
  const answerPrompt = useAnswerPrompt(prompt.sessionId);
  return (
    <Notice
      icon={SESSION_SOURCES[prompt.source].icon}
      tone="accent"
      title="Looks like you parked"
      message={buildPromptMessage(prompt, prompt.spot, formatter).body}
      actions={[
        {
          label: `Start from ${formatter.formatTime(prompt.arrivalAt)}`,
          onPress: () => answerPrompt('confirm'),
        },
        { label: 'Dismiss', onPress: () => answerPrompt('dismiss') },
      ]}
    />
  );
}
