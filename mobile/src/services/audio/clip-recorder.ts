import { RECORDING_DURATION_MS_RANGE, type RecordingContent } from '@/domain/audio-clip';
import type { AudioRecorder, RecordingProgress } from '@/ports/audio';

import type { AudioLock } from './audio-lock';

export type RecordingError = 'interrupted' | 'too_short';
export type RecordingResult = { draft: RecordingContent } | { error: RecordingError };

type ActiveRecording = { controller: AbortController; isStoppedByUser: boolean };

/** Records a draft: a file that no clip refers to until the user saves it. */
export class ClipRecorder {
  private activeRecording: ActiveRecording | null = null;
  private draftFileUri: string | null = null;

  constructor(
    private readonly audioRecorder: AudioRecorder,
    private readonly lock: AudioLock,
  ) {}

  async recordDraft(onProgress: (progress: RecordingProgress) => void): Promise<RecordingResult> {
    const recording = { controller: new AbortController(), isStoppedByUser: false };
    const { signal } = recording.controller;
    const request = { maxDurationMs: RECORDING_DURATION_MS_RANGE.max, signal, onProgress };
    this.activeRecording = recording;
    this.draftFileUri = null;

    try {
      const { fileUri, durationMs, wasInterrupted } = await this.lock.runExclusive(
        recording.controller,
        () => this.audioRecorder.recordFile(request),
      );
      const wasCanceled = signal.aborted && !recording.isStoppedByUser;
      if (wasInterrupted || wasCanceled) return { error: 'interrupted' };
      if (durationMs < RECORDING_DURATION_MS_RANGE.min) return { error: 'too_short' };
      this.draftFileUri = fileUri;
      return { draft: { type: 'recording', fileUri, ttsText: null, durationMs } };
    } finally {
      if (this.activeRecording === recording) this.activeRecording = null;
    }
  }

  /** Ends the active recording and keeps it as the draft. */
  stopRecording(): void {
    this.abortRecording({ isStoppedByUser: true });
  }

  /** Cancels the active recording and releases the draft's file for deletion. */
  releaseDraft(): void {
    this.abortRecording({ isStoppedByUser: false });
    this.draftFileUri = null;
  }

  /** True for every file during a recording, whose own `fileUri` is unknown until it ends. */
  isFileInUse(fileUri: string): boolean {
    return this.activeRecording !== null || fileUri === this.draftFileUri;
  }

  private abortRecording({ isStoppedByUser }: { isStoppedByUser: boolean }): void {
    if (!this.activeRecording) return;
    this.activeRecording.isStoppedByUser = isStoppedByUser;
    this.activeRecording.controller.abort();
  }
}
