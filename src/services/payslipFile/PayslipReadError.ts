import type { PdfErrorCode } from '../pdf/pdfReader';

export type PayslipReadErrorCode = PdfErrorCode | 'fileTooLarge' | 'noText' | 'cancelled';

export class PayslipReadError extends Error {
  constructor(
    readonly code: PayslipReadErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'PayslipReadError';
  }
}
