import foxitDingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import foxitFixed from 'pdfjs-dist/standard_fonts/FoxitFixed.pfb';
import foxitFixedBold from 'pdfjs-dist/standard_fonts/FoxitFixedBold.pfb';
import foxitFixedBoldItalic from 'pdfjs-dist/standard_fonts/FoxitFixedBoldItalic.pfb';
import foxitFixedItalic from 'pdfjs-dist/standard_fonts/FoxitFixedItalic.pfb';
import foxitSerif from 'pdfjs-dist/standard_fonts/FoxitSerif.pfb';
import foxitSerifBold from 'pdfjs-dist/standard_fonts/FoxitSerifBold.pfb';
import foxitSerifBoldItalic from 'pdfjs-dist/standard_fonts/FoxitSerifBoldItalic.pfb';
import foxitSerifItalic from 'pdfjs-dist/standard_fonts/FoxitSerifItalic.pfb';
import foxitSymbol from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import liberationSansBold from 'pdfjs-dist/standard_fonts/LiberationSans-Bold.ttf';
import liberationSansBoldItalic from 'pdfjs-dist/standard_fonts/LiberationSans-BoldItalic.ttf';
import liberationSansItalic from 'pdfjs-dist/standard_fonts/LiberationSans-Italic.ttf';
import liberationSansRegular from 'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';

import { decodeBase64 } from './decodeBase64';

const BASE64_BY_FILENAME: Partial<Record<string, string>> = {
  'FoxitDingbats.pfb': foxitDingbats,
  'FoxitFixed.pfb': foxitFixed,
  'FoxitFixedBold.pfb': foxitFixedBold,
  'FoxitFixedBoldItalic.pfb': foxitFixedBoldItalic,
  'FoxitFixedItalic.pfb': foxitFixedItalic,
  'FoxitSerif.pfb': foxitSerif,
  'FoxitSerifBold.pfb': foxitSerifBold,
  'FoxitSerifBoldItalic.pfb': foxitSerifBoldItalic,
  'FoxitSerifItalic.pfb': foxitSerifItalic,
  'FoxitSymbol.pfb': foxitSymbol,
  'LiberationSans-Bold.ttf': liberationSansBold,
  'LiberationSans-BoldItalic.ttf': liberationSansBoldItalic,
  'LiberationSans-Italic.ttf': liberationSansItalic,
  'LiberationSans-Regular.ttf': liberationSansRegular,
  'jbig2.wasm': jbig2,
  'openjpeg.wasm': openjpeg,
};

/** The `BinaryDataFactory` of pdfjs. It serves fonts and image decoders from the bundle, never from a URL. */
export class BundledDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = BASE64_BY_FILENAME[filename];
    if (base64 === undefined) {
      throw new Error(`filename "${filename}" is not among the bundled pdfjs data files`);
    }
    return decodeBase64(base64);
  }
}
