import { createAbsenceDay, createRecords } from '../../dev/demo/recordBuilders';
import { listDatesInRange } from '../../src/payroll/dates';
import { tap } from '../fixtures';

function createLeaveDays(firstDate, lastDate) {
  return listDatesInRange(firstDate, lastDate).map((date) => createAbsenceDay(date, 'leave'));
}

function openTopic(topic, { showsPreviousYear = false } = {}) {
  return async (page, { t }) => {
    await tap(page, t('common.tabs.reference'), 'tab');
    await tap(page, t(`reference.topics.${topic}`), 'radio');
    if (showsPreviousYear) {
      await tap(page, t('reports.previousYear'));
    }
  };
}

const NEW_HIRE_RECORDS = createRecords({ profile: { employmentStart: '2027-02-10' } });

export const scenes = [
  {
    name: 'reference-leave',
    options: {
      records: createRecords({
        profile: { carriedOverLeaveDayCount: 4 },
        days: createLeaveDays('2027-03-22', '2027-03-26'),
      }),
    },
    prepare: openTopic('leave'),
  },
  { name: 'reference-leave-first-year', options: { records: NEW_HIRE_RECORDS }, prepare: openTopic('leave') },
  {
    name: 'reference-leave-overdrawn',
    options: { records: createRecords({ days: createLeaveDays('2027-03-01', '2027-03-22') }) },
    prepare: openTopic('leave'),
  },
  {
    name: 'reference-before-employment',
    options: { records: NEW_HIRE_RECORDS },
    prepare: openTopic('leave', { showsPreviousYear: true }),
  },
  { name: 'reference-tax', options: { demo: 'typical' }, prepare: openTopic('tax') },
  { name: 'reference-wages', options: { demo: 'typical' }, prepare: openTopic('wages') },
  {
    name: 'reference-wages-two-periods',
    options: { demo: 'typical' },
    prepare: openTopic('wages', { showsPreviousYear: true }),
  },
  { name: 'reference-holidays', options: { demo: 'typical' }, prepare: openTopic('holidays') },
  {
    name: 'reference-missing-tables',
    options: { demo: 'salaryOnly', now: '2028-01-05T10:00' },
    prepare: openTopic('tax'),
  },
];
