import { Mutex } from 'async-mutex';

/** Gives the audio session to one recording or playback at a time. The latest request preempts. */
export class AudioLock {
  private readonly mutex = new Mutex();
  private latestController: AbortController | null = null;

  /** Aborts the previous operation and waits for it to end. The next call aborts `controller`. */
  runExclusive<Result>(
    controller: AbortController,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    this.latestController?.abort();
    this.latestController = controller;
    return this.mutex.runExclusive(operation);
  }
}
