import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { DomTaskRunner } from '../domTasks/DomTaskRunner';
import type { KeyDerivationMethods } from './keyDerivationMethods';
import type { KeyDeriver } from './keyDeriver';

/** Long enough for a WebView without a JIT, as in iOS Lockdown Mode. The user can cancel sooner. */
const CALL_TIMEOUT_MS = 180_000;

export function createDomKeyDeriver(domTaskRunner: DomTaskRunner): KeyDeriver {
  return {
    async deriveKey({ password, salt, iterationCount }, { onProgress, signal } = {}) {
      const input = { passwordHex: bytesToHex(password), saltHex: bytesToHex(salt), iterationCount };
      const keyHex = await domTaskRunner.runTask<KeyDerivationMethods, string>(
        { loadComponent: () => import('./KeyDerivationTask'), callTimeoutMs: CALL_TIMEOUT_MS, signal },
        (callMethod) => callMethod('deriveKey', input, onProgress),
      );
      return hexToBytes(keyHex);
    },
  };
}
