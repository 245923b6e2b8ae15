import { PayslipReadError } from '../payslipFile/PayslipReadError';
import type { PdfFailure, PdfMethods } from './createPdfMethods';
import type { PdfPageContent, PdfReadOptions, PdfSource } from './pdfReader';

function unwrapResult<Output extends object>(result: Output | PdfFailure): Output {
  if ('errorCode' in result) {
    throw new PayslipReadError(result.errorCode, result.message);
  }
  return result;
}

/** Reads one page a call, which bounds the size of a WebView bridge message. */
export async function readPdfPages(
  methods: PdfMethods,
  source: PdfSource,
  { onPageStart }: PdfReadOptions,
): Promise<PdfPageContent[]> {
  const { pageCount } = unwrapResult(await methods.openDocument(source));
  const pages: PdfPageContent[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    onPageStart?.(pageIndex, pageCount);
    pages.push(unwrapResult(await methods.readPage(pageIndex)));
  }
  return pages;
}
