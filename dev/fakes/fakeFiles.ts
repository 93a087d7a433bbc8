import type { Files, PickedFile, SharedFile } from '@/src/platform/files';

export interface FakeFiles extends Files {
  /** Sets the result of subsequent `pickFile` calls. Null means that the user cancels. */
  setPickedFile(file: { name: string; content: string | Uint8Array } | null): void;
  /** Returns the files passed to `shareFile`, oldest first. */
  getSharedFiles(): SharedFile[];
  getTemporaryFileCount(): number;
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;
  let temporaryFileCount = 0;

  return {
    async pickFile() {
      if (pickedFile) temporaryFileCount += 1;
      return pickedFile;
    },
    async shareFile(file) {
      sharedFiles.push(file);
      temporaryFileCount += 1;
    },
    async deleteTemporaryFiles() {
      temporaryFileCount = 0;
    },
    setPickedFile(file) {
      pickedFile = file && buildPickedFile(file.name, file.content);
    },
    getSharedFiles: () => [...sharedFiles],
    getTemporaryFileCount: () => temporaryFileCount,
  };
}

function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
