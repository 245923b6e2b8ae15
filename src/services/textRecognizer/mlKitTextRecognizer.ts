import TextRecognition, {
  type Point,
  type TextElement,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';

import type { TextBox } from '../../payslip/types';
import type { TextRecognizer } from './textRecognizer';

function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function measureAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/**
 * Corner points run clockwise from the text's own top left corner, so they give its angle; a frame is
 * axis-aligned. Android omits either when ML Kit has none, and iOS sends an empty array of corner points.
 */
function toTextBox({ text, cornerPoints, frame }: TextElement | TextLine): TextBox | undefined {
  if (cornerPoints?.length === 4) {
    const [topLeft, topRight, bottomRight, bottomLeft] = cornerPoints;
    return {
      text,
      x: (topLeft.x + bottomRight.x) / 2,
      y: (topLeft.y + bottomRight.y) / 2,
      width: measureDistance(topLeft, topRight),
      height: measureDistance(topLeft, bottomLeft),
      angle: measureAngle(topLeft, topRight),
    };
  }
  if (frame && frame.width > 0) {
    const { left, top, width, height } = frame;
    return { text, x: left + width / 2, y: top + height / 2, width, height };
  }
  return undefined;
}

/** Gives a frame the direction of its line. The frame of vertical text has its length as its height. */
function orientFrame(box: TextBox, angle: number): TextBox {
  const isVertical = Math.abs(Math.sin(angle)) > Math.SQRT1_2;
  return isVertical ? { ...box, angle, width: box.height, height: box.width } : { ...box, angle };
}

/** Prefers words to the whole line, because a line can run across the cells of a table. */
function listLineBoxes(line: TextLine): TextBox[] {
  const lineBox = toTextBox(line);
  const wordBoxes = line.elements.flatMap((element) => toTextBox(element) ?? []);
  if (lineBox && wordBoxes.length < Math.max(line.elements.length, 1)) {
    return [lineBox];
  }
  const [firstBox, ...laterBoxes] = wordBoxes;
  const lastBox = laterBoxes.at(-1);
  const angle = lineBox?.angle ?? (firstBox && lastBox && measureAngle(firstBox, lastBox));
  return wordBoxes.map((box) =>
    box.angle === undefined && angle !== undefined ? orientFrame(box, angle) : box,
  );
}

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks.flatMap((block) => block.lines).flatMap(listLineBoxes);
  },
};
