import { createRecords } from '../../dev/demo/recordBuilders';
import { Ledger } from './ledger';
import { MAX_AMOUNT, toKurus } from './money';
import { BUNDLED_TAX_TABLES } from './taxTables';
import { calculateTermination, findEndDateError } from './termination';

const LAST_KNOWN_CEILING = toKurus(73_729.87);

function createLedger(employmentStart, tables = BUNDLED_TAX_TABLES) {
  return new Ledger(createRecords({ profile: { employmentStart, monthlyAmount: toKurus(60_000) } }), tables);
}

function calculateTestTermination({ startDate = '2020-01-01', tables, ...input }) {
  return calculateTermination(createLedger(startDate, tables), {
    endDate: '2026-12-31',
    grossSalary: toKurus(60_000),
    regularExtrasAmount: 0,
    enteredCeiling: null,
    ...input,
  });
}

describe('severance pay', () => {
  test('is one basis after exactly one year', () => {
    const { severance } = calculateTestTermination({
      startDate: '2026-01-01',
      regularExtrasAmount: toKurus(5_000),
    });

    expect(severance.gross).toBe(toKurus(65_000));
  });

  test('bears stamp duty only', () => {
    const { severance } = calculateTestTermination({ startDate: '2026-01-01' });

    expect(severance).toMatchObject({ stampDuty: toKurus(455.4), net: toKurus(59_544.6) });
  });

  test('is zero one day short of a year', () => {
    const { severance } = calculateTestTermination({ startDate: '2026-01-02' });

    expect(severance).toMatchObject({ isEligible: false, eligibilityDate: '2027-01-01', net: 0 });
  });

  test('is zero after 365 days of a leap year', () => {
    expect(calculateTestTermination({ startDate: '2024-01-01', endDate: '2024-12-30' }).severance.gross).toBe(
      0,
    );
  });

  test('divides a leap year by 365 too', () => {
    const input = { startDate: '2024-01-01', endDate: '2024-12-31', grossSalary: toKurus(36_500) };

    expect(calculateTestTermination(input).severance.gross).toBe(toKurus(36_600));
  });
});

describe('the ceiling', () => {
  const HIGH_SALARY = { grossSalary: toKurus(100_000) };

  test.each([
    ['2026-06-30', 64_948.77],
    ['2026-07-01', 73_729.87],
    ['2026-12-31', 73_729.87],
  ])('on %s is the published %d', (endDate, ceiling) => {
    const { severance } = calculateTestTermination({ ...HIGH_SALARY, endDate });

    expect(severance).toMatchObject({ amountPerYear: toKurus(ceiling), isCapped: true, isMinimum: false });
  });

  test.each([
    ['a half year marked unknown', '2027-01-01'],
    ['a half year with no entry', '2027-07-01'],
    ['a year without tables', '2030-03-15'],
  ])('is the last known one, as a minimum, in %s', (_, endDate) => {
    const { severance } = calculateTestTermination({ ...HIGH_SALARY, endDate });

    expect(severance).toMatchObject({ amountPerYear: LAST_KNOWN_CEILING, isMinimum: true });
  });

  test('of January is only a minimum from July', () => {
    const severanceCeiling = [{ from: '2027-01-01', amount: toKurus(80_000), status: 'confirmed' }];
    const tables = { ...BUNDLED_TAX_TABLES, 2027: { ...BUNDLED_TAX_TABLES[2027], severanceCeiling } };

    expect(
      calculateTestTermination({ ...HIGH_SALARY, tables, endDate: '2027-06-30' }).severance.isMinimum,
    ).toBe(false);
    expect(
      calculateTestTermination({ ...HIGH_SALARY, tables, endDate: '2027-07-01' }).severance.isMinimum,
    ).toBe(true);
  });

  test('is not needed for a basis equal to the last known one', () => {
    const { severance } = calculateTestTermination({
      grossSalary: LAST_KNOWN_CEILING,
      endDate: '2027-03-22',
    });

    expect(severance).toMatchObject({ needsCeiling: false, isMinimum: false });
  });

  test('is needed for a basis one kuruş above the last known one', () => {
    const input = { grossSalary: LAST_KNOWN_CEILING, regularExtrasAmount: 1, endDate: '2027-03-22' };

    expect(calculateTestTermination(input).severance.needsCeiling).toBe(true);
  });

  test('is not needed under one year of service', () => {
    const { severance } = calculateTestTermination({
      ...HIGH_SALARY,
      startDate: '2027-01-01',
      endDate: '2027-03-22',
    });

    expect(severance.needsCeiling).toBe(false);
  });

  test('can be entered when it is unknown', () => {
    const { severance } = calculateTestTermination({
      ...HIGH_SALARY,
      endDate: '2027-03-22',
      enteredCeiling: toKurus(80_000),
    });

    expect(severance).toMatchObject({ amountPerYear: toKurus(80_000), isMinimum: false });
  });

  test('cannot be overridden when it is published', () => {
    const { severance } = calculateTestTermination({ ...HIGH_SALARY, enteredCeiling: toKurus(80_000) });

    expect(severance.ceiling).toEqual({ amount: LAST_KNOWN_CEILING, source: 'published' });
  });
});

