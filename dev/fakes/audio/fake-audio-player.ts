import { estimateSpeechDurationMs } from '@/domain/audio-clip';
import type { Signal } from '@/lib/signal';
import type { AudioPlayer, PlaybackRequest } from '@/ports/audio';
import type { Clock } from '@/ports/clock';

import type { FakeRecordingFiles } from './fake-recording-files';
import { waitForClock } from './wait-for-clock';

/** Makes no sound. It reports each playback as a system event and ends it by the clock. */
export class FakeAudioPlayer implements AudioPlayer {
  /** `stall` neither starts nor fails, as when Android withholds audio focus. */
  behavior: 'play' | 'fail' | 'stall' = 'play';
  isVolumeZero = false;
  /** The `fileUri` or text that is playing now. */
  currentSource: string | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly files: FakeRecordingFiles,
    private readonly systemEvents: Signal<string>,
  ) {}

  isAudible(): boolean {
    return !this.isVolumeZero;
  }

  async playFile(fileUri: string, request: PlaybackRequest): Promise<void> {
    if (!this.files.hasFile(fileUri)) throw new Error(`No file has fileUri ${fileUri}`);
    await this.playSource(fileUri, this.files.getDurationMs(fileUri), request);
  }

  speakText(text: string, request: PlaybackRequest): Promise<void> {
    return this.playSource(text, estimateSpeechDurationMs(text), request);
  }

  private async playSource(
    source: string,
    durationMs: number,
    { signal, onStart }: PlaybackRequest,
  ): Promise<void> {
    if (signal.aborted) return;
    if (this.behavior === 'fail') throw new Error('Simulated playback failure');
    if (this.behavior === 'stall') return waitForClock(this.clock, Infinity, [signal]);

    this.currentSource = source;
    this.systemEvents.emit(`Played “${source}”`);
    onStart?.();
    await waitForClock(this.clock, this.clock.getNow() + durationMs, [signal]);
    this.currentSource = null;
  }
}
