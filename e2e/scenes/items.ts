import {
  closeMonths,
  createItem,
  createOverride,
  createRecords,
  createRecurringItem,
  DAILY_MEAL_PAY,
} from '../../dev/demo/recordBuilders';
import { MAX_AMOUNT, toKurus } from '../../src/payroll/money';
import { TEST_CONTEXT } from '../../test/testContext';
import { fillField, tap } from '../fixtures';

const TRANSPORT_PAY = { category: 'transport', amount: toKurus(2_500) };
const UNION_DUES = { kind: 'deduction', category: 'unionDues', amount: toKurus(750) };

const RECORDS = createRecords({
  items: [
    createItem(1, '2027-03', { category: 'bonus', label: 'Bayram harçlığı', amountType: 'net' }),
    createItem(2, '2027-03', { kind: 'deduction', category: 'advance', amount: toKurus(5_000) }),
  ],
  recurringItems: [
    createRecurringItem(1, '2027-01', DAILY_MEAL_PAY),
    createRecurringItem(2, '2027-01', TRANSPORT_PAY),
    createRecurringItem(3, '2027-01', UNION_DUES),
  ],
  recurringItemOverrides: [
    createOverride(2, '2027-03', { ...TRANSPORT_PAY, amount: toKurus(3_000) }),
    createOverride(3, '2027-03', { ...UNION_DUES, isSkipped: true }),
  ],
});

const LARGEST_GARNISHMENT = createItem(1, '2027-03', {
  kind: 'deduction',
  category: 'garnishment',
  label: 'İstanbul Anadolu 12. İcra Dairesi 2026/12345 sayılı dosya',
  amount: MAX_AMOUNT,
});

const CLOSED_RECORDS = closeMonths(RECORDS, ['2027-03'], TEST_CONTEXT);

/** Creates a scene that opens the list and then taps the buttons named by the translation keys `buttonKeys`. */
function createScene(name, options, buttonKeys = [], finish) {
  async function prepare(page, translator) {
    for (const key of ['month.items', ...buttonKeys]) {
      await tap(page, translator.t(key));
    }
    await finish?.(page, translator);
  }
  return { name, options, prepare };
}

export const scenes = [
  createScene('items', { records: RECORDS }),
  createScene('items-empty', { demo: 'salaryOnly' }),
  createScene('items-closed', { records: CLOSED_RECORDS }),
  createScene('items-garnishment', { records: createRecords({ items: [LARGEST_GARNISHMENT] }) }),
  createScene('items-missing-tables', { records: RECORDS, now: '2028-01-05T10:00' }),
  createScene(
    'items-before-employment',
    { records: { ...CLOSED_RECORDS, profile: { ...RECORDS.profile, employmentStart: '2027-05-10' } } },
    ['dayEntry.reopen'],
    (page, { t }) => page.getByRole('button', { name: t('items.backToMonth') }).waitFor(),
  ),
  createScene(
    'items-undo',
    { records: RECORDS },
    ['payroll.deductionCategories.advance', 'common.delete'],
    (page) => page.getByTestId('toast').waitFor(),
  ),
  createScene('item-form-new', { demo: 'salaryOnly' }, ['items.add.earning']),
  createScene('item-form-new-deduction', { demo: 'salaryOnly' }, ['items.add.deduction']),
  createScene('item-form-net', { demo: 'salaryOnly' }, ['items.add.earning'], async (page, { t }) => {
    await tap(page, t('payroll.earningCategories.bonus'), 'radio');
    await tap(page, t('payroll.amountTypes.net'), 'radio');
    await fillField(page, t('items.amount'), '10.000');
  }),
  createScene('item-form-invalid', { demo: 'salaryOnly' }, ['items.add.earning'], async (page, { t }) => {
    await fillField(page, t('items.dayCount.label'), '32');
    await tap(page, t('common.save'));
  }),
  createScene('item-form-deduction', { records: RECORDS }, ['payroll.deductionCategories.advance']),
  createScene('item-form-recurring', { records: RECORDS }, ['payroll.earningCategories.meal']),
  createScene('item-form-overridden', { records: RECORDS }, ['payroll.earningCategories.transport']),
  createScene('item-form-skipped', { records: RECORDS }, ['payroll.deductionCategories.unionDues']),
];
