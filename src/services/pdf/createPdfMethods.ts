import './polyfills';
// Registers the worker's message handler globally, so that pdfjs loads no worker script from a URL.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import {
  getDocument,
  PasswordException,
  PasswordResponses,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { BundledDataFactory } from './BundledDataFactory';
import { decodeBase64 } from './decodeBase64';
import { MAX_PDF_PAGE_COUNT, type PdfErrorCode, type PdfPageContent, type PdfSource } from './pdfReader';
import { readPdfPage } from './readPdfPage';

/** Failures are returned rather than thrown, because an error crosses the WebView bridge as a message only. */
export interface PdfFailure {
  errorCode: PdfErrorCode;
  message: string;
}

export type PdfMethods = {
  openDocument(source: PdfSource): Promise<{ pageCount: number } | PdfFailure>;
  readPage(pageIndex: number): Promise<PdfPageContent | PdfFailure>;
};

function toFailure(error: unknown): PdfFailure {
  const message = String(error);
  if (error instanceof PasswordException) {
    const isMissing = error.code === PasswordResponses.NEED_PASSWORD;
    return { errorCode: isMissing ? 'passwordRequired' : 'passwordIncorrect', message };
  }
  return { errorCode: 'invalidFile', message };
}

/** Returns the methods that read one PDF in a DOM. The document is released when `endSignal` aborts. */
export function createPdfMethods(endSignal: AbortSignal): PdfMethods {
  let pdfDocument: PDFDocumentProxy;

  return {
    async openDocument({ base64, password }) {
      const loadingTask = getDocument({
        data: decodeBase64(base64),
        password,
        BinaryDataFactory: BundledDataFactory,
        useSystemFonts: false,
        verbosity: VerbosityLevel.ERRORS,
      });
      endSignal.addEventListener('abort', () => void loadingTask.destroy());
      try {
        pdfDocument = await loadingTask.promise;
      } catch (error) {
        return toFailure(error);
      }
      const pageCount = pdfDocument.numPages;
      return pageCount > MAX_PDF_PAGE_COUNT
        ? { errorCode: 'tooManyPages', message: `pageCount ${pageCount} exceeds ${MAX_PDF_PAGE_COUNT}` }
        : { pageCount };
    },

    readPage: (pageIndex) =>
      pdfDocument
        .getPage(pageIndex + 1)
        .then(readPdfPage)
        .catch(toFailure),
  };
}