describe('notice pay', () => {
  test.each([
    ['the first day', '2026-03-01', '2026-03-01', 2],
    ['one day short of 6 months', '2026-03-01', '2026-08-30', 2],
    ['exactly 6 months', '2026-03-01', '2026-08-31', 4],
    ['6 months clamped to February', '2025-08-31', '2026-02-27', 4],
    ['one day short of 18 months', '2025-03-01', '2026-08-30', 4],
    ['exactly 18 months', '2025-03-01', '2026-08-31', 6],
    ['exactly 3 years', '2023-09-01', '2026-08-31', 6],
    ['3 years and one day', '2023-09-01', '2026-09-01', 8],
    ['exactly 3 years from a leap day', '2024-02-29', '2027-02-27', 6],
    ['3 years and one day from a leap day', '2024-02-29', '2027-02-28', 8],
  ])('counts the weeks on %s', (_, startDate, endDate, weekCount) => {
    expect(calculateTestTermination({ startDate, endDate }).notice.weekCount).toBe(weekCount);
  });

  test('has no ceiling', () => {
    expect(calculateTestTermination({ grossSalary: MAX_AMOUNT }).notice.gross).toBe(toKurus(18_666_666.67));
  });

  test('is taxed on top of the cumulative base, with no exemption', () => {
    const { notice } = calculateTestTermination({ endDate: '2027-03-22' });

    // 112,000 on top of 153,000: 87,000 at 15% and 25,000 at 20%.
    expect(notice).toMatchObject({ taxRatePercents: [15, 20], incomeTax: toKurus(18_050) });
  });

  test('bears income tax and stamp duty only', () => {
    expect(calculateTestTermination({ endDate: '2027-03-22' }).notice.net).toBe(
      toKurus(112_000 - 18_050 - 850.08),
    );
  });

  test('uses the latest tables in a year without tables', () => {
    const termination = calculateTestTermination({ endDate: '2029-03-22' });

    expect(termination).toMatchObject({ substituteTableYear: 2027, notice: { incomeTax: toKurus(18_050) } });
  });
});

test.each([
  ['2026-05-04', '2026-05-03', 'beforeEmployment'],
  ['2026-05-04', '2026-05-04', undefined],
  ['2020-01-01', '2023-12-31', 'beforeTables'],
  ['2020-01-01', '2024-01-01', undefined],
])('with a start on %s, an end on %s gives the error %s', (startDate, endDate, error) => {
  expect(findEndDateError(createLedger(startDate), endDate)).toBe(error);
});

test('throws for an end date before the start date', () => {
  expect(() => calculateTestTermination({ startDate: '2026-05-04', endDate: '2026-05-03' })).toThrow(
    RangeError,
  );
});
