/* eslint-disable @typescript-eslint/no-unsafe-class-instance-assignment --
   expo-crypto types `AESEncryptionKey.import` as returning the base class of the key it requires. */
import {
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cipher, CryptoProvider } from '../crypto';

async function generateKey(): Promise<string> {
  const key = await AESEncryptionKey.generate(AESKeySize.AES256);
  return key.encoded('base64');
}

async function createCipher(base64Key: string): Promise<Cipher> {
  const key = await AESEncryptionKey.import(base64Key, 'base64');
  return {
    async encrypt(plaintext) {
      // expo-crypto interprets a string as base64, so text is passed as UTF-8 bytes.
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
      return sealedData.combined('base64');
    },
    async decrypt(ciphertext) {
      const bytes = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key);
      return new TextDecoder().decode(bytes);
    },
  };
}

export function createNativeCrypto(): CryptoProvider {
  return { generateUuid: randomUUID, generateKey, createCipher };
}
