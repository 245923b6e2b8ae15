import { calculateMonth } from '../../payroll/calculateMonth';
import type { Kurus } from '../../payroll/money';
import type {
  Attendance,
  ExpandedItem,
  MonthCalculation,
  MonthInput,
  WorkplaceRules,
} from '../../payroll/types';

export const EXTRA_ITEM: ExpandedItem = {
  source: 'oneOff',
  id: 0,
  kind: 'earning',
  category: 'other',
  label: null,
  amount: 0,
  amountType: 'gross',
  taxable: true,
  mealDayCount: null,
};

export function changeInput(
  { input, opening }: MonthCalculation,
  fields: Partial<MonthInput>,
): MonthCalculation {
  const changedInput = { ...input, ...fields };
  return { input: changedInput, opening, result: calculateMonth(changedInput, opening) };
}

export function changeRules(calculation: MonthCalculation, rules: Partial<WorkplaceRules>): MonthCalculation {
  return changeInput(calculation, { rules: { ...calculation.input.rules, ...rules } });
}

export function changeAttendance(
  calculation: MonthCalculation,
  fields: Partial<Attendance>,
): MonthCalculation {
  return changeInput(calculation, { attendance: { ...calculation.input.attendance, ...fields } });
}

export function changeCumulativeBase(calculation: MonthCalculation, cumulativeBase: Kurus): MonthCalculation {
  return changeInput({ ...calculation, opening: { ...calculation.opening, cumulativeBase } }, {});
}

/** Adds a taxable gross earning, which `fields` adjusts. A negative amount reduces the items of its kind. */
export function addItem(calculation: MonthCalculation, fields: Partial<ExpandedItem>): MonthCalculation {
  return changeInput(calculation, { items: [...calculation.input.items, { ...EXTRA_ITEM, ...fields }] });
}

/** Recalculates the month on `grossTotal`, treating its difference from the month's own as taxable wages. */
export function changeGrossTotal(calculation: MonthCalculation, grossTotal: Kurus): MonthCalculation {
  const { input, result } = calculation;
  if (grossTotal === result.grossTotal) {
    return calculation;
  }
  // Net amounts are fixed at their gross values, so that the added item does not move them.
  const grossCalculation = changeInput(calculation, {
    salary: { salaryType: 'gross', monthlyAmount: result.grossSalary },
    items: input.items.map((item, index) => ({
      ...item,
      amountType: 'gross',
      amount: result.itemAmounts[index]!,
    })),
  });
  return addItem(grossCalculation, { amount: grossTotal - grossCalculation.result.grossTotal });
}
