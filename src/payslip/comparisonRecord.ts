import { z } from 'zod';

import { idSchema, instantSchema, monthKeySchema } from '../records/fieldSchemas';
import { PAYSLIP_LINE_KEYS } from './types';

const comparisonLineSchema = z.object({
  key: z.enum(PAYSLIP_LINE_KEYS),
  appValue: z.int(),
  /** Null when the line is not on the payslip. */
  slipValue: z.int().nullable(),
  diff: z.int().nullable(),
});

/** A saved payslip check. It holds amounts only: no image, name or identifier. */
export const payslipComparisonSchema = z.object({
  id: idSchema,
  month: monthKeySchema,
  source: z.enum(['photo', 'pdf', 'manual']),
  lines: z.array(comparisonLineSchema),
  createdAt: instantSchema,
});

export type PayslipComparison = z.infer<typeof payslipComparisonSchema>;
