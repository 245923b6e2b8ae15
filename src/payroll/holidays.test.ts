import { findNextHoliday, listHolidayPeriods } from './holidays';
import { BUNDLED_TAX_TABLES } from './taxTables';

test('joins the days of a feast and keeps its half-day eve apart', () => {
  expect(listHolidayPeriods(BUNDLED_TAX_TABLES, 2027).slice(1, 3)).toMatchObject([
    { date: '2027-03-08', dayCount: 1, half: true },
    { date: '2027-03-09', lastDate: '2027-03-11', dayCount: 3, half: false },
  ]);
});

test('counts a day that two holidays share in both', () => {
  expect(listHolidayPeriods(BUNDLED_TAX_TABLES, 2027).slice(6, 8)).toMatchObject([
    { name: 'Kurban Bayramı', date: '2027-05-16', dayCount: 4 },
    { name: 'Atatürk’ü Anma, Gençlik ve Spor Bayramı', date: '2027-05-19', dayCount: 1 },
  ]);
});

test.each([
  ['later in the year', '2027-03-22', '2027-04-23', 32],
  ['in progress', '2027-03-11', '2027-03-09', 0],
  ['in the following year', '2026-12-31', '2027-01-01', 1],
])('finds the next holiday %s', (_, today, date, daysUntilStart) => {
  expect(findNextHoliday(BUNDLED_TAX_TABLES, today)).toMatchObject({ period: { date }, daysUntilStart });
});

test('finds no holiday after the last one in the tables', () => {
  expect(findNextHoliday({ 2026: BUNDLED_TAX_TABLES[2026] }, '2026-10-30')).toBeUndefined();
});
