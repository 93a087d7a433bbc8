import { expect, it, vi } from 'vitest';

import { createNativeCrypto } from '../crypto';

// Follows expo-crypto's encoding contract, in which a string input is base64, without encrypting.
vi.mock('expo-crypto', () => {
  const toBuffer = (input: string | Uint8Array) =>
    typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);
  return {
    AESEncryptionKey: { import: vi.fn() },
    AESSealedData: { fromCombined: toBuffer },
    aesDecryptAsync: (sealedData: Buffer) => new Uint8Array(sealedData),
    aesEncryptAsync: (plaintext: string | Uint8Array) => ({
      combined: (encoding: 'base64') => toBuffer(plaintext).toString(encoding),
    }),
    randomUUID: vi.fn(),
  };
});

it.each(['', 'Pain 6', 'Siân – 37.5 °C 🙂'])('preserves the text "%s"', async (plaintext) => {
  const cipher = await createNativeCrypto().createCipher('a2V5');

  const ciphertext = await cipher.encrypt(plaintext);

  expect(await cipher.decrypt(ciphertext)).toBe(plaintext);
});
