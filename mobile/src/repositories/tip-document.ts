import { Mutex } from 'async-mutex';

import { isRecord, parseJson } from '@/domain/tips/type-guards';
import { Signal } from '@/lib/signal';
import type { KeyValueStorage } from '@/ports/tips';

export type DocumentFormat<Data> = {
  key: string;
  version: number;
  emptyData: Data;
  isValid: (data: unknown) => data is Data;
};

export class UnreadableDocumentError extends Error {
  constructor(
    key: string,
    readonly reason: 'newer_version' | 'corrupt',
  ) {
    super(`The value stored under ${key} is unreadable: ${reason}`);
  }
}

/** One versioned JSON value in key-value storage. A value that it cannot read is not overwritten. */
export class TipDocument<Data> {
  /** Emitted with the new data after each write. */
  readonly changed = new Signal<Data>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly format: DocumentFormat<Data>,
  ) {}

  async readData(): Promise<Data> {
    const { key, version, emptyData, isValid } = this.format;
    const json = await this.storage.getItem(key);
    if (json === null) return emptyData;

    const stored = parseJson(json);
    if (isRecord(stored) && stored.version === version && isValid(stored.data)) return stored.data;
    const isNewer = isRecord(stored) && Number(stored.version) > version;
    throw new UnreadableDocumentError(key, isNewer ? 'newer_version' : 'corrupt');
  }

  /** Stores and returns the result of `transform`. Updates run one at a time. */
  updateData(transform: (data: Data) => Data): Promise<Data> {
    return this.mutex.runExclusive(async () => {
      const { key, version } = this.format;
      const data = transform(await this.readData());
      await this.storage.setItem(key, JSON.stringify({ version, data }));
      this.changed.emit(data);
      return data;
    });
  }

  /** Removes the value, readable or not. */
  deleteData(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.storage.removeItem(this.format.key);
      this.changed.emit(this.format.emptyData);
    });
  }
}
