import { createConfirmedPayslip, EMPTY_PAYSLIP, resolveMappedValue } from './review';

const PAYSLIP = { ...EMPTY_PAYSLIP, lines: { overtimeTotal: { amount: 500, isUncertain: false } } };
const createLine = (amount) => ({ label: 'Gece', normalizedLabel: 'gece', amount });

test('sums the parts that are mapped to one line', () => {
  expect(resolveMappedValue(PAYSLIP, 'otherDeductions', [createLine(100), createLine(20)])).toEqual({
    amount: 120,
    isUncertain: false,
  });
});

test('flags a part that is added to a parsed amount', () => {
  expect(resolveMappedValue(PAYSLIP, 'overtimeTotal', [createLine(100)])).toEqual({
    amount: 600,
    isUncertain: true,
  });
});

test('restores the parsed value when no line is mapped', () => {
  expect(resolveMappedValue(PAYSLIP, 'overtimeTotal', [])).toBe(PAYSLIP.lines.overtimeTotal);
});

test('reopens saved contributions as a merged SGK share', () => {
  const payslip = createConfirmedPayslip([
    { key: 'contributionTotal', appValue: 900, slipValue: 960, diff: 60 },
  ]);

  expect(payslip).toMatchObject({ lines: { sgkWorker: { amount: 960 } }, isUnemploymentMerged: true });
});
