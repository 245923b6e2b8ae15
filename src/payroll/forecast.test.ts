import { createItem, createItemFields, createOvertimeDay } from '../../dev/demo/recordBuilders';
import { createForecast, createLedger } from '../../test/createForecast';
import { calculateForecast, listForecastMonths } from './forecast';
import { toKurus } from './money';

const NO_OVERTIME = { weekday: 0, rest: 0, holiday: 0 };
const JULY_RAISE = { effectiveMonth: '2027-07', salaryType: 'gross', monthlyAmount: toKurus(80_000) };

test('starts with the month after the current one', () => {
  expect(listForecastMonths(createLedger(), '2027-11-30', 2)).toEqual(['2027-12', '2028-01']);
});

test('starts with the month of hire when that is later', () => {
  const ledger = createLedger({ profile: { employmentStart: '2027-06-10' } });

  expect(listForecastMonths(ledger, '2027-03-22', 1)).toEqual(['2027-06']);
});

test.each([
  ['a gross salary', {}],
  ['a net salary', { salaryType: 'net' }],
  ['the daily wage mode', { holidayPayMode: 'dailyWage' }],
  ['a salary above the SGK ceiling', { monthlyAmount: toKurus(500_000) }],
])('with no history, equals the same months on salary alone for %s', (_, profile) => {
  const ledger = createLedger({ profile });
  const months = listForecastMonths(ledger, '2026-08-15', 12);

  const forecast = calculateForecast(ledger, months);

  expect(forecast.months.map(({ net }) => net)).toEqual(
    months.map((month) => ledger.findCalculation(month).result.net),
  );
});

test('equals a year in which the averages are logged every month', () => {
  const listEntries = (months) => ({
    days: months.map((month) => createOvertimeDay(`${month}-05`, 12)),
    items: months.map((month, index) => createItem(index + 1, month)),
  });
  const closed = ['2027-01', '2027-02'];

  const { months } = createForecast({ ...listEntries(closed), closed, monthCount: 9 });

  const ledger = createLedger(listEntries([...closed, ...months.map(({ month }) => month)]));
  expect(months.map(({ net }) => net)).toEqual(
    months.map(({ month }) => ledger.findCalculation(month).result.net),
  );
});

test('totals the net pay of the months asked for', () => {
  const { months, totalNet } = createForecast({ monthCount: 2 });

  expect(totalNet).toBe(months[0].net + months[1].net);
});

test('applies a scheduled raise from its month', () => {
  const { byMonth } = createForecast({ salaryChanges: [JULY_RAISE] });

  expect([byMonth['2027-06'].gross, byMonth['2027-07'].gross]).toEqual([toKurus(67_500), toKurus(80_000)]);
});

test('applies a recurring item until its end month, without averaging it', () => {
  const recurringItems = [{ id: 1, startMonth: '2027-01', endMonth: '2027-04', ...createItemFields() }];

  const { months } = createForecast({ recurringItems, closed: ['2027-01', '2027-02'] });

  expect([months[0].gross, months[1].gross]).toEqual([toKurus(71_500), toKurus(67_500)]);
});

test('starts from an opening tax base', () => {
  const { months } = createForecast({ openingTaxBases: [{ month: '2027-04', amount: toKurus(600_000) }] });

  // 57,375 taxed at 27% instead of 15%.
  expect(months[0].net).toBe(toKurus(54_060.7 - 6_885));
});

test('resets the cumulative base in January', () => {
  expect(createForecast().byMonth['2028-01'].net).toBe(toKurus(54_060.7));
});

test('labels the months of a year without tables', () => {
  const { byMonth } = createForecast();

  expect([byMonth['2027-12'].substituteTableYear, byMonth['2028-01'].substituteTableYear]).toEqual([
    null,
    2027,
  ]);
});

test('accumulates the base from January when the current year has no tables', () => {
  const ledger = createLedger();

  const { months } = calculateForecast(ledger, listForecastMonths(ledger, '2029-09-15', 1));

  expect(months[0].net).toBe(ledger.findCalculation('2027-10').result.net);
});

test('has no months before the earliest tables', () => {
  expect(calculateForecast(createLedger(), ['2022-05']).months).toEqual([]);
});

describe('a scenario', () => {
  test('raises every salary from its month on', () => {
    const scenario = { raisePercent: 12.5, raiseMonth: '2027-06', overtimeHours: NO_OVERTIME };

    const { months } = createForecast({ salaryChanges: [JULY_RAISE], scenario, monthCount: 4 });

    expect(months.map(({ gross }) => gross)).toEqual([67_500, 67_500, 75_937.5, 90_000].map(toKurus));
  });

  test('replaces the average overtime', () => {
    const scenario = { raisePercent: 0, raiseMonth: '2027-04', overtimeHours: { ...NO_OVERTIME, rest: 2 } };

    const { months } = createForecast({
      days: [createOvertimeDay('2027-01-05', 20)],
      closed: ['2027-01'],
      scenario,
    });

    expect(months[0].gross).toBe(toKurus(68_400));
  });
});
