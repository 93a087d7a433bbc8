import type { Files, PickedFile, SharedFile } from '@/src/platform/files';

async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Picks with the browser's file chooser, and shares by downloading. */
export function createBrowserFiles(): Files {
  const objectUrls: string[] = [];

  return {
    pickFile,
    async shareFile({ name, mimeType, text }: SharedFile) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      objectUrls.push(link.href);
    },
    async deleteTemporaryFiles() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
  };
}
