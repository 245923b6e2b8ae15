import { utf8ToBytes } from '@noble/hashes/utils.js';

export const MIN_PASSPHRASE_LENGTH = 8;

/** Keyboards encode letters such as `ş` as one code point or two, and pasted text may carry outer whitespace. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

export function encodePassphrase(passphrase: string): Uint8Array {
  return utf8ToBytes(normalizePassphrase(passphrase));
}

export function isPassphraseLongEnough(passphrase: string): boolean {
  return [...normalizePassphrase(passphrase)].length >= MIN_PASSPHRASE_LENGTH;
}
