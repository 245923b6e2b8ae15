import fc from 'fast-check';

import { BackupError } from './BackupError';
import { decodeContainer, encodeContainer } from './container';

const HEADER = { iterationCount: 600_000, salt: new Uint8Array(16).fill(1), iv: new Uint8Array(12).fill(2) };
const CONTAINER = { header: HEADER, ciphertext: new Uint8Array(64).fill(3) };
const FILE = encodeContainer(CONTAINER);
const MAX_BYTE_COUNT = 20 * 1024 * 1024;

function getErrorCode(file) {
  try {
    decodeContainer(file);
    return null;
  } catch (error) {
    return error instanceof BackupError ? error.code : error;
  }
}

function replaceByte(offset, value) {
  return FILE.map((byte, index) => (index === offset ? value : byte));
}

function listOffsets(firstOffset) {
  return [...FILE.keys()].slice(firstOffset);
}

test('decodes what it encodes', () => {
  expect(decodeContainer(FILE)).toEqual(CONTAINER);
});

test('decodes a file that is a view into a larger buffer', () => {
  expect(decodeContainer(Uint8Array.of(9, ...FILE).subarray(1))).toEqual(CONTAINER);
});

test.each([
  ['an empty file', ''],
  ['a PDF', '%PDF-1.7'.padEnd(200)],
])('rejects %s as not a backup', (_title, text) => {
  expect(getErrorCode(new TextEncoder().encode(text))).toBe('notBackup');
});

test('rejects every truncation after the magic bytes as damaged', () => {
  const codes = listOffsets(8).map((length) => getErrorCode(FILE.slice(0, length)));

  expect(new Set(codes)).toEqual(new Set(['damaged']));
});

test('rejects a change to any byte after the version as damaged', () => {
  const codes = listOffsets(10).map((offset) => getErrorCode(replaceByte(offset, FILE[offset] ^ 1)));

  expect(new Set(codes)).toEqual(new Set(['damaged']));
});

test('rejects appended bytes as damaged', () => {
  expect(getErrorCode(Uint8Array.of(...FILE, 0))).toBe('damaged');
});

test('rejects a newer format version', () => {
  expect(getErrorCode(replaceByte(9, 2))).toBe('newerFormat');
});

test.each([0, 599_999, 5_000_001, 2 ** 32 - 1])('rejects an iteration count of %d', (iterationCount) => {
  const file = encodeContainer({ ...CONTAINER, header: { ...HEADER, iterationCount } });

  expect(getErrorCode(file)).toBe('unsupportedIterationCount');
});

test('rejects a file over 20 MB', () => {
  expect(getErrorCode(new Uint8Array(MAX_BYTE_COUNT + 1))).toBe('tooLarge');
});

test('refuses to encode a file that could not be restored', () => {
  expect(() => encodeContainer({ header: HEADER, ciphertext: new Uint8Array(MAX_BYTE_COUNT) })).toThrow(
    '20 MB',
  );
});

test('names a cause for arbitrary bytes after the magic bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (bytes) => {
      expect(['damaged', 'newerFormat']).toContain(
        getErrorCode(Uint8Array.of(...FILE.slice(0, 8), ...bytes)),
      );
    }),
    { seed: 1 },
  );
});
