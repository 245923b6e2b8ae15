import { pbkdf2, randomBytes } from 'node:crypto';
import { promisify } from 'node:util';

import type { KeyDeriver } from '../src/services/keyDeriver/keyDeriver';
import type { SecureRandom } from '../src/services/secureRandom/secureRandom';

export const nodeKeyDeriver: KeyDeriver = {
  async deriveKey({ password, salt, iterationCount }, { onProgress, signal } = {}) {
    const key = await promisify(pbkdf2)(password, salt, iterationCount, 32, 'sha256');
    if (signal?.aborted) {
      throw new Error('The key derivation was aborted');
    }
    onProgress?.(1);
    return new Uint8Array(key);
  },
};

export const nodeSecureRandom: SecureRandom = {
  getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
};
