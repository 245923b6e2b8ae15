import type { TextBox } from '../../payslip/types';

export const MAX_PDF_PAGE_COUNT = 5;

export type PdfErrorCode = 'passwordRequired' | 'passwordIncorrect' | 'tooManyPages' | 'invalidFile';

/** A page's text layer, or an upright image of a page that has no usable text layer. */
export type PdfPageContent = { kind: 'text'; boxes: TextBox[] } | { kind: 'image'; jpegBase64: string };

export interface PdfSource {
  base64: string;
  password?: string;
}

export interface PdfReadOptions {
  signal?: AbortSignal;
  /** Called before each page is read. */
  onPageStart?(pageIndex: number, pageCount: number): void;
}

export interface PdfReader {
  /** Rejects with a `PayslipReadError` that has a `PdfErrorCode` when the file itself is the cause. */
  readPdf(source: PdfSource, options: PdfReadOptions): Promise<PdfPageContent[]>;
}
