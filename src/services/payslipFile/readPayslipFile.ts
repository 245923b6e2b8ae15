import type { TextPage } from '../../payslip/types';
import type { Files } from '../files/files';
import type { ImageNormalizer } from '../imageNormalizer/imageNormalizer';
import type { PdfReader } from '../pdf/pdfReader';
import type { TextRecognizer } from '../textRecognizer/textRecognizer';
import { PayslipReadError } from './PayslipReadError';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

export interface PayslipFile {
  kind: 'pdf' | 'image';
  uri: string;
  /** In bytes. A camera photo has none. */
  size?: number;
}

export interface PayslipReadProgress {
  stage: 'reading' | 'recognizing';
  pageIndex: number;
  pageCount: number;
}

export interface PayslipReadRequest {
  file: PayslipFile;
  password?: string;
  signal?: AbortSignal;
  onProgress?(progress: PayslipReadProgress): void;
}

export interface PayslipReadServices {
  files: Pick<Files, 'readBase64' | 'writeTemporaryFile' | 'deleteFile'>;
  imageNormalizer: ImageNormalizer;
  pdfReader: PdfReader;
  textRecognizer: TextRecognizer;
}

/** Settles like `startOperation()`, or rejects as soon as `signal` aborts: text recognition cannot be stopped. */
function runUntilAborted<Result>(
  startOperation: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new PayslipReadError('cancelled', 'signal was aborted'));
    if (signal?.aborted) {
      rejectAsCancelled();
      return;
    }
    signal?.addEventListener('abort', rejectAsCancelled);
    startOperation()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', rejectAsCancelled));
  });
}

function throwInvalidFile(error: unknown): never {
  throw new PayslipReadError('invalidFile', String(error));
}

async function recognizeAndDeleteImage(
  uri: string,
  { signal }: PayslipReadRequest,
  { files, textRecognizer }: PayslipReadServices,
): Promise<TextPage> {
  try {
    return { source: 'ocr', boxes: await runUntilAborted(() => textRecognizer.recognizeText(uri), signal) };
  } finally {
    await files.deleteFile(uri);
  }
}

async function readImage(request: PayslipReadRequest, services: PayslipReadServices): Promise<TextPage[]> {
  request.onProgress?.({ stage: 'recognizing', pageIndex: 0, pageCount: 1 });
  const { uri } = await services.imageNormalizer.normalizeImage(request.file.uri).catch(throwInvalidFile);
  return [await recognizeAndDeleteImage(uri, request, services)];
}

async function readPdf(request: PayslipReadRequest, services: PayslipReadServices): Promise<TextPage[]> {
  const { file, password, signal, onProgress } = request;
  const base64 = await services.files.readBase64(file.uri).catch(throwInvalidFile);
  const onPageStart = (pageIndex: number, pageCount: number): void =>
    onProgress?.({ stage: 'reading', pageIndex, pageCount });
  const contents = await runUntilAborted(
    () => services.pdfReader.readPdf({ base64, password }, { signal, onPageStart }),
    signal,
  );

  const pages: TextPage[] = [];
  for (const [pageIndex, content] of contents.entries()) {
    if (content.kind === 'text') {
      pages.push({ source: 'textLayer', boxes: content.boxes });
    } else {
      onProgress?.({ stage: 'recognizing', pageIndex, pageCount: contents.length });
      const uri = await services.files.writeTemporaryFile('page.jpg', content.jpegBase64, 'base64');
      pages.push(await recognizeAndDeleteImage(uri, request, services));
    }
  }
  return pages;
}

/**
 * Returns the positioned text of each page of a PDF or an image. Rejects with a `PayslipReadError` when the
 * file or a cancellation is the cause, and with the service's own error otherwise. Every file that it creates
 * is deleted before it settles; `request.file` is left to the caller, since a password retry needs it.
 */
export async function readPayslipFile(
  request: PayslipReadRequest,
  services: PayslipReadServices,
): Promise<TextPage[]> {
  const { kind, size = 0 } = request.file;
  if (size > MAX_FILE_BYTES) {
    throw new PayslipReadError('fileTooLarge', `file.size ${size} exceeds ${MAX_FILE_BYTES} bytes`);
  }
  const pages = await (kind === 'pdf' ? readPdf(request, services) : readImage(request, services));
  if (!pages.some((page) => page.boxes.some((box) => /\d\d/.test(box.text)))) {
    throw new PayslipReadError('noText', `None of the ${pages.length} pages holds a number`);
  }
  return pages;
}
