import { closeMonths, createItem, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { listDatesInMonth } from '../../src/payroll/dates';
import { toKurus } from '../../src/payroll/money';
import { TEST_CONTEXT } from '../../test/testContext';
import { tap } from '../fixtures';

const MIXED_RECORDS = closeMonths(
  createRecords({
    days: listDatesInMonth('2027-07').map((date) => createOvertimeDay(date, 9)),
    items: [
      createItem(1, '2027-05', { kind: 'deduction', category: 'advance', amount: toKurus(70_000) }),
      createItem(2, '2027-09'),
    ],
  }),
  ['2027-01', '2027-02', '2027-03'],
  TEST_CONTEXT,
);

function openReports(page, { t }) {
  return tap(page, t('common.tabs.reports'), 'tab');
}

function openAdjacentYear(labelKey) {
  return async (page, translator) => {
    await openReports(page, translator);
    await tap(page, translator.t(labelKey));
  };
}

async function openExport(page, translator) {
  await openReports(page, translator);
  await tap(page, translator.t('reports.export'));
}

export const scenes = [
  { name: 'reports', options: { demo: 'typical', pro: 'yes' }, prepare: openReports },
  {
    name: 'reports-mixed-months',
    options: { records: MIXED_RECORDS, now: '2027-09-20T10:00' },
    prepare: openReports,
  },
  {
    name: 'reports-largest-salary',
    options: {
      records: createRecords({ profile: { salaryType: 'net', monthlyAmount: 1_000_000_000 } }),
      now: '2027-12-20T10:00',
    },
    prepare: openReports,
  },
  { name: 'reports-future', options: { demo: 'typical' }, prepare: openAdjacentYear('reports.nextYear') },
  {
    name: 'reports-before-employment',
    options: { records: createRecords({ profile: { employmentStart: '2027-02-10' } }) },
    prepare: openAdjacentYear('reports.previousYear'),
  },
  {
    name: 'reports-missing-tables',
    options: {
      records: createRecords({ days: [createOvertimeDay('2028-01-04', 3)] }),
      now: '2028-01-05T10:00',
    },
    prepare: openReports,
  },
  {
    name: 'reports-before-tables',
    options: { demo: 'salaryOnly', now: '2024-03-22T10:00' },
    prepare: openAdjacentYear('reports.previousYear'),
  },
  { name: 'export', options: { demo: 'typical' }, prepare: openExport },
  {
    name: 'export-failed',
    options: { demo: 'typical' },
    async prepare(page, translator) {
      await openExport(page, translator);
      await page.evaluate(() => {
        URL.createObjectURL = () => {
          throw new Error('No space left on device');
        };
      });
      await tap(page, translator.t('export.formats.pdf.title'));
      await page.getByText(translator.t('export.failed')).waitFor();
    },
  },
];
