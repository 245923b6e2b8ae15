import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { nativeFiles } from './nativeFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function createFile(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write('content');
  return file;
}

function queueDocument(uri) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'bordro.pdf' }] });
}

test('resolves with null when the document picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickDocument('pdf')).toBeNull();
});

test('resolves with null when the image picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickImage()).toBeNull();
});

test('takes the name and size from the file when the image picker reports none', async () => {
  const { uri } = createFile(Paths.cache, 'ImagePicker', 'photo.jpg');
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri, fileName: null }] });

  expect(await nativeFiles.pickImage()).toEqual({ uri, name: 'photo.jpg', size: 7 });
});

test('leaves no copy of a picked iOS document after clearing', async () => {
  const inboxUri = createFile('file:///mock/tmp/Inbox/bordro.pdf').uri;
  queueDocument(inboxUri);

  const { uri } = await nativeFiles.pickDocument('pdf');
  await nativeFiles.clearTemporaryFiles();

  expect([new File(inboxUri).exists, new File(uri).exists]).toEqual([false, false]);
});

test('never deletes the original of a picked Android document', async () => {
  const original = createFile('content://provider/document/7');
  queueDocument(original.uri);

  await nativeFiles.deleteFile((await nativeFiles.pickDocument('pdf')).uri);

  expect(original.exists).toBe(true);
});

test('decodes base64 content when writing', async () => {
  const uri = await nativeFiles.writeTemporaryFile('page.jpg', 'AQID', 'base64');

  expect([...(await nativeFiles.readBytes(uri))]).toEqual([1, 2, 3]);
});

test('keeps two temporary files with the same name apart', async () => {
  const firstUri = await nativeFiles.writeTemporaryFile('report.csv', Uint8Array.of(1, 2, 3));
  await nativeFiles.writeTemporaryFile('report.csv', 'second');

  expect(await nativeFiles.readBase64(firstUri)).toBe('AQID');
});

test('deletes a temporary file and ignores a repeated deletion', async () => {
  const uri = await nativeFiles.writeTemporaryFile('report.csv', 'text');

  await nativeFiles.deleteFile(uri);
  await nativeFiles.deleteFile(uri);

  expect(new File(uri).exists).toBe(false);
});

test.each(['Camera', 'ImageManipulator', 'ImagePicker', 'Print'])(
  'clears the %s cache directory',
  async (name) => {
    const file = createFile(Paths.cache, name, 'leftover');

    await nativeFiles.clearTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

test('keeps cached fonts when clearing', async () => {
  const font = createFile(Paths.cache, 'ExponentAsset-0a1b.ttf');

  await nativeFiles.clearTemporaryFiles();

  expect(font.exists).toBe(true);
});
