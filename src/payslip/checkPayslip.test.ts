import { DEMO_RECORDS } from '../../dev/demo/demoRecords';
import { createRecords } from '../../dev/demo/recordBuilders';
import { createAlteredMonths } from '../../test/alteredMonths';
import { createRandom, createRandomMonth, LAYOUTS, printPayslip } from '../../test/randomMonths';
import { TEST_CONTEXT } from '../../test/testContext';
import { Ledger } from '../payroll/ledger';
import { toKurus } from '../payroll/money';
import { addItem, changeAttendance, changeCumulativeBase, changeInput } from './causes/recalculate';
import { checkPayslip } from './checkPayslip';
import { findAdoptableSetting } from './setting';

/** 67,500 gross; 12 weekday and 6 rest day hours; 1 sick day; a 4,000 premium; a 5,000 advance. */
const MARCH = new Ledger(DEMO_RECORDS.typical(TEST_CONTEXT), TEST_CONTEXT.tables).findCalculation('2027-03');
const CORRECT_SLIP = printPayslip(MARCH);
const NET_MARCH = changeInput(MARCH, { salary: { salaryType: 'net', monthlyAmount: toKurus(60_000) } });

const changeWeekdayHours = (month, weekday) =>
  changeAttendance(month, { overtimeHours: { weekday, rest: 6, holiday: 0 } });
const listCauses = (check) => check.findings.map(({ cause }) => cause);
const listCauseKinds = (check) => listCauses(check).map(({ kind }) => kind);
const addToLines = (slip, lira) => ({
  ...slip,
  ...Object.fromEntries(Object.entries(lira).map(([key, amount]) => [key, slip[key] + toKurus(amount)])),
});

describe('on random months', () => {
  test('reports the altered input as the only cause in at least 95% of cases', () => {
    const cases = createAlteredMonths(1, 1_800);

    const foundCases = cases.filter(({ app, slip, isExpectedCause }) => {
      const causes = listCauses(checkPayslip(app, slip));
      return causes.length === 1 && isExpectedCause(causes[0]);
    });

    expect(foundCases.length / cases.length).toBeGreaterThanOrEqual(0.95);
  });

  test('lists the altered input as an alternative whenever it reports a plainer cause', () => {
    const missedCases = createAlteredMonths(2, 900).filter(({ app, slip, isExpectedCause }) => {
      const [finding] = checkPayslip(app, slip).findings;
      return ![finding, ...finding.alternatives].some(({ cause }) => isExpectedCause(cause));
    });

    expect(missedCases.map(({ kind }) => kind)).toEqual([]);
  });

  test.each(Object.keys(LAYOUTS))(
    'reports no difference for an unaltered month with rounding noise (%s)',
    (layout) => {
      const random = createRandom(3);

      const checks = Array.from({ length: 500 }, () => {
        const month = createRandomMonth(random);
        const lines = Object.entries(printPayslip(month, LAYOUTS[layout]));
        return checkPayslip(
          month,
          Object.fromEntries(lines.map(([key, amount]) => [key, amount + random.integer(0, 100)])),
        );
      });

      const reportsDifference = (check) =>
        check.verdict.kind !== 'matches' || check.findings.length + check.inconsistencies.length > 0;
      expect(checks.filter(reportsDifference)).toEqual([]);
    },
  );
});

describe('with 4 weekday hours unpaid', () => {
  const check = checkPayslip(MARCH, printPayslip(changeWeekdayHours(MARCH, 8)));

  test('states the shortfall in net pay', () => {
    expect(check.verdict).toEqual({ kind: 'short', amount: toKurus(1_286.83) });
  });

  test('names the hours', () => {
    expect(listCauses(check)).toEqual([
      { kind: 'overtimeHours', type: 'weekday', appHours: 12, slipHours: 8 },
    ]);
  });

  test('treats every line but overtime as a consequence', () => {
    expect(check).toMatchObject({ originKeys: ['overtimeTotal'], unexplainedKeys: [], inconsistencies: [] });
  });

  test('lists the multiplier that gives the same amount', () => {
    expect(check.findings[0].alternatives.map(({ cause }) => cause)).toContainEqual(
      expect.objectContaining({ kind: 'multiplier', slipMultiplier: 1 }),
    );
  });
});

