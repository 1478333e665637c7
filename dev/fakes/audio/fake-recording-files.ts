import { RECORDING_DURATION_MS_RANGE } from '@/domain/audio-clip';
import type { RecordingFiles } from '@/ports/audio';

/** A reload keeps the database but not this object, so a file exists until it is deleted. */
export class FakeRecordingFiles implements RecordingFiles {
  private readonly durationsMs = new Map<string, number>();
  private readonly deletedFileUris = new Set<string>();

  listFiles(): string[] {
    return [...this.durationsMs.keys()];
  }

  hasFile(fileUri: string): boolean {
    return !this.deletedFileUris.has(fileUri);
  }

  deleteFile(fileUri: string): void {
    this.durationsMs.delete(fileUri);
    this.deletedFileUris.add(fileUri);
  }

  writeFile(fileUri: string, durationMs: number): void {
    this.durationsMs.set(fileUri, durationMs);
  }

  getDurationMs(fileUri: string): number {
    return this.durationsMs.get(fileUri) ?? RECORDING_DURATION_MS_RANGE.max;
  }
}
