import { z } from 'zod';

import { payslipComparisonSchema } from '../payslip/comparisonRecord';
import { PAYSLIP_LINE_KEYS } from '../payslip/types';
import { closedMonthSchema } from './closedMonthSchema';
import {
  dayEntrySchema,
  monthItemSchema,
  openingTaxBaseSchema,
  profileSchema,
  recurringItemOverrideSchema,
  recurringItemSchema,
  salaryChangeSchema,
} from './inputSchemas';
import type { Records } from './records';

export const recordsSchema: z.ZodType<Records> = z.object({
  profile: profileSchema.nullable(),
  salaryChanges: z.array(salaryChangeSchema),
  openingTaxBases: z.array(openingTaxBaseSchema),
  days: z.array(dayEntrySchema),
  items: z.array(monthItemSchema),
  recurringItems: z.array(recurringItemSchema),
  recurringItemOverrides: z.array(recurringItemOverrideSchema),
  closedMonths: z.array(closedMonthSchema),
  payslipComparisons: z.array(payslipComparisonSchema),
  labelMappings: z.array(
    z.object({ normalizedLabel: z.string().min(1), lineKey: z.enum(PAYSLIP_LINE_KEYS) }),
  ),
});
