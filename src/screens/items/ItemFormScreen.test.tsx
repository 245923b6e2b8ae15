import { screen } from '@testing-library/react-native';

import {
  createAbsenceDay,
  createItem,
  createRecords,
  createRecurringItem,
} from '../../../dev/demo/recordBuilders';
import { openItems, setSwitch } from '../../../test/itemSteps';
import { enterText, press } from '../../../test/renderApp';
import { failWrites } from '../../../test/testDatabase';
import { toKurus } from '../../payroll/money';

const PREMIUM_RECORDS = createRecords({ items: [createItem(1, '2027-03')] });

async function enterExtra(category, amount) {
  await press('Add an extra');
  await press(category, 'radio');
  await enterText('Amount', amount);
}

async function saveItem(app) {
  await press('Save');
  return (await app.readRecords()).items.at(-1);
}

describe('a new item', () => {
  test.each([
    ['Add an extra', 'Transport', { category: 'transport', taxable: true }],
    ['Add an extra', 'Meal pay', { category: 'meal', hasMealExemption: true }],
    ['Add a deduction', 'Union dues', { kind: 'deduction', category: 'unionDues' }],
  ])('needs only a category and an amount: %s, %s', async (buttonName, category, expectedFields) => {
    const app = await openItems();

    await press(buttonName);
    await press(category, 'radio');
    await enterText('Amount', '7.100');

    expect(await saveItem(app)).toEqual(
      createItem(1, '2027-03', { ...expectedFields, amount: toKurus(7_100) }),
    );
  });

  test('keeps its amount when it is switched to a deduction', async () => {
    const app = await openItems(createRecords({ profile: { salaryType: 'net' } }));

    await enterExtra('Bonus', '5000');
    await press('Deduction', 'radio');

    expect(await saveItem(app)).toEqual(
      createItem(1, '2027-03', { kind: 'deduction', category: 'advance', amount: toKurus(5_000) }),
    );
  });

  test('gets the defaults of an extra when it is switched to one', async () => {
    const app = await openItems(createRecords({ profile: { salaryType: 'net' } }));

    await press('Add a deduction');
    await press('Extra', 'radio');
    await enterText('Amount', '5000');

    expect(await saveItem(app)).toMatchObject({
      kind: 'earning',
      category: 'meal',
      amountType: 'net',
      taxable: true,
    });
  });

  test("preselects the type of the month's salary", async () => {
    await openItems(createRecords({ profile: { salaryType: 'net' } }));

    await press('Add an extra');

    expect(screen.getByRole('radio', { name: 'Net' })).toBeChecked();
  });

  test('shows the gross of a net amount', async () => {
    await openItems();

    await enterExtra('Bonus', '4000');
    await press('Net', 'radio');

    expect(screen.getByTestId('item-gross')).toHaveTextContent(/₺5,595\.1\d/);
  });

  test('adds all of a non-taxable amount to net pay', async () => {
    await openItems();

    await enterExtra('Other earning', '1000');
    await setSwitch('Taxable', false);

    expect(screen.getByTestId('item-effect')).toHaveTextContent(/\+₺1,000\.00/);
  });

  test.each([
    ['', 'Fill in this field.'],
    ['10.000.001', 'Must be between ₺0 and ₺10,000,000.'],
  ])('refuses the amount "%s" with a message at the field', async (amount, expectedMessage) => {
    const app = await openItems();

    await enterExtra('Bonus', amount);

    expect(await saveItem(app)).toBeUndefined();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps what was typed after a failed write', async () => {
    const app = await openItems();
    failWrites(app.database);

    await enterExtra('Bonus', '1000');
    await press('Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000');
  });

  test('asks before discarding a typed amount', async () => {
    const app = await openItems();
    app.services.dialogs.confirm.mockResolvedValue(false);

    await enterExtra('Bonus', '1000');
    await press('Back');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000');
  });

  test('is saved in a year without tables', async () => {
    const app = await openItems(createRecords(), { now: '2028-01-05T10:00' });

    await enterExtra('Bonus', '1000');

    expect(await saveItem(app)).toMatchObject({ month: '2028-01' });
  });
});

describe('days worked', () => {
  test('are prefilled from the calendar', async () => {
    await openItems(createRecords({ days: [createAbsenceDay('2027-03-02', 'sick')] }));

    await press('Add an extra');

    expect(screen.getByLabelText('Days worked')).toHaveDisplayValue('23');
  });

  test('multiply a daily rate on the selected work week', async () => {
    await openItems();

    await enterExtra('Transport', '100');
    await press('Daily', 'radio');
    await press('5 days', 'radio');

    expect(screen.getByTestId('item-total')).toHaveTextContent(/20\sdays₺2,000\.00/);
  });

  test('save the selected work week to the profile', async () => {
    const app = await openItems();

    await enterExtra('Meal pay', '7000');
    await press('5 days', 'radio');
    await press('Save');

    expect((await app.readRecords()).profile.weeklyWorkDayCount).toBe(5);
  });

  test('can be entered', async () => {
    const app = await openItems();

    await enterExtra('Meal pay', '7000');
    await enterText('Days worked', '18');

    expect(await saveItem(app)).toMatchObject({ dayCount: 18 });
  });

  test('can follow the calendar again', async () => {
    const app = await openItems();

    await enterExtra('Meal pay', '7000');
    await enterText('Days worked', '18');
    await press('Use the calendar (24 days)');

    expect(await saveItem(app)).toMatchObject({ dayCount: null });
  });

  test('are refused above 31', async () => {
    await openItems();

    await enterExtra('Meal pay', '7000');
    await enterText('Days worked', '32');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Must be between 0 and 31.');
  });

  test('are dropped, even if invalid, with a category that has none', async () => {
    const app = await openItems();

    await enterExtra('Meal pay', '4000');
    await press('Daily', 'radio');
    await enterText('Days worked', '32');
    await press('Premium', 'radio');

    expect(await saveItem(app)).toEqual(createItem(1, '2027-03'));
  });
});

describe('a one-off item', () => {
  test('is listed by its edited label', async () => {
    await openItems(PREMIUM_RECORDS);

    await press(/^Premium/);
    await enterText('Label (optional)', ' Sales target ');
    await press('Save');

    expect(screen.getAllByRole('button', { name: /^Sales target/ })).toHaveLength(1);
  });

  test('can become recurring', async () => {
    const app = await openItems(PREMIUM_RECORDS);

    await press(/^Premium/);
    await setSwitch('Repeat every month', true);
    await press('Save');

    expect(await app.readRecords()).toMatchObject({
      items: [],
      recurringItems: [createRecurringItem(1, '2027-03')],
    });
  });

  test('is restored with Undo', async () => {
    const app = await openItems(PREMIUM_RECORDS);

    await press(/^Premium/);
    await press('Delete');
    expect((await app.readRecords()).items).toEqual([]);
    await press('Undo');

    expect(await app.readRecords()).toEqual(PREMIUM_RECORDS);
  });
});
