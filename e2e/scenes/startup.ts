import { createRecords } from '../../dev/demo/recordBuilders';

/** The schema accepts any JSON in these columns, and the Month screen throws on the missing fields. */
const CORRUPT_CLOSED_MONTH = {
  month: '2027-03',
  closedAt: '2027-03-22T07:00:00.000Z',
  input: {},
  opening: {},
  result: {},
};

/** In the browser, expo-sqlite runs in a Web Worker, so opening the database rejects. */
async function disableWorkers(page) {
  await page.addInitScript('delete window.Worker');
}

export const scenes = [
  {
    name: 'startup-database-failure',
    options: {},
    beforeOpen: disableWorkers,
    prepare: (page, { t }) => page.getByText(t('common.startup.databaseTitle')).waitFor(),
  },
  {
    name: 'startup-crash',
    options: { records: createRecords({ closedMonths: [CORRUPT_CLOSED_MONTH] }) },
    prepare: (page, { t }) => page.getByText(t('common.startup.crashTitle')).waitFor(),
  },
];
