import type { AudioRecorder, RecordedFile, RecordingRequest } from '@/ports/audio';
import type { Clock } from '@/ports/clock';

import type { FakeRecordingFiles } from './fake-recording-files';
import { waitForClock } from './wait-for-clock';

const SAMPLE_INTERVAL_MS = 100;

/** Records no sound. It reports a synthetic level as the clock advances. */
export class FakeAudioRecorder implements AudioRecorder {
  isRecording = false;
  isFailing = false;
  private interruption = new AbortController();
  private fileCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly files: FakeRecordingFiles,
  ) {}

  async recordFile({ maxDurationMs, signal, onProgress }: RecordingRequest): Promise<RecordedFile> {
    const startAt = this.clock.getNow();
    this.fileCount += 1;
    const fileUri = `Audio/recording-${startAt}-${this.fileCount}.m4a`;
    this.files.writeFile(fileUri, 0);
    if (this.isFailing) throw new Error('Simulated recording failure');

    let durationMs = 0;
    const reportProgress = (): void => {
      const elapsedMs = Math.min(this.clock.getNow() - startAt, maxDurationMs);
      while (durationMs + SAMPLE_INTERVAL_MS <= elapsedMs) {
        durationMs += SAMPLE_INTERVAL_MS;
        onProgress({ durationMs, level: synthesizeLevel(durationMs) });
      }
    };

    this.isRecording = true;
    this.interruption = new AbortController();
    const unsubscribe = this.clock.subscribeToTicks(reportProgress);
    await waitForClock(this.clock, startAt + maxDurationMs, [signal, this.interruption.signal]);
    unsubscribe();
    reportProgress();
    this.isRecording = false;

    this.files.writeFile(fileUri, durationMs);
    return { fileUri, durationMs, wasInterrupted: this.interruption.signal.aborted };
  }

  /** Ends the recording as an incoming call does. */
  interruptRecording(): void {
    this.interruption.abort();
  }
}

/** Multiplies two waves, for syllables and phrases, so that the level resembles speech. */
function synthesizeLevel(offsetMs: number): number {
  return 0.1 + 0.85 * Math.abs(Math.sin(offsetMs / 170) * Math.sin(offsetMs / 610));
}
