import { act, fireEvent, screen } from '@testing-library/react-native';

import { closeMonths, createItem, createOvertimeDay, createRecords } from '../../../dev/demo/recordBuilders';
import { openSettings } from '../../../test/openSettings';
import { enterText, press } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';
import { failWrites } from '../../../test/testDatabase';
import { EMPTY_RECORDS } from '../../records/records';

test.each([
  [/^Elegeçen Pro/, 'Elegeçen Pro'],
  [/^Privacy/, 'Privacy'],
  [/^Terms of use/, 'Terms of use'],
  [/^Disclaimer/, 'Disclaimer'],
  [/^Backup/, 'Backup'],
])('the row %s opens its screen', async (rowName, heading) => {
  await openSettings([rowName], { pro: true });

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

describe('preferences', () => {
  test('the chosen language survives a restart', async () => {
    const app = await openSettings();

    await press('Türkçe', 'radio');
    await app.restart();

    expect(screen.getByRole('heading', { name: 'Mart 2027' })).toBeOnTheScreen();
  });

  test('applies the chosen theme', async () => {
    const app = await openSettings();

    await press('Dark', 'radio');

    expect(app.services.display.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  test('plays no haptics once they are off', async () => {
    const app = await openSettings();

    await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', false));
    app.services.haptics.play.mockClear();
    await press('Dark', 'radio');

    expect(app.services.haptics.play).not.toHaveBeenCalled();
  });

  test('shows an error when a preference cannot be stored', async () => {
    const app = await openSettings();
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await press('Dark', 'radio');

    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  });
});

describe('delete all data', () => {
  const NOTE = 'Night shift at the Gebze plant';
  const records = closeMonths(
    createRecords({
      days: [{ ...createOvertimeDay('2027-02-02', 3), note: NOTE }],
      items: [createItem(1, '2027-02', { label: NOTE })],
    }),
    ['2027-02'],
    TEST_CONTEXT,
  );

  test('deletes every record and returns to onboarding', async () => {
    const app = await openSettings([/^Delete all data/], { records });

    expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual(EMPTY_RECORDS);
  });

  test('leaves no record in the bytes of the database file', async () => {
    const app = await openSettings([], { records });
    const isNoteInFile = () => Buffer.from(app.database.exportFile()).includes(NOTE);
    expect(isNoteInFile()).toBe(true);
    // Exporting reopens the connection, which resets its pragmas.
    await app.restart();
    await press('Settings', 'tab');

    await press(/^Delete all data/);

    expect(isNoteInFile()).toBe(false);
  });

  test('deletes the temporary files', async () => {
    const { services } = await openSettings();
    await services.files.writeTemporaryFile('report.csv', NOTE);

    await press(/^Delete all data/);

    expect(services.files.contentByUri.size).toBe(0);
  });

  test('confirms the deletion with a haptic effect', async () => {
    const { services } = await openSettings([/^Delete all data/]);

    expect(services.haptics.play).toHaveBeenLastCalledWith('success');
  });

  test('keeps the entitlement', async () => {
    await openSettings([/^Delete all data/], { pro: true });

    await press('Restore from backup');

    expect(await screen.findByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
  });

  test('the next profile starts on the current month', async () => {
    await openSettings();
    await press('Month', 'tab');
    await press('Previous month');
    await press('Settings', 'tab');

    await press(/^Delete all data/);
    await press('Get started');
    await enterText('Monthly salary', '50000');
    await enterText('Start date', '2021-03-01');
    await press('Continue');
    await press('Continue');
    await press('Save and start');

    expect(await screen.findByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });

  test('deletes nothing when the confirmation is cancelled', async () => {
    const app = await openSettings([], { records });
    app.services.dialogs.confirm.mockResolvedValue(false);

    await press(/^Delete all data/);

    expect(await app.readRecords()).toEqual(records);
  });

  test('a failed deletion shows an error and keeps the records', async () => {
    const app = await openSettings([], { records });
    failWrites(app.database);

    await press(/^Delete all data/);

    expect(await screen.findByText(/^Could not delete your data/)).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual(records);
  });
});
