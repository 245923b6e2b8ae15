import { closeMonths, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { TEST_CONTEXT } from '../../test/testContext';
import { fillField, tap } from '../fixtures';

const CLOSED_RECORDS = closeMonths(
  createRecords({ days: [createOvertimeDay('2027-03-22', 3)] }),
  ['2027-03'],
  TEST_CONTEXT,
);

async function openToday(page, { t }) {
  await tap(page, t('month.logToday'));
}

export const scenes = [
  { name: 'month', options: { demo: 'typical', pro: 'yes' } },
  { name: 'month-no-entries', options: { demo: 'salaryOnly' } },
  { name: 'month-six-weeks', options: { demo: 'oneMonth', now: '2027-05-20T10:00' } },
  { name: 'month-closed', options: { records: CLOSED_RECORDS } },
  {
    name: 'month-future',
    options: { demo: 'typical' },
    prepare: (page, { t }) => tap(page, t('common.nextMonth')),
  },
  {
    name: 'month-before-employment',
    options: { records: createRecords({ profile: { employmentStart: '2027-05-10' } }) },
  },
  { name: 'month-missing-tables', options: { demo: 'salaryOnly', now: '2028-01-05T10:00' } },
  {
    name: 'month-largest-salary',
    options: { records: createRecords({ profile: { salaryType: 'net', monthlyAmount: 1_000_000_000 } }) },
  },
  { name: 'day-entry', options: { demo: 'typical', pro: 'yes' }, prepare: openToday },
  {
    name: 'day-entry-sick',
    options: { demo: 'typical' },
    prepare: (page, { formatDayTitle }) => tap(page, formatDayTitle('2027-03-17')),
  },
  {
    name: 'day-entry-invalid-hours',
    options: { demo: 'typical' },
    async prepare(page, { t, formatDayTitle }) {
      await tap(page, formatDayTitle('2027-03-08'));
      await tap(page, t('dayEntry.hoursField'));
      await fillField(page, t('dayEntry.hoursField'), '25');
    },
  },
  { name: 'day-entry-closed', options: { records: CLOSED_RECORDS }, prepare: openToday },
];
