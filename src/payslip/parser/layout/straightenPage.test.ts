import { createTextPage, rotateBox, SAMPLE_LINES, SAMPLE_PAYSLIP } from '../../../../test/payslipPages';
import { readCertainLines } from '../../../../test/readCertainLines';

const { boxes } = createTextPage(SAMPLE_PAYSLIP);

test.each([-9, 4, 90, 93, 180, 183, 270])('reads a photo that is rotated by %d degrees', (degrees) => {
  const rotatedBoxes = boxes.map((box) => rotateBox(box, (degrees * Math.PI) / 180));

  expect(readCertainLines({ source: 'ocr', boxes: rotatedBoxes })).toEqual(SAMPLE_LINES);
});

test.each([-7, 3])('finds a skew of %d degrees that the source does not report', (degrees) => {
  const skewedBoxes = boxes.map((box) => ({
    ...rotateBox(box, (degrees * Math.PI) / 180),
    angle: undefined,
  }));

  expect(readCertainLines({ source: 'ocr', boxes: skewedBoxes })).toEqual(SAMPLE_LINES);
});

test('reads rows that converge in perspective', () => {
  const convergingBoxes = boxes.map((box) => {
    const slope = (box.y - 90) / 900;
    return { ...box, y: box.y + (box.x - 200) * slope, angle: slope };
  });

  expect(readCertainLines({ source: 'ocr', boxes: convergingBoxes })).toEqual(SAMPLE_LINES);
});

test('ignores a diagonal watermark', () => {
  const watermark = { text: 'İŞVEREN NÜSHASI', x: 100, y: 54, width: 90, height: 10, angle: -Math.PI / 4 };

  expect(readCertainLines({ source: 'textLayer', boxes: [...boxes, watermark] })).toEqual(SAMPLE_LINES);
});