test('finds overtime that the payslip omits altogether', () => {
  const month = changeAttendance(MARCH, { overtimeHours: { weekday: 0, rest: 0, holiday: 0 } });

  const check = checkPayslip(MARCH, printPayslip(month, ['basePay', 'grossTotal', 'net']));

  expect(listCauses(check)).toEqual([{ kind: 'overtimeHours', type: null, appHours: 18, slipHours: 0 }]);
});

test('finds a net salary that was entered as gross', () => {
  const salary = { salaryType: 'net', monthlyAmount: toKurus(67_500) };

  const check = checkPayslip(MARCH, printPayslip(changeInput(MARCH, { salary })));

  expect(listCauses(check)).toMatchObject([{ kind: 'salary', slipSalary: salary }]);
});

test('finds unrecorded meal pay that is partly exempt', () => {
  const month = addItem(MARCH, { category: 'meal', amount: toKurus(11_000), mealDayCount: 22 });

  const check = checkPayslip(MARCH, printPayslip(month));

  expect(check).toMatchObject({
    findings: [{ cause: { kind: 'earning', amount: toKurus(11_000) } }],
    inconsistencies: [],
  });
});

test('finds an earning that the payslip leaves untaxed', () => {
  const items = MARCH.input.items.map((item) => ({ ...item, taxable: false }));

  expect(listCauseKinds(checkPayslip(MARCH, printPayslip(changeInput(MARCH, { items }))))).toEqual([
    'itemTaxation',
  ]);
});

test('finds a payslip without the minimum wage exemption', () => {
  const statutory = { ...MARCH.input.statutory, minWageGross: 0 };

  const check = checkPayslip(MARCH, printPayslip(changeInput(MARCH, { statutory })));

  expect(listCauses(check)).toEqual([{ kind: 'exemption', month: null }]);
});

describe('with several causes', () => {
  test.each([
    ['gross', MARCH],
    ['net', NET_MARCH],
  ])('separates another cumulative base from unpaid hours on a %s contract', (_, app) => {
    const month = changeWeekdayHours(changeCumulativeBase(app, toKurus(260_000)), 8);

    expect(listCauses(checkPayslip(app, printPayslip(month)))).toMatchObject([
      { kind: 'cumulativeBase', slipBase: toKurus(260_000) },
      { kind: 'overtimeHours', slipHours: 8 },
    ]);
  });

  test('finds days cut, unpaid hours and an extra deduction together', () => {
    const wages = changeWeekdayHours(changeAttendance(MARCH, { missingDayCount: 2 }), 8);
    const month = addItem(wages, { kind: 'deduction', amount: toKurus(750) });

    expect(listCauseKinds(checkPayslip(MARCH, printPayslip(month)))).toEqual([
      'daysCut',
      'overtimeHours',
      'deduction',
    ]);
  });
});

describe('against the payslip’s own gross', () => {
  test('reports a wrong income tax once, and net pay as its consequence', () => {
    const check = checkPayslip(MARCH, addToLines(CORRECT_SLIP, { incomeTax: 100, net: -100 }));

    expect(check).toMatchObject({ findings: [], originKeys: ['incomeTax'], unexplainedKeys: [] });
  });

  test('reports a net amount that is not the sum of the lines', () => {
    const { inconsistencies } = checkPayslip(MARCH, addToLines(CORRECT_SLIP, { net: -437.19 }));

    expect(inconsistencies).toMatchObject([{ key: 'net', expectedValue: MARCH.result.net }]);
  });

  test('reports a wrong SGK share beside unpaid hours', () => {
    const slip = addToLines(printPayslip(changeWeekdayHours(MARCH, 8)), { sgkWorker: 300, net: -300 });

    expect(checkPayslip(MARCH, slip).originKeys).toEqual(['overtimeTotal', 'sgkWorker']);
  });
});

