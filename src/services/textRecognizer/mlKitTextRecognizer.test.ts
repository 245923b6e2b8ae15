import TextRecognition from '@react-native-ml-kit/text-recognition';

import { createTextPage, rotateBox, SAMPLE_LINES, SAMPLE_PAYSLIP } from '../../../test/payslipPages';
import { readCertainLines } from '../../../test/readCertainLines';
import type { TextBox } from '../../payslip/types';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

const PIXELS_PER_POINT = 4;

function createGeometry(first: TextBox, last: TextBox, angle: number) {
  const [left, right] = [first.x - first.width / 2, last.x + last.width / 2];
  const [top, bottom] = [first.y - first.height / 2, first.y + first.height / 2];
  const cornerPoints = [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ]
    .map(([x, y]) => rotateBox({ ...first, x, y }, angle))
    .map(({ x, y }) => ({ x: Math.round(x * PIXELS_PER_POINT), y: Math.round(y * PIXELS_PER_POINT) }));
  const [xs, ys] = [cornerPoints.map(({ x }) => x), cornerPoints.map(({ y }) => y)];
  const frame = { left: Math.min(...xs), top: Math.min(...ys) };
  return {
    cornerPoints,
    frame: { ...frame, width: Math.max(...xs) - frame.left, height: Math.max(...ys) - frame.top },
  };
}

/** Splits each row at wide gaps and orders the blocks by column, as ML Kit does. */
function createBlocks(angle: number, changeLine = {}, changeElement = {}) {
  const phrases: TextBox[][] = [];
  for (const word of createTextPage(SAMPLE_PAYSLIP).boxes) {
    const last = phrases.at(-1)?.at(-1);
    const isAdjacent = last?.y === word.y && word.x - last.x - (word.width + last.width) / 2 < word.height;
    (isAdjacent ? phrases.at(-1) : phrases[phrases.push([]) - 1]).push(word);
  }
  return phrases
    .sort(([a], [b]) => b.x - a.x)
    .map((words) => {
      const text = words.map((word) => word.text).join(' ');
      const elements = words.map((word) => ({
        text: word.text,
        ...createGeometry(word, word, angle),
        ...changeElement,
      }));
      const line = { text, elements, ...createGeometry(words[0], words.at(-1), angle), ...changeLine };
      return { text, lines: [{ ...line, recognizedLanguages: [] }], recognizedLanguages: [] };
    });
}

async function recognizeBlocks(blocks) {
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ text: '', blocks });
  return mlKitTextRecognizer.recognizeText('file:///cache/page.jpg');
}

const NO_GEOMETRY = { frame: undefined, cornerPoints: undefined };

test.each([
  ['split and reordered blocks', createBlocks(0.05)],
  ['a sideways photo', createBlocks(Math.PI / 2)],
  ['an upside-down photo', createBlocks(Math.PI)],
  [
    'frames without corner points',
    createBlocks(0.04, { cornerPoints: undefined }, { cornerPoints: undefined }),
  ],
  ['the empty corner points of iOS', createBlocks(0.04, { cornerPoints: [] }, { cornerPoints: [] })],
  [
    'sideways word frames in a line with corner points',
    createBlocks(-Math.PI / 2, {}, { cornerPoints: undefined }),
  ],
  ['corner points without frames', createBlocks(-0.05, { frame: undefined }, { frame: undefined })],
  ['lines whose words have no position', createBlocks(0.05, {}, NO_GEOMETRY)],
  ['lines without words', createBlocks(0.05, { elements: [] })],
])('yields boxes that the parser reads from %s', async (_description, blocks) => {
  const boxes = await recognizeBlocks(blocks);

  expect(readCertainLines({ source: 'ocr', boxes })).toEqual(SAMPLE_LINES);
});

test('drops text that has no position at all', async () => {
  expect(await recognizeBlocks(createBlocks(0, NO_GEOMETRY, NO_GEOMETRY))).toEqual([]);
});
