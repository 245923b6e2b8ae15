import type { DomTaskRunner } from '../domTasks/DomTaskRunner';
import type { PdfMethods } from './createPdfMethods';
import type { PdfPageContent, PdfReader } from './pdfReader';
import { readPdfPages } from './readPdfPages';

const CALL_TIMEOUT_MS = 60_000;

export function createDomPdfReader(runner: DomTaskRunner): PdfReader {
  return {
    readPdf: (source, options) =>
      runner.runTask<PdfMethods, PdfPageContent[]>(
        { loadComponent: () => import('./PdfTask'), callTimeoutMs: CALL_TIMEOUT_MS, signal: options.signal },
        (callMethod) => {
          const remoteMethods: PdfMethods = {
            openDocument: (input) => callMethod('openDocument', input),
            readPage: (pageIndex) => callMethod('readPage', pageIndex),
          };
          return readPdfPages(remoteMethods, source, options);
        },
      ),
  };
}
