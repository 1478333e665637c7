export type AppLifecycle = {
  isInForeground(): boolean;
  /** Calls `handler` each time the app returns to the foreground. */
  setForegroundHandler(handler: () => Promise<void>): void;
};
