import { z } from 'zod';

import { toKurus, toLira } from '../../src/payroll/money';
import { PAYSLIP_LINE_KEYS, type ParsedPayslip } from '../../src/payslip/types';

export const payslipCaseSchema = z.object({
  file: z.string(),
  password: z.string().optional(),
  error: z.string().optional(),
  month: z.string().optional(),
  /** In lira. */
  lines: z.partialRecord(z.enum(PAYSLIP_LINE_KEYS), z.number()).default({}),
});

export type PayslipCase = z.infer<typeof payslipCaseSchema>;

export interface FieldScore {
  outcome: 'correct' | 'wrong' | 'missing';
  description: string;
}

function scoreField(name: string, expected: string | number, received?: string | number): FieldScore {
  const description = `${name}: expected ${expected}, received ${received ?? 'no certain value'}`;
  if (received === undefined) {
    return { outcome: 'missing', description };
  }
  return { outcome: received === expected ? 'correct' : 'wrong', description };
}

/** Scores each expected field. An uncertain value counts as missing. */
export function scoreCase({ month, lines }: PayslipCase, payslip: ParsedPayslip | undefined): FieldScore[] {
  const monthScores = month === undefined ? [] : [scoreField('month', month, payslip?.month ?? undefined)];
  const lineScores = PAYSLIP_LINE_KEYS.flatMap((key) => {
    const expectedLira = lines[key];
    const value = payslip?.lines[key];
    const receivedLira = value && !value.isUncertain ? toLira(value.amount) : undefined;
    return expectedLira === undefined ? [] : scoreField(key, toLira(toKurus(expectedLira)), receivedLira);
  });
  return [...monthScores, ...lineScores];
}
