export type RecordingProgress = {
  durationMs: number;
  /** The input level, from 0 (silence) to 1 (full scale). */
  level: number;
};

export type RecordingRequest = {
  maxDurationMs: number;
  /** Ends the recording early and keeps what was recorded. */
  signal: AbortSignal;
  onProgress: (progress: RecordingProgress) => void;
};

export type RecordedFile = {
  fileUri: string;
  /** At most `maxDurationMs`, and equal to it if the recording reached that limit. */
  durationMs: number;
  /** True if a call or a move to the background ended the recording. */
  wasInterrupted: boolean;
};

export type PlaybackRequest = {
  /** Stops the playback, or prevents it if it has not started. */
  signal: AbortSignal;
  /** Called when the device reports that audio is playing. */
  onStart?: () => void;
};

export type AudioRecorder = {
  /** Resolves once the microphone is released. Every outcome, a rejection too, can leave a file. */
  recordFile(request: RecordingRequest): Promise<RecordedFile>;
};

/** A playback resolves when it has ended or was stopped, and rejects if it fails. */
export type AudioPlayer = {
  /** False while the media volume is zero. On iOS it is current only during a playback. */
  isAudible(): boolean;
  playFile(fileUri: string, request: PlaybackRequest): Promise<void>;
  speakText(text: string, request: PlaybackRequest): Promise<void>;
};

export type RecordingFiles = {
  listFiles(): string[];
  hasFile(fileUri: string): boolean;
  deleteFile(fileUri: string): void;
};

/**
 * Every `fileUri` is relative to the document directory. The recorder and the player share one
 * audio session, so their calls must not overlap.
 */
export type AudioAdapters = { recorder: AudioRecorder; player: AudioPlayer; files: RecordingFiles };
