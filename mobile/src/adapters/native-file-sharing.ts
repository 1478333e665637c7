import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/ports/file-sharing';

export const nativeFileSharing: FileSharing = {
  // The file outlives the call, because on Android the receiving app can read it later.
  async shareCsvFile(fileName, content) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}
