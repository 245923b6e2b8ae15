import { createItem, createItemFields, createOvertimeDay } from '../../dev/demo/recordBuilders';
import { createForecast, createLedger } from '../../test/createForecast';
import { toKurus } from './money';
import { getWorkPattern } from './workPattern';

const TWO_MONTHS = ['2027-01', '2027-02'];

/** The default salary pays 300 an hour and 2,250 a day. */
const SALARY = toKurus(67_500);

describe('the averages', () => {
  test('cover the six latest closed months, whatever the order of closing', () => {
    const closed = ['2027-02', '2026-05', '2026-12', '2026-07', '2026-08', '2027-01', '2026-10'];

    const { months } = getWorkPattern(createLedger({ closed }));

    expect(months).toEqual(['2026-07', '2026-08', '2026-10', '2026-12', '2027-01', '2027-02']);
  });

  test('leave out closed months before the employment start', () => {
    const ledger = createLedger({ closed: TWO_MONTHS });

    expect(getWorkPattern({ records: ledger.records, hireMonth: '2027-02' }).months).toEqual(['2027-02']);
  });

  test('hold the hours of each overtime type in closed months', () => {
    const days = [
      createOvertimeDay('2027-01-05', 7),
      createOvertimeDay('2027-02-07', 4, 'rest'),
      createOvertimeDay('2027-03-02', 9),
    ];

    const { overtimeHours } = getWorkPattern(createLedger({ days, closed: TWO_MONTHS }));

    expect(overtimeHours).toEqual({ weekday: 3.5, rest: 2, holiday: 0 });
  });

  test('hold one-off taxable earnings only', () => {
    const items = [
      createItem(1, '2027-01', { amount: toKurus(5_000) }),
      createItem(2, '2027-01', { category: 'other', taxable: false }),
      createItem(3, '2027-02', { kind: 'deduction', category: 'advance' }),
    ];
    const recurringItems = [{ id: 1, startMonth: '2027-01', endMonth: null, ...createItemFields() }];

    const { extras } = getWorkPattern(createLedger({ items, recurringItems, closed: TWO_MONTHS }));

    expect(extras).toMatchObject([{ category: 'premium', amount: toKurus(2_500) }]);
  });

  test('keep the exemption days of meal pay', () => {
    const items = [createItem(1, '2027-01', { category: 'meal', hasMealExemption: true, dayCount: 22 })];

    expect(getWorkPattern(createLedger({ items, closed: TWO_MONTHS })).extras[0].mealDayCount).toBe(11);
  });
});

test('an average promised as net raises net pay by that amount in every bracket', () => {
  const items = [createItem(1, '2027-01', { amount: toKurus(6_000), amountType: 'net' })];
  const profile = { salaryType: 'net', monthlyAmount: toKurus(60_000) };

  const { months } = createForecast({ profile, items, closed: TWO_MONTHS });

  expect(months.map(({ net }) => net)).toEqual(Array(12).fill(toKurus(63_000)));
});

describe('in the daily wage mode', () => {
  const profile = { holidayPayMode: 'dailyWage' };

  test('one short holiday shift in two months pays half a daily wage', () => {
    const days = [createOvertimeDay('2027-01-01', 3, 'holiday')];

    const { months } = createForecast({ profile, days, closed: TWO_MONTHS });

    expect(months[0].gross).toBe(SALARY + toKurus(1_125));
  });

  test('hours beyond a normal day are averaged at the weekday multiplier', () => {
    const days = [createOvertimeDay('2027-01-01', 9.5, 'holiday')];

    const { months } = createForecast({ profile, days, closed: TWO_MONTHS });

    expect(months[0].gross).toBe(SALARY + toKurus((2_250 + 2 * 450) / 2));
  });

  test('tried holiday hours count as full days when none was worked before', () => {
    const scenario = {
      raisePercent: 0,
      raiseMonth: '2027-04',
      overtimeHours: { weekday: 0, rest: 0, holiday: 15 },
    };

    expect(createForecast({ profile, scenario }).months[0].gross).toBe(SALARY + toKurus(4_500));
  });

  test('a holiday logged ahead pays its full daily wage', () => {
    const days = [
      createOvertimeDay('2027-01-01', 8, 'holiday'),
      createOvertimeDay('2027-04-23', 2, 'holiday'),
    ];

    const { months } = createForecast({ profile, days, closed: TWO_MONTHS });

    expect(months[0].gross).toBe(SALARY + toKurus(2_250));
  });
});

describe('an entry logged ahead', () => {
  test.each([
    ['counts toward the average overtime', 2, 5],
    ['applies in full above the average overtime', 8, 8],
  ])('%s', (_, loggedHours, expectedHours) => {
    const days = [createOvertimeDay('2027-01-05', 10), createOvertimeDay('2027-04-06', loggedHours)];

    const { months } = createForecast({ days, closed: TWO_MONTHS });

    expect(months[0].gross).toBe(SALARY + toKurus(expectedHours * 450));
  });

  test.each([
    ['replaces the average of its category', 'premium', 1_000],
    ['adds to the average of another category', 'bonus', 3_000],
  ])('%s', (_, category, expectedExtras) => {
    const items = [createItem(1, '2027-01'), createItem(2, '2027-04', { category, amount: toKurus(1_000) })];

    const { months } = createForecast({ items, closed: TWO_MONTHS });

    expect(months[0].gross).toBe(SALARY + toKurus(expectedExtras));
  });
});
