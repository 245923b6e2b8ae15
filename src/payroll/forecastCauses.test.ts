import { createAbsenceDay, createItem, createItemFields } from '../../dev/demo/recordBuilders';
import { createForecast } from '../../test/createForecast';
import { toKurus } from './money';

test.each([
  ['no cause while nothing changes', '2027-04', []],
  ['the month that enters a higher bracket', '2027-05', [{ type: 'higherBracket', ratePercent: 20 }]],
  ['the first full month in that bracket', '2027-06', [{ type: 'fullMonthInBracket', ratePercent: 20 }]],
  ['a higher exemption', '2027-07', [{ type: 'exemption', difference: toKurus(782.38) }]],
  [
    'the reset in January',
    '2028-01',
    [
      { type: 'newYear', ratePercent: 15 },
      { type: 'exemption', difference: toKurus(-1_826.05) },
    ],
  ],
])('names %s', (_, month, causes) => {
  expect(createForecast().byMonth[month].causes).toEqual(causes);
});

test('names a higher bracket that January already reaches', () => {
  const { byMonth } = createForecast({ profile: { monthlyAmount: toKurus(300_000) } });

  expect(byMonth['2028-01'].causes).toContainEqual({ type: 'higherBracket', ratePercent: 20 });
});

test('names a raise in the first month', () => {
  const salary = { salaryType: 'gross', monthlyAmount: toKurus(70_000) };

  const { months } = createForecast({ salaryChanges: [{ effectiveMonth: '2027-04', ...salary }] });

  expect(months[0].causes).toEqual([{ type: 'salary', salary }]);
});

test('names the end of a recurring deduction', () => {
  const advance = createItemFields({ kind: 'deduction', category: 'advance' });

  const { byMonth } = createForecast({
    recurringItems: [{ id: 1, startMonth: '2027-01', endMonth: '2027-10', ...advance }],
  });

  expect(byMonth['2027-11'].causes).toEqual([{ type: 'deductions', difference: toKurus(-4_000) }]);
});

test('names an unpaid day logged ahead', () => {
  const { byMonth } = createForecast({ days: [createAbsenceDay('2027-11-02', 'missing')] });

  expect(byMonth['2027-11'].causes).toEqual([{ type: 'attendance' }]);
});

test('names the SGK carry-over of a large bonus', () => {
  const { byMonth } = createForecast({ items: [createItem(1, '2027-04', { amount: toKurus(500_000) })] });

  expect(byMonth['2027-06'].causes).toContainEqual({ type: 'sgkCarryOver' });
});

test.each([43_000, 55_000, 67_500, 120_000, 282_353, 500_000])(
  'explains every change of net pay at a gross salary of %d',
  (salary) => {
    const { months } = createForecast({ profile: { monthlyAmount: toKurus(salary) } });

    expect(months.filter(({ netChange, causes }) => netChange !== 0 && causes.length === 0)).toEqual([]);
  },
);
