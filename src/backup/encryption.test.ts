import { nodeKeyDeriver, nodeSecureRandom } from '../../test/nodeCrypto';
import { decryptPayload, encryptPayload } from './encryption';

const PAYLOAD = Uint8Array.of(1, 2, 3);
const { deriveKey } = nodeKeyDeriver;

function encryptTestPayload(passphrase = 'abcdefgh') {
  return encryptPayload(PAYLOAD, passphrase, deriveKey, nodeSecureRandom.getRandomBytes);
}

test.each([
  ['the same passphrase', 'abcdefgh', 'abcdefgh'],
  ['decomposed Turkish letters', 'İşçiöğün'.normalize('NFC'), 'İşçiöğün'.normalize('NFD')],
  ['a no-break space', 'iki kelime', 'iki\u00a0kelime'],
  ['outer whitespace', 'abcdefgh', ' abcdefgh\n'],
])('decrypts with %s', async (_title, exportPassphrase, importPassphrase) => {
  expect(
    await decryptPayload(await encryptTestPayload(exportPassphrase), importPassphrase, deriveKey),
  ).toEqual(PAYLOAD);
});

test('rejects a passphrase in another letter case', async () => {
  await expect(decryptPayload(await encryptTestPayload(), 'Abcdefgh', deriveKey)).rejects.toMatchObject({
    code: 'wrongPassphrase',
  });
});

test('rejects an altered ciphertext', async () => {
  const container = await encryptTestPayload();
  container.ciphertext[0] ^= 1;

  await expect(decryptPayload(container, 'abcdefgh', deriveKey)).rejects.toThrow('Authentication failed');
});

test('authenticates the header independently of the key', async () => {
  const deriveFixedKey = async () => new Uint8Array(32);
  const container = await encryptPayload(
    PAYLOAD,
    'abcdefgh',
    deriveFixedKey,
    nodeSecureRandom.getRandomBytes,
  );
  container.header.iterationCount += 1;

  await expect(decryptPayload(container, 'abcdefgh', deriveFixedKey)).rejects.toThrow(
    'Authentication failed',
  );
});

test.each(['salt', 'iv'])('uses a new %s for each backup', async (fieldName) => {
  expect((await encryptTestPayload()).header[fieldName]).not.toEqual(
    (await encryptTestPayload()).header[fieldName],
  );
});

test('does not report a failed key derivation as a wrong passphrase', async () => {
  const error = new Error('The WebView was reloaded');

  await expect(
    decryptPayload(await encryptTestPayload(), 'abcdefgh', () => Promise.reject(error)),
  ).rejects.toBe(error);
});
