import { Bytes } from 'firebase/firestore';

import type { PickedFile } from '@/src/platform/files';

export async function readFileAsBase64(file: PickedFile): Promise<string> {
  return Bytes.fromUint8Array(await file.readBytes()).toBase64();
}
