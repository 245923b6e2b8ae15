import type { Kurus } from '../../../payroll/money';
import type { Classification } from '../labels/classifyLabel';

/** One printed amount with the label that describes it. */
export interface Entry extends Classification {
  amount: Kurus;
  /** Empty when no label was found. */
  label: string;
  /** The left edge of the label, and the level of the amount, on the straightened page. */
  x: number;
  y: number;
  textHeight: number;
  isOcr: boolean;
  /** True when the user's remembered mapping gave the concept. */
  isMapped?: boolean;
}
