/** Each method rejects if the OS cannot open the target. */
export type AppLauncher = {
  openUrl(url: string): Promise<void>;
  openAndroidPackage(packageName: string): Promise<void>;
};
