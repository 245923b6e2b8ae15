import { enterDateRange } from '../dateRangeSteps';
import { fillField, tap } from '../fixtures';

function createScene(name, [firstDate, lastDate], finish) {
  async function prepare(page, translator) {
    await enterDateRange(page, translator, firstDate, lastDate);
    await finish?.(page, translator);
  }
  return { name, options: { demo: 'typical' }, prepare };
}

export const scenes = [
  createScene('date-range', ['2027-03-03', '2027-03-16']),
  createScene('date-range-confirmation', ['2027-03-03', '2027-03-16'], (page, { t }) =>
    tap(page, t('dateRange.save')),
  ),
  createScene('date-range-sick', ['2027-03-29', '2027-04-04'], (page, { t }) =>
    tap(page, t('payroll.dayStatuses.sick'), 'radio'),
  ),
  createScene('date-range-days-off', ['2027-03-09', '2027-03-11']),
  createScene('date-range-too-long', ['2027-03-29', '2028-04-04']),
  createScene('date-range-closed', ['2027-03-01', '2027-03-03'], (page, { t }) =>
    fillField(page, t('dateRange.firstDate'), '2027-02-25'),
  ),
];
