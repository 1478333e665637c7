import type { Signal } from '@/lib/signal';
import type { FileSharing } from '@/ports/file-sharing';

import type { DeviceStore } from './device-state';

export class FakeFileSharing implements FileSharing {
  sharedFiles: { fileName: string; content: string }[] = [];

  constructor(
    private readonly state: DeviceStore,
    private readonly systemEvents: Signal<string>,
  ) {}

  async shareCsvFile(fileName: string, content: string): Promise<void> {
    if (this.state.getState().isSharingFailing) throw new Error('Simulated sharing failure');
    this.sharedFiles.push({ fileName, content });
    this.systemEvents.emit(`Shared ${fileName}\n${content}`);
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles = [];
  }
}
