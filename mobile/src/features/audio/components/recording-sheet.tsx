import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FieldRow } from '@/components/field-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import type { ClipPurpose } from '@/domain/audio-clip';
import { PURPOSE_DETAILS } from '@/features/audio/clip-purposes';
import { useDraftRecording } from '@/features/audio/hooks/use-draft-recording';
import { usePreview } from '@/features/audio/hooks/use-preview';
import { useSaveClip } from '@/features/audio/hooks/use-save-clip';
import type { RecordingError } from '@/services/audio/clip-recorder';

import { LevelMeter } from './level-meter';
import { PreviewButton } from './preview-button';
import { RecordingRing } from './recording-ring';

const ERROR_NOTICES: Record<RecordingError, { title: string; message: string }> = {
  interrupted: {
    title: 'Recording interrupted',
    message: 'A call, an alert or leaving the app stopped it. Your reminder hasn’t changed.',
  },
  too_short: { title: 'That was too short', message: 'Say your reminder, then tap Stop.' },
};

type Props = { purpose: ClipPurpose; onClose: () => void };

export function RecordingSheet({ purpose, onClose }: Props): ReactNode {
  const { name, exampleText } = PURPOSE_DETAILS[purpose];
  const { isPlaying, togglePreview } = usePreview();
  const saveAction = useSaveClip(purpose, onClose);
  const recording = useDraftRecording();
  const { draft, error, isRecording, startRecording, stopRecording } = recording;

  return (
    <Sheet title={`Record ${name}`} onClose={onClose}>
      <RecordingRing recording={recording} />
      {error ? (
        <Notice icon="alert-circle-outline" tone="warning" {...ERROR_NOTICES[error]} />
      ) : (
        <LevelMeter samples={recording.samples} />
      )}
      {draft ? (
        <>
          <Button label="Save recording" onPress={() => saveAction.run(draft)} />
          {/* Below Save, so that a tap meant for Stop cannot replace the saved clip. */}
          <FieldRow>
            <Button label="Redo" icon="refresh" variant="secondary" onPress={startRecording} />
            <PreviewButton isPlaying={isPlaying} onPress={() => togglePreview(draft)} />
          </FieldRow>
        </>
      ) : (
        <>
          <AppText color="textSecondary" align="center">
            Try “{exampleText}”
          </AppText>
          <Button
            label={isRecording ? 'Stop recording' : 'Start recording'}
            icon={isRecording ? 'stop' : 'mic'}
            onPress={isRecording ? stopRecording : startRecording}
          />
        </>
      )}
    </Sheet>
  );
}