test.each([
  [1, undefined],
  [1.25, { kind: 'rules', rules: { otMultWeekday: 1.25 } }],
])('offers a weekday multiplier of %d for adoption only if it can be lawful', (slipMultiplier, expected) => {
  const cause = { kind: 'multiplier', type: 'weekday', slipMultiplier };

  expect(findAdoptableSetting({ cause, originKey: 'overtimeTotal' }, '2027-03')).toEqual(expected);
});

describe('with few lines', () => {
  test('offers no base to adopt when only the tax suggests another one', () => {
    const slip = printPayslip(changeCumulativeBase(MARCH, toKurus(260_000)), [
      'grossTotal',
      'incomeTax',
      'net',
    ]);

    const [finding] = checkPayslip(MARCH, slip).findings;

    expect(finding.cause.kind).toBe('unknownCumulativeBase');
    expect(findAdoptableSetting(finding, '2027-03')).toBeUndefined();
  });

  test('marks a cause as inferred when only net pay shows it', () => {
    const { findings } = checkPayslip(MARCH, printPayslip(changeWeekdayHours(MARCH, 8), ['net']));

    expect(findings).toMatchObject([{ cause: { kind: 'overtimeHours' }, originKey: null }]);
  });

  test('fits no arbitrary value to net pay alone', () => {
    const check = checkPayslip(MARCH, { net: MARCH.result.net - toKurus(1_234.56) });

    expect(check).toMatchObject({ findings: [], unexplainedKeys: ['net'] });
  });
});

test('claims no unpaid overtime when the gross total holds it under another line', () => {
  const check = checkPayslip(MARCH, addToLines(CORRECT_SLIP, { overtimeTotal: -2_700, basePay: 2_700 }));

  expect(check).toMatchObject({ isSplitDifferently: true, findings: [] });
});

test('finds an extra deduction on a payslip that splits its earnings differently', () => {
  const slip = printPayslip(addItem(MARCH, { kind: 'deduction', amount: toKurus(750) }));

  const check = checkPayslip(MARCH, addToLines(slip, { overtimeTotal: -2_700, basePay: 2_700 }));

  expect(check).toMatchObject({
    isSplitDifferently: true,
    findings: [{ cause: { kind: 'deduction', amount: toKurus(750) } }],
    unexplainedKeys: [],
  });
});

test('claims no missing exemption when taxes are entered before it and net pay matches', () => {
  const { grossTotal, taxBeforeExemption, stampDuty, minWageStampExemption, net } = MARCH.result;
  const slip = {
    grossTotal,
    incomeTax: taxBeforeExemption,
    stampDuty: stampDuty + minWageStampExemption,
    net,
  };

  expect(listCauses(checkPayslip(MARCH, slip))).toEqual([]);
});

test('accepts a cumulative base that is printed before the month', () => {
  const check = checkPayslip(MARCH, { ...CORRECT_SLIP, cumulativeBaseEnd: MARCH.opening.cumulativeBase });

  expect(check).toMatchObject({ verdict: { kind: 'matches' }, findings: [] });
});

test('finds a cumulative base that lacks one month when it changes the income tax', () => {
  const may = new Ledger(createRecords(), TEST_CONTEXT.tables).findCalculation('2027-05');
  const slip = printPayslip(changeCumulativeBase(may, may.opening.cumulativeBase - may.result.taxBase));

  expect(listCauseKinds(checkPayslip(may, slip))).toEqual(['cumulativeBase']);
});

test('terminates on arbitrary amounts', () => {
  const random = createRandom(4);

  const checks = Array.from({ length: 300 }, () => {
    const keys = LAYOUTS.complete.filter(() => random.chance(0.6));
    const slip = Object.fromEntries(
      keys.map((key) => [key, random.pick([0, 1, 250_000, 7_654_321, 1_000_000_000])]),
    );
    return checkPayslip(createRandomMonth(random), slip);
  });

  expect(checks.every(({ findings }) => findings.length <= LAYOUTS.complete.length)).toBe(true);
});
