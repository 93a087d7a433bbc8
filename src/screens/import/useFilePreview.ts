import { noop } from 'es-toolkit/function/noop';
import { useState } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { playErrorHaptic } from '@/src/design-system/haptics';
import { PREVIEW_IMPORT } from '@/src/domain/imports/importCallables';
import {
  FILE_TOO_LARGE_MESSAGE,
  IMPORT_MIME_TYPES,
  MAX_FILE_BYTES,
} from '@/src/domain/imports/importFile';
import type { ImportKind, ImportPreview } from '@/src/domain/imports/importPreview';
import { useCallable } from '@/src/hooks/useCallable';
import type { PickedFile } from '@/src/platform/files';
import { readFileAsBase64 } from '@/src/services/readFileAsBase64';

const UNREADABLE_FILE_MESSAGE =
  'This file can’t be opened. Download it to your phone, then choose it again.';

type FilePreviewState =
  | { status: 'idle' }
  | { status: 'pending'; fileName: string }
  | { status: 'failed'; fileName?: string; message: string }
  | { status: 'ready'; fileName: string; preview: ImportPreview };

/** Lets the user pick a file, and asks the server what importing it would do. */
export function useFilePreview(kind: ImportKind) {
  const { files } = useServices();
  const { sendRequest } = useCallable(PREVIEW_IMPORT);
  const [state, setState] = useState<FilePreviewState>({ status: 'idle' });

  async function requestPreview(file: PickedFile): Promise<void> {
    const fileName = file.name;
    if (file.sizeBytes > MAX_FILE_BYTES) {
      playErrorHaptic();
      setState({ status: 'failed', fileName, message: FILE_TOO_LARGE_MESSAGE });
      return;
    }

    setState({ status: 'pending', fileName });
    const result = await sendRequest({
      kind,
      fileName,
      contentBase64: await readFileAsBase64(file),
    });
    setState(
      result.isSuccess
        ? { status: 'ready', fileName, preview: result.output }
        : { status: 'failed', fileName, message: result.failure.userMessage },
    );
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await files.pickFile(IMPORT_MIME_TYPES);
      if (file) await requestPreview(file);
    } catch {
      playErrorHaptic();
      setState({ status: 'failed', message: UNREADABLE_FILE_MESSAGE });
    }
    // The picker's copy is not encrypted. If deleting it fails, the next launch deletes it.
    await files.deleteTemporaryFiles().catch(noop);
  }

  return { state, chooseFile };
}
