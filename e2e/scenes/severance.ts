import { createItemFields, createRecords } from '../../dev/demo/recordBuilders';
import { fillField, tap } from '../fixtures';

const TRANSPORT_PAY = createItemFields({ category: 'transport', amount: 250_000 });
const HIGH_EARNER = { profile: { salaryType: 'net', monthlyAmount: 9_000_000 } };

/** `entries` maps the translation key of a field's label to the text entered there. */
function createScene(name, recordFields, entries = {}) {
  return {
    name,
    options: { records: createRecords(recordFields), pro: 'yes' },
    async prepare(page, { t }) {
      await tap(page, t('common.tabs.reports'), 'tab');
      await tap(page, t('reports.severance.title'));
      await page.getByTestId('termination-total').waitFor();
      for (const [labelKey, text] of Object.entries(entries)) {
        await fillField(page, t(labelKey), text);
      }
    },
  };
}

export const scenes = [
  createScene('severance', {
    recurringItems: [{ id: 1, startMonth: '2027-01', endMonth: null, ...TRANSPORT_PAY }],
  }),
  createScene('severance-under-one-year', { profile: { employmentStart: '2026-09-01' } }),
  createScene('severance-unknown-ceiling', HIGH_EARNER),
  createScene('severance-entered-ceiling', HIGH_EARNER, { 'severance.ceilingField': '85.000' }),
  createScene('severance-invalid-date', {}, { 'severance.endDate': '2020-12-31' }),
  createScene('severance-missing-tables', {}, { 'severance.endDate': '2028-06-30' }),
  createScene('severance-largest-salary', { profile: { monthlyAmount: 1_000_000_000 } }),
];
