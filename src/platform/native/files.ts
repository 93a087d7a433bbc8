import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../files';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache directory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Replaces the characters that are reserved in a file name or a file URI. */
function sanitizeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#[\]]/g, '-');
}

export function createNativeFiles(): Files {
  return {
    async pickFile(mimeTypes) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
    },

    async shareFile({ name, mimeType, text }) {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, sanitizeFileName(name));
      file.create({ intermediates: true, overwrite: true });
      await file.write(text);
      // On Android this can resolve before the receiving app reads the file, so it is not deleted here.
      await shareAsync(file.uri, { mimeType });
    },

    // eslint-disable-next-line @typescript-eslint/require-await -- `async` turns a throw into a rejection.
    async deleteTemporaryFiles() {
      for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    },
  };
}
