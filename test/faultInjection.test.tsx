import { act, fireEvent, screen } from '@testing-library/react-native';
import { Toast } from 'toastify-react-native';

import { closeMonths, createOvertimeDay, createRecords } from '../dev/demo/recordBuilders';
import { createBackupFile, PASSPHRASE, POPULATED_RECORDS } from './backupFiles';
import { enterText, press, renderApp } from './renderApp';
import { TEST_CONTEXT } from './testContext';
import { failStatement } from './testDatabase';

const ERROR_TEXT = /^Could not (save|delete)|your records are unchanged/;

/** A change to January recalculates the closed March, so that its transaction spans several tables. */
const OPEN_JANUARY_RECORDS = closeMonths(
  createRecords({ days: [createOvertimeDay('2027-01-26', 3)] }),
  ['2027-03'],
  TEST_CONTEXT,
);

/** Reopening January applies the new salary to it, which recalculates the closed March. */
const CLOSED_JANUARY_RECORDS = {
  ...closeMonths(OPEN_JANUARY_RECORDS, ['2027-01'], TEST_CONTEXT),
  salaryChanges: [{ effectiveMonth: '2027-01', salaryType: 'gross', monthlyAmount: 9_000_000 }],
};

async function showJanuary() {
  await press('Previous month');
  await press('Previous month');
}

const SCENARIOS = [
  {
    name: 'close',
    records: OPEN_JANUARY_RECORDS,
    buttonName: 'Finish',
    async prepare() {
      await showJanuary();
      await press('Calculate and Finish');
    },
  },
  {
    name: 'reopen',
    records: CLOSED_JANUARY_RECORDS,
    buttonName: 'Reopen',
    async prepare() {
      await showJanuary();
      await press('View breakdown');
    },
  },
  {
    name: 'range entry',
    records: OPEN_JANUARY_RECORDS,
    buttonName: 'Mark days',
    async prepare() {
      await showJanuary();
      await act(async () =>
        fireEvent(screen.getByRole('button', { name: /^Monday 25 January/ }), 'longPress'),
      );
      await enterText('Last day', '2027-02-03');
    },
  },
  {
    name: 'restore',
    records: CLOSED_JANUARY_RECORDS,
    buttonName: 'Replace all data',
    async prepare(app) {
      app.services.files.queuePickedFile('backup.elegecen', await createBackupFile());
      await press('Settings', 'tab');
      await press(/^Backup/);
      await press(/^Restore a backup/);
      await press('Choose the backup file');
      await enterText('Passphrase', PASSPHRASE);
      await press('Open backup');
    },
  },
  {
    name: 'delete all',
    records: POPULATED_RECORDS,
    buttonName: /^Delete all data/,
    prepare: () => press('Settings', 'tab'),
  },
];

async function openScenario({ records, prepare }) {
  const app = await renderApp({ records, pro: true });
  await prepare(app);
  return app;
}

/** Runs the scenario without a fault. */
async function recordSuccess(scenario) {
  const app = await openScenario(scenario);
  let statementCount = 0;
  app.database.beforeStatement = () => (statementCount += 1);
  await press(scenario.buttonName);
  const success = { statementCount, expectedRecords: await app.readRecords() };
  screen.unmount();
  return success;
}

test.each(SCENARIOS)('$name is all or nothing when any one statement fails', async (scenario) => {
  const { statementCount, expectedRecords } = await recordSuccess(scenario);
  expect(expectedRecords).not.toEqual(scenario.records);
  const app = await openScenario(scenario);

  for (let statementIndex = 0; statementIndex < statementCount; statementIndex += 1) {
    failStatement(app.database, statementIndex);
    await press(scenario.buttonName);

    expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual(scenario.records);
    act(() => Toast.hide());
  }

  await press(scenario.buttonName);
  expect(await app.readRecords()).toEqual(expectedRecords);
});
