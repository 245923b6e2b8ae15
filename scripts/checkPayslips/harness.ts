// Runs in Chromium. It wires the app's reader to the dev entry's stand-ins, without React or Metro.
import { browserFiles } from '../../dev/browser/browserFiles';
import { tesseractTextRecognizer } from '../../dev/ocr/tesseractTextRecognizer';
import { parsePayslips } from '../../src/payslip/parser/parsePayslips';
import type { ParsedPayslip, TextPage } from '../../src/payslip/types';
import { PayslipReadError } from '../../src/services/payslipFile/PayslipReadError';
import { readPayslipFile, type PayslipReadServices } from '../../src/services/payslipFile/readPayslipFile';
import { createPdfMethods } from '../../src/services/pdf/createPdfMethods';
import { readPdfPages } from '../../src/services/pdf/readPdfPages';

export interface HarnessRequest {
  kind: 'pdf' | 'image';
  base64: string;
  size: number;
  password?: string;
}

export interface HarnessResult {
  pages: TextPage[];
  payslips: ParsedPayslip[];
  errorCode?: string;
}

declare global {
  var readPayslipCase: (request: HarnessRequest) => Promise<HarnessResult>;
}

const services: PayslipReadServices = {
  files: browserFiles,
  textRecognizer: tesseractTextRecognizer,
  imageNormalizer: {
    async normalizeImage(uri) {
      // Decoding applies the EXIF orientation and rejects a damaged file.
      const image = await createImageBitmap(await (await fetch(uri)).blob());
      const { width, height } = image;
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      return { uri: URL.createObjectURL(await canvas.convertToBlob()), width, height };
    },
  },
  pdfReader: {
    readPdf(source, options) {
      const endController = new AbortController();
      const methods = createPdfMethods(endController.signal);
      return readPdfPages(methods, source, options).finally(() => endController.abort());
    },
  },
};

globalThis.readPayslipCase = async ({ kind, base64, size, password }) => {
  const uri = await browserFiles.writeTemporaryFile('payslip', base64, 'base64');
  try {
    const pages = await readPayslipFile({ file: { kind, uri, size }, password }, services);
    const payslips = parsePayslips(pages, []);
    return { pages, payslips, errorCode: payslips.length === 0 ? 'noText' : undefined };
  } catch (error) {
    return {
      pages: [],
      payslips: [],
      errorCode: error instanceof PayslipReadError ? error.code : String(error),
    };
  } finally {
    await browserFiles.deleteFile(uri);
  }
};
