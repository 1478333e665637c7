export type FileSharing = {
  /** Offers `content` as a UTF-8 CSV file in the system share sheet. */
  shareCsvFile(fileName: string, content: string): Promise<void>;
  /** Deletes the temporary files of earlier calls. */
  deleteSharedFiles(): Promise<void>;
};
