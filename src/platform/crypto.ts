/** AES-256-GCM with one key. Ciphertext is base64 and includes its nonce and tag. */
export interface Cipher {
  encrypt(plaintext: string): Promise<string>;
  /** Rejects if `ciphertext` was modified or was encrypted with another key. */
  decrypt(ciphertext: string): Promise<string>;
}

export interface CryptoProvider {
  generateUuid(): string;
  /** Returns a random 256-bit key as base64. */
  generateKey(): Promise<string>;
  createCipher(key: string): Promise<Cipher>;
}
