import { gcm } from '@noble/ciphers/aes.js';

import { BackupError } from './BackupError';
import {
  encodeHeader,
  ITERATION_COUNT,
  IV_BYTE_COUNT,
  SALT_BYTE_COUNT,
  type BackupContainer,
  type BackupHeader,
} from './container';
import { encodePassphrase } from './passphrase';

/** PBKDF2-HMAC-SHA256 with a 256-bit output. */
type DeriveKey = (input: {
  password: Uint8Array;
  salt: Uint8Array;
  iterationCount: number;
}) => Promise<Uint8Array>;
type GetRandomBytes = (byteCount: number) => Promise<Uint8Array>;

async function createCipher(
  header: BackupHeader,
  passphrase: string,
  deriveKey: DeriveKey,
): Promise<ReturnType<typeof gcm>> {
  const { salt, iv, iterationCount } = header;
  const key = await deriveKey({ password: encodePassphrase(passphrase), salt, iterationCount });
  return gcm(key, iv, encodeHeader(header));
}

export async function encryptPayload(
  payload: Uint8Array,
  passphrase: string,
  deriveKey: DeriveKey,
  getRandomBytes: GetRandomBytes,
): Promise<BackupContainer> {
  const header = {
    iterationCount: ITERATION_COUNT,
    salt: await getRandomBytes(SALT_BYTE_COUNT),
    iv: await getRandomBytes(IV_BYTE_COUNT),
  };
  const cipher = await createCipher(header, passphrase, deriveKey);
  return { header, ciphertext: cipher.encrypt(payload) };
}

/** The checksum has already excluded accidental damage, so a failed authentication is reported as a wrong passphrase. */
export async function decryptPayload(
  { header, ciphertext }: BackupContainer,
  passphrase: string,
  deriveKey: DeriveKey,
): Promise<Uint8Array> {
  const cipher = await createCipher(header, passphrase, deriveKey);
  try {
    return cipher.decrypt(ciphertext);
  } catch (error) {
    throw new BackupError('wrongPassphrase', `Authentication failed: ${String(error)}`);
  }
}
