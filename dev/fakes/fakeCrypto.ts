import type { Cipher, CryptoProvider } from '@/src/platform/crypto';

const ALGORITHM = 'AES-GCM';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;

function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (const byte of bytes) binary += String.fromCharCode(byte);
  return btoa(binary);
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

async function createCipher(base64Key: string): Promise<Cipher> {
  const key = await crypto.subtle.importKey('raw', decodeBase64(base64Key), ALGORITHM, false, [
    'encrypt',
    'decrypt',
  ]);

  return {
    async encrypt(plaintext) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
      const encrypted = await crypto.subtle.encrypt(
        { name: ALGORITHM, iv: nonce },
        key,
        new TextEncoder().encode(plaintext),
      );
      // NONCE_BYTES is a multiple of three, so the first part has no padding.
      return encodeBase64(nonce) + encodeBase64(new Uint8Array(encrypted));
    },
    async decrypt(ciphertext) {
      const bytes = decodeBase64(ciphertext);
      const decrypted = await crypto.subtle.decrypt(
        { name: ALGORITHM, iv: bytes.subarray(0, NONCE_BYTES) },
        key,
        bytes.subarray(NONCE_BYTES),
      );
      return new TextDecoder().decode(decrypted);
    },
  };
}

/** Returns real AES-256-GCM on the Web Crypto API. */
export function createFakeCrypto(): CryptoProvider {
  return {
    generateUuid: () => crypto.randomUUID(),
    generateKey: async () => encodeBase64(crypto.getRandomValues(new Uint8Array(KEY_BYTES))),
    createCipher,
  };
}
