import type { ClipContent } from '@/domain/audio-clip';
import { SECOND_MS } from '@/domain/time';
import { resolveWithin } from '@/lib/resolve-within';
import type { AudioPlayer, PlaybackRequest } from '@/ports/audio';
import type { Logger } from '@/ports/logger';

import type { AudioLock } from './audio-lock';

/** A notification is dropped if its foreground handler takes 3 seconds. */
export const ALERT_START_TIMEOUT_MS = 1.5 * SECOND_MS;

export class ClipPlayer {
  private previewController: AbortController | null = null;

  constructor(
    private readonly audioPlayer: AudioPlayer,
    private readonly lock: AudioLock,
    private readonly logger: Logger,
  ) {}

  /** Resolves when the preview has ended or was stopped. */
  playPreview(content: ClipContent): Promise<void> {
    const controller = new AbortController();
    this.previewController = controller;
    return this.lock.runExclusive(controller, () =>
      this.playContent(content, { signal: controller.signal }),
    );
  }

  stopPreview(): void {
    this.previewController?.abort();
  }

  /**
   * Plays the result of `findContent` and resolves to whether it is audible in time. Never rejects.
   * It takes the lock even if there is no content, because iOS mutes alert sounds while recording.
   */
  async startAlert(findContent: () => Promise<ClipContent | null>): Promise<boolean> {
    const controller = new AbortController();
    const startResult = new Promise<boolean>((resolve) => {
      const request: PlaybackRequest = {
        signal: controller.signal,
        onStart: () => resolve(this.audioPlayer.isAudible()),
      };
      this.lock
        .runExclusive(controller, async () => {
          const content = await findContent();
          if (content) await this.playContent(content, request);
        })
        .catch((error: unknown) => this.logger.logError('An alert clip failed to play', error))
        .finally(() => resolve(false));
    });

    const isHeard = (await resolveWithin(startResult, ALERT_START_TIMEOUT_MS)) ?? false;
    if (!isHeard) controller.abort();
    return isHeard;
  }

  private playContent(content: ClipContent, request: PlaybackRequest): Promise<void> {
    return content.type === 'recording'
      ? this.audioPlayer.playFile(content.fileUri, request)
      : this.audioPlayer.speakText(content.ttsText, request);
  }
}
