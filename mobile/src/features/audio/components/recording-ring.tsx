import type { ReactNode } from 'react';

import { ProgressRing } from '@/components/progress-ring';
import { RECORDING_DURATION_MS_RANGE } from '@/domain/audio-clip';
import { SECOND_MS } from '@/domain/time';
import { formatClipDuration } from '@/features/audio/describe-clip';
import type { DraftRecording } from '@/features/audio/hooks/use-draft-recording';

const MAX_DURATION_MS = RECORDING_DURATION_MS_RANGE.max;

/** Counts down during a recording, then shows the length of the draft. */
export function RecordingRing({ recording }: { recording: DraftRecording }): ReactNode {
  const { draft, samples, isRecording } = recording;

  if (draft) {
    return (
      <ProgressRing
        progress={draft.durationMs / MAX_DURATION_MS}
        tone="success"
        label="Recorded"
        value={`${Math.round(draft.durationMs / SECOND_MS)} s`}
        spokenValue={formatClipDuration(draft.durationMs)}
        caption={draft.durationMs === MAX_DURATION_MS ? 'Time limit reached' : 'Not saved yet'}
      />
    );
  }

  const remainingMs = Math.max(0, MAX_DURATION_MS - (samples.at(-1)?.durationMs ?? 0));
  const remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
  return (
    <ProgressRing
      progress={remainingMs / MAX_DURATION_MS}
      tone={isRecording ? 'danger' : 'accent'}
      label={isRecording ? 'Time left' : 'Up to'}
      value={`${remainingSeconds} s`}
      spokenValue={formatClipDuration(remainingSeconds * SECOND_MS)}
      caption={isRecording ? 'Recording…' : 'Ready when you are'}
    />
  );
}
