import type { MonthKey } from '../payroll/dates';
import type { Kurus } from '../payroll/money';

/** The payslip lines that the parser reads, in display order. */
export const PAYSLIP_LINE_KEYS = [
  'basePay',
  'absenceCut',
  'overtimeTotal',
  'grossTotal',
  'sgkBase',
  'sgkWorker',
  'unemployment',
  'taxBase',
  'cumulativeBaseEnd',
  'taxBeforeExemption',
  'minWageTaxExemption',
  'incomeTax',
  'stampDuty',
  'otherDeductions',
  'net',
] as const;

export type PayslipLineKey = (typeof PAYSLIP_LINE_KEYS)[number];

/** A run of text on a page. The origin is the page's top left corner, and y grows downwards. */
export interface TextBox {
  text: string;
  /** The centre of the box. */
  x: number;
  y: number;
  /** The extent along and across the baseline. */
  width: number;
  height: number;
  /** The clockwise rotation of the baseline in radians, when the source reports it. */
  angle?: number;
}

export interface TextPage {
  source: 'textLayer' | 'ocr';
  boxes: TextBox[];
}

export interface ParsedValue {
  amount: Kurus;
  /** True when the user must confirm the value before it is compared. */
  isUncertain: boolean;
}

/** A labelled amount that matched no known line. It never holds an identifier. */
export interface UnmatchedLine {
  /** The label as printed, for display. */
  label: string;
  /** The key under which a manual mapping of this label is remembered. */
  normalizedLabel: string;
  amount: Kurus;
}

export interface LabelMapping {
  normalizedLabel: string;
  lineKey: PayslipLineKey;
}

export interface ParsedPayslip {
  /** The zero-based indexes of the pages that hold this payslip. */
  pageIndexes: number[];
  month: MonthKey | null;
  /** A key is absent when the line is not on the payslip. */
  lines: Partial<Record<PayslipLineKey, ParsedValue>>;
  unmatchedLines: UnmatchedLine[];
  /** True when `sgkWorker` includes the unemployment share. */
  isUnemploymentMerged: boolean;
}
