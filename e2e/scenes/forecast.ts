import { closeMonths, createItem, createOvertimeDay, createRecords } from '../../dev/demo/recordBuilders';
import { TEST_CONTEXT } from '../../test/testContext';
import { fillField, tap } from '../fixtures';

const RECORDS_WITH_HISTORY = closeMonths(
  createRecords({
    days: [
      createOvertimeDay('2027-01-05', 9),
      createOvertimeDay('2027-02-09', 6),
      createOvertimeDay('2027-02-14', 8, 'rest'),
    ],
    items: [createItem(1, '2027-02')],
    salaryChanges: [{ effectiveMonth: '2027-07', salaryType: 'gross', monthlyAmount: 7_800_000 }],
  }),
  ['2027-01', '2027-02'],
  TEST_CONTEXT,
);

function createScene(name, records, prepare) {
  return {
    name,
    options: { records, pro: 'yes' },
    async prepare(page, translator) {
      await tap(page, translator.t('common.tabs.reports'), 'tab');
      await tap(page, translator.t('reports.forecast.title'));
      await page.getByTestId('forecast-total').waitFor();
      await prepare?.(page, translator);
    },
  };
}

function tryScenario(labelKey, text) {
  return async (page, { t }) => {
    await tap(page, t('forecast.scenario.open'));
    await fillField(page, t(labelKey), text);
  };
}

export const scenes = [
  createScene('forecast', RECORDS_WITH_HISTORY),
  createScene('forecast-no-history', createRecords()),
  createScene('forecast-one-month', RECORDS_WITH_HISTORY, async (page, { t }) => {
    for (let monthCount = 12; monthCount > 1; monthCount -= 1) {
      await tap(page, t('forecast.fewerMonths'));
    }
  }),
  createScene('forecast-scenario', RECORDS_WITH_HISTORY, tryScenario('forecast.scenario.raise', '25')),
  createScene(
    'forecast-scenario-invalid',
    RECORDS_WITH_HISTORY,
    tryScenario('payroll.overtimeTypes.rest', '900'),
  ),
  createScene(
    'forecast-largest-salary',
    createRecords({ profile: { salaryType: 'net', monthlyAmount: 1_000_000_000 } }),
  ),
];
