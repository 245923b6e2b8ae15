import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils.js';

import { BackupError } from './BackupError';

// The byte layout is specified in docs/backup-format.md.
const MAGIC = utf8ToBytes('ELEGECEN');
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 8;
const ITERATION_COUNT_OFFSET = 10;
const SALT_OFFSET = 14;
const IV_OFFSET = 30;
const HEADER_BYTE_COUNT = 42;
const TAG_BYTE_COUNT = 16;
const CHECKSUM_BYTE_COUNT = 32;

export const SALT_BYTE_COUNT = IV_OFFSET - SALT_OFFSET;
export const IV_BYTE_COUNT = HEADER_BYTE_COUNT - IV_OFFSET;
export const ITERATION_COUNT = 600_000;
/** Allows a higher `ITERATION_COUNT` later, and bounds the key derivation time of a crafted file. */
const MAX_ITERATION_COUNT = 5_000_000;
export const MAX_FILE_MEGABYTES = 20;

export interface BackupHeader {
  iterationCount: number;
  salt: Uint8Array;
  iv: Uint8Array;
}

export interface BackupContainer {
  header: BackupHeader;
  /** Ends with the GCM authentication tag. */
  ciphertext: Uint8Array;
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_FILE_MEGABYTES} MB`);
  }
}

export function encodeHeader({ iterationCount, salt, iv }: BackupHeader): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  bytes.set(MAGIC);
  createView(bytes).setUint16(VERSION_OFFSET, FORMAT_VERSION);
  createView(bytes).setUint32(ITERATION_COUNT_OFFSET, iterationCount);
  bytes.set(salt, SALT_OFFSET);
  bytes.set(iv, IV_OFFSET);
  return bytes;
}

/** Throws for a file that `decodeContainer` would refuse as too large. */
export function encodeContainer({ header, ciphertext }: BackupContainer): Uint8Array {
  const body = concatBytes(encodeHeader(header), ciphertext);
  assertFileSize(body.length + CHECKSUM_BYTE_COUNT);
  return concatBytes(body, sha256(body));
}

/** Runs every check that needs no passphrase, and throws a `BackupError` for the first that fails. */
export function decodeContainer(file: Uint8Array): BackupContainer {
  assertFileSize(file.length);
  if (!equalBytes(file.subarray(0, MAGIC.length), MAGIC)) {
    throw new BackupError('notBackup', 'The file does not start with the magic bytes');
  }
  if (file.length < HEADER_BYTE_COUNT + TAG_BYTE_COUNT + CHECKSUM_BYTE_COUNT) {
    throw new BackupError('damaged', `The file is truncated to ${file.length} bytes`);
  }
  // The version precedes the checksum test because a newer format may lay out the remaining bytes differently.
  const version = createView(file).getUint16(VERSION_OFFSET);
  if (version > FORMAT_VERSION) {
    throw new BackupError('newerFormat', `version ${version} is above ${FORMAT_VERSION}`);
  }
  const body = file.subarray(0, -CHECKSUM_BYTE_COUNT);
  if (version !== FORMAT_VERSION || !equalBytes(sha256(body), file.subarray(body.length))) {
    throw new BackupError('damaged', 'The version is 0 or the checksum does not match');
  }
  const iterationCount = createView(file).getUint32(ITERATION_COUNT_OFFSET);
  if (iterationCount < ITERATION_COUNT || iterationCount > MAX_ITERATION_COUNT) {
    throw new BackupError(
      'unsupportedIterationCount',
      `iterationCount must be between ${ITERATION_COUNT} and ${MAX_ITERATION_COUNT}, received ${iterationCount}`,
    );
  }
  return {
    header: {
      iterationCount,
      salt: file.slice(SALT_OFFSET, IV_OFFSET),
      iv: file.slice(IV_OFFSET, HEADER_BYTE_COUNT),
    },
    ciphertext: body.subarray(HEADER_BYTE_COUNT),
  };
}
