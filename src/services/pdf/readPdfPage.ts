import { OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { TextBox } from '../../payslip/types';
import type { PdfPageContent } from './pdfReader';
import { createTextBox, isTextLayerUsable, type TextLayerSummary } from './textLayer';

/** About 250 dpi for an A4 page. */
const RENDERED_EDGE_PIXELS = 3000;
const JPEG_QUALITY = 0.92;
const INVISIBLE_RENDERING_MODE = 3;
const IMAGE_OPERATORS: number[] = [
  OPS.paintImageXObject,
  OPS.paintInlineImageXObject,
  OPS.paintImageMaskXObject,
];

/** The display intent waits for animation frames, which a hidden WebView does not get. */
const RENDERING_INTENT = 'print';

async function readTextBoxes(page: PDFPageProxy): Promise<TextBox[]> {
  const { transform, userUnit } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return items.flatMap((item) =>
    'str' in item && item.str.trim() !== ''
      ? createTextBox(item.str, item.width * userUnit, Util.transform(transform, item.transform))
      : [],
  );
}

async function inspectDrawing(page: PDFPageProxy): Promise<Omit<TextLayerSummary, 'text'>> {
  const { fnArray, argsArray } = await page.getOperatorList({ intent: RENDERING_INTENT });
  let renderingMode = 0;
  let invisibleRunSurplus = 0;
  fnArray.forEach((operator, index) => {
    if (operator === OPS.setTextRenderingMode) {
      renderingMode = argsArray[index][0];
    } else if (operator === OPS.showText) {
      invisibleRunSurplus += renderingMode === INVISIBLE_RENDERING_MODE ? 1 : -1;
    }
  });
  return {
    hasImage: fnArray.some((operator) => IMAGE_OPERATORS.includes(operator)),
    isInvisible: invisibleRunSurplus > 0,
  };
}

async function renderJpegBase64(page: PDFPageProxy): Promise<string> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: RENDERED_EDGE_PIXELS / Math.max(width, height) });
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(viewport.width);
  canvas.height = Math.ceil(viewport.height);
  await page.render({ canvas, viewport, intent: RENDERING_INTENT }).promise;
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  // WebKit limits the total canvas memory, and releases it late unless the canvas is emptied.
  canvas.width = 0;
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

export async function readPdfPage(page: PDFPageProxy): Promise<PdfPageContent> {
  const boxes = await readTextBoxes(page);
  const text = boxes.map((box) => box.text).join(' ');
  if (boxes.length > 0 && isTextLayerUsable({ text, ...(await inspectDrawing(page)) })) {
    return { kind: 'text', boxes };
  }
  return { kind: 'image', jpegBase64: await renderJpegBase64(page) };
}
