import { createFakeImageNormalizer, FakeFiles } from '../../../test/fakeFiles';
import { createTextPage } from '../../../test/payslipPages';
import { readPayslipFile } from './readPayslipFile';

const { boxes } = createTextPage('Net Ödenen 45.216,27');
const SCANNED_PAGE = { kind: 'image', jpegBase64: 'AAAA' };

async function createContext(kind: 'pdf' | 'image') {
  const files = new FakeFiles();
  const file = { kind, uri: await files.writeTemporaryFile('payslip', 'content'), size: 7 };
  const services = {
    files,
    imageNormalizer: createFakeImageNormalizer(files),
    pdfReader: { readPdf: jest.fn(async () => [SCANNED_PAGE]) },
    textRecognizer: { recognizeText: jest.fn(async () => boxes) },
  };
  const listCreatedFiles = () => [...files.contentByUri.keys()].filter((uri) => uri !== file.uri);
  return { file, services, listCreatedFiles };
}

test('recognizes only the PDF pages that have no text layer', async () => {
  const { file, services } = await createContext('pdf');
  services.pdfReader.readPdf.mockResolvedValue([{ kind: 'text', boxes }, SCANNED_PAGE]);

  expect(await readPayslipFile({ file }, services)).toEqual([
    { source: 'textLayer', boxes },
    { source: 'ocr', boxes },
  ]);
});

test('reports each page as its recognition starts', async () => {
  const { file, services } = await createContext('pdf');
  services.pdfReader.readPdf.mockResolvedValue([SCANNED_PAGE, SCANNED_PAGE]);
  const onProgress = jest.fn();

  await readPayslipFile({ file, onProgress }, services);

  expect(onProgress).toHaveBeenLastCalledWith({ stage: 'recognizing', pageIndex: 1, pageCount: 2 });
});

test('refuses a file above 20 MB', async () => {
  const { file, services } = await createContext('pdf');

  const result = readPayslipFile({ file: { ...file, size: 20 * 1024 * 1024 + 1 } }, services);

  await expect(result).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('reports an image that cannot be decoded as an invalid file', async () => {
  const { file, services } = await createContext('image');
  services.imageNormalizer.normalizeImage = () => Promise.reject(new Error('Decoding failed'));

  await expect(readPayslipFile({ file }, services)).rejects.toMatchObject({ code: 'invalidFile' });
});

test('reports an image without a number as having no text', async () => {
  const { file, services } = await createContext('image');
  services.textRecognizer.recognizeText.mockResolvedValue([]);

  await expect(readPayslipFile({ file }, services)).rejects.toMatchObject({ code: 'noText' });
});

describe.each(['pdf', 'image'])('the temporary image of a %s file', (kind) => {
  test('is deleted after recognition', async () => {
    const { file, services, listCreatedFiles } = await createContext(kind);

    await readPayslipFile({ file }, services);

    expect(listCreatedFiles()).toEqual([]);
  });

  test('is deleted when recognition fails', async () => {
    const { file, services, listCreatedFiles } = await createContext(kind);
    services.textRecognizer.recognizeText.mockRejectedValue(new Error('Text recognition failed'));

    await expect(readPayslipFile({ file }, services)).rejects.toThrow('Text recognition failed');

    expect(listCreatedFiles()).toEqual([]);
  });

  test('is deleted on cancellation, without waiting for recognition to end', async () => {
    const { file, services, listCreatedFiles } = await createContext(kind);
    const controller = new AbortController();
    services.textRecognizer.recognizeText.mockImplementation(() => new Promise(() => controller.abort()));

    const result = readPayslipFile({ file, signal: controller.signal }, services);

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(listCreatedFiles()).toEqual([]);
  });
});
