import { findPayslipMonthRange } from './payslipMonths';

test.each([
  [
    'starts in January after an earlier hire',
    '2021-03',
    '2027-09',
    { firstMonth: '2027-01', lastMonth: '2027-09' },
  ],
  [
    'starts in January after a January hire',
    '2027-01',
    '2027-09',
    { firstMonth: '2027-01', lastMonth: '2027-09' },
  ],
  [
    'starts in the month before a hire of this year',
    '2027-06',
    '2027-09',
    { firstMonth: '2027-05', lastMonth: '2027-09' },
  ],
  ['ends in November during December', '2021-03', '2027-12', { firstMonth: '2027-01', lastMonth: '2027-11' }],
  ['is undefined in January', '2021-03', '2027-01', undefined],
  ['is undefined before the employment start', '2027-10', '2027-09', undefined],
])('the payslip month range %s', (_description, hireMonth, currentMonth, expectedRange) => {
  expect(findPayslipMonthRange(hireMonth, currentMonth)).toEqual(expectedRange);
});
