import {
  closeMonths,
  createAbsenceDay,
  createItem,
  createOvertimeDay,
  createRecords,
} from '../../dev/demo/recordBuilders';
import { TEST_CONTEXT } from '../../test/testContext';
import { tap } from '../fixtures';

const NET_CONTRACT_RECORDS = createRecords({
  profile: { salaryType: 'net', netContractBasis: 'net', holidayPayMode: 'dailyWage', pensionRate: 0.03 },
  days: [createOvertimeDay('2027-03-09', 10, 'holiday'), createAbsenceDay('2027-03-17', 'missing')],
  items: [
    createItem(1, '2027-03', {
      category: 'meal',
      amountType: 'net',
      amount: 1_100_000,
      hasMealExemption: true,
      dayCount: 22,
    }),
  ],
});

const NEGATIVE_NET_RECORDS = createRecords({
  profile: { monthlyAmount: 4_000_000 },
  items: [createItem(1, '2027-03', { kind: 'deduction', category: 'garnishment', amount: 5_000_000 })],
});

async function openResult(page, { t }) {
  await tap(page, new RegExp(`${t('month.calculate')}|${t('month.showResult')}`));
  await page.getByTestId('result-net').waitFor();
}

export const scenes = [
  { name: 'result', options: { demo: 'typical', pro: 'yes' }, prepare: openResult },
  {
    name: 'result-closed',
    options: { records: closeMonths(createRecords(), ['2027-03'], TEST_CONTEXT) },
    prepare: openResult,
  },
  {
    name: 'result-largest-salary',
    options: {
      records: createRecords({ profile: { salaryType: 'net', monthlyAmount: 1_000_000_000 } }),
      pro: 'yes',
    },
    prepare: openResult,
  },
  { name: 'result-notices', options: { records: NEGATIVE_NET_RECORDS }, prepare: openResult },
  {
    name: 'result-future',
    options: { demo: 'salaryOnly' },
    async prepare(page, translator) {
      await tap(page, translator.t('common.nextMonth'));
      await openResult(page, translator);
    },
  },
  {
    name: 'result-formulas',
    options: { records: NET_CONTRACT_RECORDS },
    async prepare(page, translator) {
      await openResult(page, translator);
      const collapsedRows = page
        .getByRole('button', { expanded: false })
        .and(page.locator('[aria-expanded]'));
      for (let rowCount = await collapsedRows.count(); rowCount > 0; rowCount -= 1) {
        await collapsedRows.last().click();
      }
    },
  },
];
