import type { TextBox } from '../../payslip/types';

/** The height of the centre of digits and capitals above the baseline, in font sizes. */
const CENTRE_ABOVE_BASELINE = 0.35;
/** An image with fewer amounts over it is a scan with a stamp or a footer. */
const MIN_AMOUNT_COUNT_OVER_IMAGE = 3;
const MAX_UNMAPPED_CHARACTER_SHARE = 0.2;

const AMOUNT_PATTERN = /\d(,\d\d|\.\d{3}|\.\d\d)(?![\d./])/g;
/** A font without a Unicode map yields control, private-use or replacement characters. */
const UNMAPPED_CHARACTER_PATTERN = /[\u0000-\u001f\ue000-\uf8ff\ufffd]/g;

export interface TextLayerSummary {
  text: string;
  hasImage: boolean;
  /** True when most text is drawn invisibly, as a scanner's own text recognition does. */
  isInvisible: boolean;
}

/** `matrix` maps the run's text space to the rotated page, with y growing downwards. */
export function createTextBox(text: string, width: number, matrix: number[]): TextBox {
  const [baselineX = 1, baselineY = 0, ascentX = 0, ascentY = -1, originX = 0, originY = 0] = matrix;
  const angle = Math.atan2(baselineY, baselineX);
  return {
    text,
    x: originX + (Math.cos(angle) * width) / 2 + ascentX * CENTRE_ABOVE_BASELINE,
    y: originY + (Math.sin(angle) * width) / 2 + ascentY * CENTRE_ABOVE_BASELINE,
    width,
    height: Math.hypot(ascentX, ascentY),
    angle,
  };
}

/** Returns whether the text can be trusted as exactly what the page shows. */
export function isTextLayerUsable({ text, hasImage, isInvisible }: TextLayerSummary): boolean {
  const amountCount = text.match(AMOUNT_PATTERN)?.length ?? 0;
  const unmappedCount = text.match(UNMAPPED_CHARACTER_PATTERN)?.length ?? 0;
  return (
    !isInvisible &&
    amountCount >= (hasImage ? MIN_AMOUNT_COUNT_OVER_IMAGE : 1) &&
    unmappedCount <= text.length * MAX_UNMAPPED_CHARACTER_SHARE
  );
}
