import { Mutex } from 'async-mutex';

import {
  assertValidClipContent,
  type AudioClip,
  type ClipContent,
  type ClipPurpose,
} from '@/domain/audio-clip';
import type { Adapters } from '@/ports/adapters';
import type { RecordingProgress } from '@/ports/audio';
import type { NotificationKind } from '@/ports/notifications';
import type { Repositories } from '@/repositories/create-repositories';
import type { Store } from '@/services/store';

import { AudioLock } from './audio-lock';
import { ClipPlayer } from './clip-player';
import { ClipRecorder, type RecordingResult } from './clip-recorder';

const PURPOSES_BY_KIND: Record<NotificationKind, ClipPurpose | null> = {
  park_prompt: 'park_prompt',
  pre_charge: 'pay_alert',
  plan_leave: 'pay_alert',
  time_limit: 'pay_alert',
  auto_end: null,
};

export type StoredClip = AudioClip & { isFileMissing: boolean };

export class AudioService {
  readonly player: ClipPlayer;
  private readonly recorder: ClipRecorder;
  /** Keeps file deletion from acting on a row that is written but not yet committed. */
  private readonly storageMutex = new Mutex();

  constructor(
    private readonly adapters: Adapters,
    private readonly repositories: Repositories,
    private readonly store: Store,
  ) {
    const lock = new AudioLock();
    this.player = new ClipPlayer(adapters.audio.player, lock, adapters.logger);
    this.recorder = new ClipRecorder(adapters.audio.recorder, lock);
  }

  async listClips(): Promise<StoredClip[]> {
    const clips = await this.repositories.audioClips.listClips();
    return clips.map((clip) => ({
      ...clip,
      isFileMissing: clip.type === 'recording' && !this.adapters.audio.files.hasFile(clip.fileUri),
    }));
  }

  /** Records until `stopRecording` or the time limit. Replaces the draft and changes no clip. */
  async recordDraft(onProgress: (progress: RecordingProgress) => void): Promise<RecordingResult> {
    try {
      return await this.recorder.recordDraft(onProgress);
    } finally {
      await this.tryDeleteUnusedFiles();
    }
  }

  stopRecording(): void {
    this.recorder.stopRecording();
  }

  /** Cancels a recording and deletes every file that no clip refers to. Never rejects. */
  async discardDraft(): Promise<void> {
    await this.storageMutex.runExclusive(() => this.recorder.releaseDraft());
    await this.tryDeleteUnusedFiles();
  }

  /** Deletes the file of the replaced clip, but only after the new row is committed. */
  async saveClip(purpose: ClipPurpose, content: ClipContent): Promise<void> {
    assertValidClipContent(content);
    const clip = { ...content, id: this.adapters.generateId(), purpose };
    await this.commitClipChange(() => this.repositories.audioClips.saveClip(clip));
    await this.discardDraft();
  }

  async deleteClip(purpose: ClipPurpose): Promise<void> {
    await this.commitClipChange(() => this.repositories.audioClips.deleteClip(purpose));
    await this.tryDeleteUnusedFiles();
  }

  async eraseData(): Promise<void> {
    this.recorder.releaseDraft();
    await this.commitClipChange(() => this.repositories.audioClips.deleteAll());
    await this.deleteUnusedFiles();
  }

  /** Deletes what a terminated process or a failed deletion left behind. */
  handleWake(): Promise<void> {
    return this.deleteUnusedFiles();
  }

  /** Resolves to true only if the clip for `kind` has started to play. Never rejects. */
  playClipForNotification(kind: NotificationKind): Promise<boolean> {
    return this.player.startAlert(async () => {
      if (!this.adapters.lifecycle.isInForeground()) return null;
      const clips = await this.listClips();
      const clip = clips.find(({ purpose }) => purpose === PURPOSES_BY_KIND[kind]);
      return clip && !clip.isFileMissing ? clip : null;
    });
  }

  private commitClipChange(write: () => Promise<void>): Promise<void> {
    this.player.stopPreview();
    return this.storageMutex.runExclusive(() => this.store.commitChange(write));
  }

  private deleteUnusedFiles(): Promise<void> {
    const { files } = this.adapters.audio;
    return this.storageMutex.runExclusive(async () => {
      const clips = await this.repositories.audioClips.listClips();
      for (const fileUri of files.listFiles()) {
        const isSaved = clips.some((clip) => clip.fileUri === fileUri);
        if (!isSaved && !this.recorder.isFileInUse(fileUri)) files.deleteFile(fileUri);
      }
    });
  }

  /** Logs a failure instead of failing the user's action. The next wake tries again. */
  private tryDeleteUnusedFiles(): Promise<void> {
    return this.deleteUnusedFiles().catch((error: unknown) =>
      this.adapters.logger.logError('Deleting unused recordings failed', error),
    );
  }
}
