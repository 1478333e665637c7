export type AppLifecycle = {
  isInForeground(): boolean;
  /** Calls `handler` each time the app returns to the foreground. */
  setForegroundHandler(handler: () => Promise<void>): void;
  /** Calls `handler` as the app leaves the screen, after which only a background task runs code. */
  setBackgroundHandler(handler: () => Promise<void>): void;
};
