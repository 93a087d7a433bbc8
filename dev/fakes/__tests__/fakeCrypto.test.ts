import { describe, expect, it } from 'vitest';

import { createFakeCrypto } from '../fakeCrypto';

async function createRandomCipher() {
  const cryptoProvider = createFakeCrypto();
  return cryptoProvider.createCipher(await cryptoProvider.generateKey());
}

describe('createFakeCrypto', () => {
  it('decrypts its own ciphertext', async () => {
    const cipher = await createRandomCipher();
    const ciphertext = await cipher.encrypt('Siân, 37.5 °C');

    const plaintext = await cipher.decrypt(ciphertext);

    expect(plaintext).toBe('Siân, 37.5 °C');
  });

  it('rejects ciphertext from another key', async () => {
    const cipher = await createRandomCipher();
    const otherCipher = await createRandomCipher();

    const decryption = cipher.decrypt(await otherCipher.encrypt('text'));

    await expect(decryption).rejects.toThrow();
  });
});
