import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/notice';
import { QueryContent } from '@/components/query-content';
import { StackScreen } from '@/components/stack-screen';
import { CLIP_PURPOSES, type ClipPurpose } from '@/domain/audio-clip';
import { ClipCard } from '@/features/audio/components/clip-card';
import { MicrophoneNotice } from '@/features/audio/components/microphone-notice';
import { RecordingSheet } from '@/features/audio/components/recording-sheet';
import { SpeechSheet } from '@/features/audio/components/speech-sheet';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalQuery } from '@/hooks/use-local-query';
import { PERMISSION_FAILED_MESSAGE } from '@/hooks/use-request-permission';
import type { StoredClip } from '@/services/audio/audio-service';

type UnsavedTexts = Partial<Record<ClipPurpose, string | null>>;

export function ReminderAudioPage(): ReactNode {
  const { audio, permissions } = useServices();
  const clipsQuery = useLocalQuery(['audio-clips'], () => audio.listClips());
  const [recordingPurpose, setRecordingPurpose] = useState<ClipPurpose | null>(null);
  const [speechPurpose, setSpeechPurpose] = useState<ClipPurpose | null>(null);
  // A swipe closes a sheet without a question, so its text is kept for when it reopens.
  const [unsavedTexts, setUnsavedTexts] = useState<UnsavedTexts>({});
  useDiscardGuard(Object.values(unsavedTexts).some(Boolean));

  const openRecorderAction = useAction(async (purpose: ClipPurpose) => {
    const status = await permissions.requestPermission('microphone');
    if (status === 'granted') setRecordingPurpose(purpose);
  }, PERMISSION_FAILED_MESSAGE);

  function findClip(purpose: ClipPurpose): StoredClip | undefined {
    return clipsQuery.data?.find((clip) => clip.purpose === purpose);
  }

  function closeSpeechSheet(purpose: ClipPurpose, text: string | null): void {
    const isUnchanged = text === findClip(purpose)?.ttsText;
    setUnsavedTexts({ ...unsavedTexts, [purpose]: isUnchanged ? null : text });
    setSpeechPurpose(null);
  }

  return (
    <StackScreen title="Reminder audio">
      <MicrophoneNotice />
      <QueryContent query={clipsQuery}>
        {() =>
          CLIP_PURPOSES.map((purpose) => (
            <ClipCard
              key={purpose}
              purpose={purpose}
              clip={findClip(purpose)}
              onRecord={() => openRecorderAction.run(purpose)}
              onType={() => setSpeechPurpose(purpose)}
            />
          ))
        }
      </QueryContent>
      <Notice
        icon="volume-medium-outline"
        title="Plays while Fivetill is on screen"
        message="Your reminder uses the media volume, even on silent. At any other time you’ll hear the notification sound."
      />
      {recordingPurpose && (
        <RecordingSheet purpose={recordingPurpose} onClose={() => setRecordingPurpose(null)} />
      )}
      {speechPurpose && (
        <SpeechSheet
          purpose={speechPurpose}
          initialText={unsavedTexts[speechPurpose] ?? findClip(speechPurpose)?.ttsText ?? ''}
          onClose={(text) => closeSpeechSheet(speechPurpose, text)}
        />
      )}
    </StackScreen>
  );
}
