import { screen } from '@testing-library/react-native';

import { createOverride, createRecords, createRecurringItem } from '../../../dev/demo/recordBuilders';
import { openItems } from '../../../test/itemSteps';
import { enterText, press } from '../../../test/renderApp';
import { toKurus } from '../../payroll/money';

const NEW_AMOUNT = { amount: toKurus(5_000) };
const USUAL_RECORDS = createRecords({ recurringItems: [createRecurringItem(1, '2027-01')] });
const OVERRIDDEN_RECORDS = {
  ...USUAL_RECORDS,
  recurringItemOverrides: [createOverride(1, '2027-03', NEW_AMOUNT)],
};

async function openPremium(records) {
  const app = await openItems(records);
  await press(/^Premium/);
  return app;
}

test('changes one month by default', async () => {
  const app = await openPremium(USUAL_RECORDS);

  await enterText('Amount', '5000');
  await press('Save');

  expect(await app.readRecords()).toEqual(OVERRIDDEN_RECORDS);
});

test("changes every month by default in the item's first month", async () => {
  await openPremium(createRecords({ recurringItems: [createRecurringItem(1, '2027-03')] }));

  expect(screen.getByRole('radio', { name: /^From this month/ })).toBeChecked();
});

test('changes the item from the month on', async () => {
  const app = await openPremium(USUAL_RECORDS);

  await press(/^From this month/, 'radio');
  await enterText('Amount', '5000');
  await press('Save');

  expect((await app.readRecords()).recurringItems).toMatchObject([
    { endMonth: '2027-02' },
    { startMonth: '2027-03', ...NEW_AMOUNT },
  ]);
});

test("puts a skipped month back with that month's own amount", async () => {
  const app = await openPremium(OVERRIDDEN_RECORDS);

  await press(/^Skip this month/);
  await press('Skipped this month');
  await press('Include this month');

  expect(await app.readRecords()).toEqual(OVERRIDDEN_RECORDS);
});

test('resets a changed month to the usual values', async () => {
  const app = await openPremium(OVERRIDDEN_RECORDS);

  await press('Reset to the usual values');

  expect(await app.readRecords()).toEqual(USUAL_RECORDS);
});

test.each(['Skip this month', 'Reset to the usual values', 'Stop from this month on'])(
  'reverts "%s" with Undo',
  async (actionName) => {
    const app = await openPremium(OVERRIDDEN_RECORDS);

    await press(new RegExp(`^${actionName}`));
    expect(await app.readRecords()).not.toEqual(OVERRIDDEN_RECORDS);
    await press('Undo');

    expect(await app.readRecords()).toEqual(OVERRIDDEN_RECORDS);
  },
);
