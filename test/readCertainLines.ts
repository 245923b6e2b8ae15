import { toLira } from '../src/payroll/money';
import { parsePayslips } from '../src/payslip/parser/parsePayslips';
import type { LabelMapping, TextPage } from '../src/payslip/types';

/** Returns the values of the page's payslip that are not flagged as uncertain, in lira. */
export function readCertainLines(page: TextPage, labelMappings: LabelMapping[] = []) {
  const [payslip] = parsePayslips([page], labelMappings);
  const certainEntries = Object.entries(payslip?.lines ?? {}).filter(([, value]) => !value.isUncertain);
  return Object.fromEntries(certainEntries.map(([key, value]) => [key, toLira(value.amount)]));
}
