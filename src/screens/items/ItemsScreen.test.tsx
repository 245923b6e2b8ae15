import { screen } from '@testing-library/react-native';

import {
  closeMonths,
  createItem,
  createOverride,
  createRecords,
  createRecurringItem,
} from '../../../dev/demo/recordBuilders';
import { openItems } from '../../../test/itemSteps';
import { press } from '../../../test/renderApp';
import { TEST_CONTEXT } from '../../../test/testContext';
import { toKurus } from '../../payroll/money';

test('names the month in its empty state', async () => {
  await openItems();

  expect(screen.getByText('Nothing for March 2027')).toBeOnTheScreen();
});

test('leaves a skipped item out of the total', async () => {
  await openItems(
    createRecords({
      items: [createItem(1, '2027-03'), createItem(2, '2027-03')],
      recurringItems: [createRecurringItem(1, '2027-01')],
      recurringItemOverrides: [createOverride(1, '2027-03', { isSkipped: true })],
    }),
  );

  expect(screen.getByTestId('items-total-earning')).toHaveTextContent('Total+₺8,000.00');
});

test('shows no total for a single item', async () => {
  await openItems(createRecords({ items: [createItem(1, '2027-03')] }));

  expect(screen.queryByTestId('items-total-earning')).toBeNull();
});

test('shows the gross of a net earning in its row', async () => {
  await openItems(createRecords({ items: [createItem(1, '2027-03', { amountType: 'net' })] }));

  expect(screen.getByText(/^Net ₺5,595\.1\d gross$/)).toBeOnTheScreen();
});

test.each([
  [10_000, 0],
  [20_000, 1],
])('shows the garnishment notice for ₺%i %i times', async (lira, expectedCount) => {
  const garnishment = createItem(1, '2027-03', {
    kind: 'deduction',
    category: 'garnishment',
    amount: toKurus(lira),
  });

  await openItems(createRecords({ items: [garnishment] }));

  expect(screen.queryAllByText(/quarter/)).toHaveLength(expectedCount);
});

test('edits a closed month only after it is reopened', async () => {
  await openItems(
    closeMonths(createRecords({ items: [createItem(1, '2027-03')] }), ['2027-03'], TEST_CONTEXT),
  );
  expect(screen.queryByRole('button', { name: /^(Premium|Add an extra)/ })).toBeNull();

  await press('Reopen month');

  expect(screen.getByRole('button', { name: /^Premium/ })).toBeEnabled();
});

test('lists what a closed month stored, not an item that was added to earlier months since', async () => {
  const closedRecords = closeMonths(createRecords(), ['2027-03'], TEST_CONTEXT);

  await openItems({ ...closedRecords, recurringItems: [createRecurringItem(1, '2027-01')] });

  expect(screen.getByText('This month was closed with no extras or deductions.')).toBeOnTheScreen();
});

test('offers no form in a reopened month before the employment start', async () => {
  const { closedMonths } = closeMonths(createRecords(), ['2027-03'], TEST_CONTEXT);
  await openItems(createRecords({ closedMonths, profile: { employmentStart: '2027-05-01' } }));

  await press('Reopen month');

  expect(screen.getByText('March 2027 is before your start date.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add an extra' })).toBeNull();
});
