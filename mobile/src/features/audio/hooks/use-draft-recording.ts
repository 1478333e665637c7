import { useEffect, useState } from 'react';

import type { RecordingContent } from '@/domain/audio-clip';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import type { RecordingProgress } from '@/ports/audio';
import type { RecordingError, RecordingResult } from '@/services/audio/clip-recorder';

export type DraftRecording = {
  isRecording: boolean;
  /** The progress reports of the active recording or the draft, oldest first. */
  samples: RecordingProgress[];
  draft: RecordingContent | null;
  error: RecordingError | null;
  startRecording: () => void;
  stopRecording: () => void;
};

/** Records a draft, and discards it on unmount unless it was saved. */
export function useDraftRecording(): DraftRecording {
  const { audio } = useServices();
  const [samples, setSamples] = useState<RecordingProgress[]>([]);
  const [result, setResult] = useState<RecordingResult | null>(null);

  const recordAction = useAction(async () => {
    setSamples([]);
    setResult(null);
    setResult(await audio.recordDraft((sample) => setSamples((previous) => [...previous, sample])));
  }, 'Couldn’t record. Check that the microphone isn’t in use and your phone has free space.');

  useEffect(() => () => void audio.discardDraft(), [audio]);

  const draft = result && 'draft' in result ? result.draft : null;
  return {
    isRecording: recordAction.isRunning,
    samples: recordAction.isRunning || draft ? samples : [],
    draft,
    error: result && 'error' in result ? result.error : null,
    startRecording: recordAction.run,
    stopRecording: () => audio.stopRecording(),
  };
}
