import type { Line } from 'tesseract.js';

import { findMedian } from '../../src/payslip/parser/layout/statistics';
import type { TextBox } from '../../src/payslip/types';
import type { TextRecognizer } from '../../src/services/textRecognizer/textRecognizer';
import { cleanImage } from './cleanImage';
import { OCR_ASSET_PATH } from './ocrAssets';

/** Tesseract sometimes stretches a word's box into the next line. */
const MAX_HEIGHT_RATIO = 1.6;

function listWordBoxes({ words }: Line): TextBox[] {
  const boxes = words.map(({ text, bbox }) => ({
    text,
    x: (bbox.x0 + bbox.x1) / 2,
    y: (bbox.y0 + bbox.y1) / 2,
    width: bbox.x1 - bbox.x0,
    height: bbox.y1 - bbox.y0,
  }));
  const y = findMedian(boxes, (box) => box.y);
  const height = findMedian(boxes, (box) => box.height);
  return boxes.map((box) => (box.height > height * MAX_HEIGHT_RATIO ? { ...box, y, height } : box));
}

/** The browser's stand-in for ML Kit. */
export const tesseractTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    const { createWorker, OEM, PSM } = await import('tesseract.js');
    const worker = await createWorker('tur', OEM.LSTM_ONLY, {
      workerPath: `${OCR_ASSET_PATH}/worker.js`,
      corePath: `${OCR_ASSET_PATH}/core.js`,
      langPath: OCR_ASSET_PATH,
      cacheMethod: 'none',
    });
    try {
      await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK });
      const { data } = await worker.recognize(
        await cleanImage(imageUri),
        { rotateAuto: true },
        { blocks: true },
      );
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap(listWordBoxes);
    } finally {
      await worker.terminate();
    }
  },
};
