import { z } from 'zod';

import { idSchema, instantSchema, monthKeySchema } from '../records/fieldSchemas';
import { PAYSLIP_LINE_KEYS } from './types';

const comparisonLineSchema = z.object({
  /** `contributionTotal` replaces `sgkWorker` and `unemployment` when the payslip prints them as one amount. */
  key: z.enum([...PAYSLIP_LINE_KEYS, 'contributionTotal']),
  appValue: z.int(),
  /** Null when the line is not on the payslip. */
  slipValue: z.int().nullable(),
  /** `slipValue − appValue`. */
  diff: z.int().nullable(),
});

/**
 * A saved payslip check. It holds amounts only: no image, name, identifier or printed label. The verdict and
 * the cause are derived from `slipValue` and the month's current calculation; `appValue` records the
 * calculation at the time of saving.
 */
export const payslipComparisonSchema = z.object({
  id: idSchema,
  month: monthKeySchema,
  source: z.enum(['photo', 'pdf', 'manual']),
  lines: z.array(comparisonLineSchema),
  createdAt: instantSchema,
});

export type PayslipComparison = z.infer<typeof payslipComparisonSchema>;
export type PayslipSource = PayslipComparison['source'];
export type ComparisonLine = z.infer<typeof comparisonLineSchema>;
export type ComparisonLineKey = ComparisonLine['key'];
