import type { TextBox } from '../../payslip/types';

export interface TextRecognizer {
  /** Recognizes the text of an upright local image, on the device. The boxes are in pixels, in any order. */
  recognizeText(imageUri: string): Promise<TextBox[]>;
}
