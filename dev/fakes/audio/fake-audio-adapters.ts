import type { Signal } from '@/lib/signal';
import type { Clock } from '@/ports/clock';

import { FakeAudioPlayer } from './fake-audio-player';
import { FakeAudioRecorder } from './fake-audio-recorder';
import { FakeRecordingFiles } from './fake-recording-files';

export type FakeAudioAdapters = {
  recorder: FakeAudioRecorder;
  player: FakeAudioPlayer;
  files: FakeRecordingFiles;
};

export function createFakeAudioAdapters(
  clock: Clock,
  systemEvents: Signal<string>,
): FakeAudioAdapters {
  const files = new FakeRecordingFiles();
  return {
    recorder: new FakeAudioRecorder(clock, files),
    player: new FakeAudioPlayer(clock, files, systemEvents),
    files,
  };
}
