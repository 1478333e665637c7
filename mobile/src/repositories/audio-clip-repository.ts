import type { AudioClip, ClipPurpose } from '@/domain/audio-clip';
import type { Database } from '@/ports/database';

import { upsertRow } from './sql';

export class AudioClipRepository {
  constructor(private readonly database: Database) {}

  listClips(): Promise<AudioClip[]> {
    return this.database.getAllAsync<AudioClip>('SELECT * FROM audioClips', []);
  }

  /** Replaces the clip that has the same `purpose`. */
  async saveClip(clip: AudioClip): Promise<void> {
    await this.deleteClip(clip.purpose);
    await upsertRow(this.database, 'audioClips', clip);
  }

  async deleteClip(purpose: ClipPurpose): Promise<void> {
    await this.database.runAsync('DELETE FROM audioClips WHERE purpose = ?', [purpose]);
  }

  async deleteAll(): Promise<void> {
    await this.database.runAsync('DELETE FROM audioClips', []);
  }
}
