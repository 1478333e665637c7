import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { RecordingFiles } from '@/ports/audio';

/** The subdirectory that expo-audio records into. */
const DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

export const nativeRecordingFiles: RecordingFiles = {
  listFiles() {
    const directory = new Directory(Paths.document, DIRECTORY_NAME);
    return directory.exists ? directory.list().map(({ uri }) => convertToRelativeUri(uri)) : [];
  },
  hasFile: (fileUri) => resolveFile(fileUri).exists,
  deleteFile: (fileUri) => resolveFile(fileUri).delete(),
};

export function resolveFile(fileUri: string): File {
  return new File(Paths.document, fileUri);
}

export function convertToRelativeUri(absoluteUri: string): string {
  const file = new File(absoluteUri);
  return `${file.parentDirectory.name}/${file.name}`;
}
