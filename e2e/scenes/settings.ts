import { closeMonths, createRecords } from '../../dev/demo/recordBuilders';
import { toKurus } from '../../src/payroll/money';
import { TEST_CONTEXT } from '../../test/testContext';
import { fillField, tap } from '../fixtures';

const NEW_USER = { demo: 'salaryOnly' };

const RETURNING_USER = {
  records: closeMonths(
    createRecords({
      profile: { monthlyAmount: toKurus(48_000), birthDate: '1988-06-14', pensionRate: 0.03 },
      salaryChanges: [
        { effectiveMonth: '2026-07', salaryType: 'gross', monthlyAmount: toKurus(54_000) },
        { effectiveMonth: '2027-01', salaryType: 'gross', monthlyAmount: toKurus(67_500) },
      ],
      openingTaxBases: [
        { month: '2026-09', amount: toKurus(351_420.5) },
        { month: '2027-02', amount: toKurus(61_200) },
      ],
    }),
    ['2027-01', '2027-02'],
    TEST_CONTEXT,
  ),
};

/** Returns a `prepare` function that opens Settings and taps the controls that `keys` name. */
function createPath(...keys) {
  return async (page, { t }) => {
    await tap(page, t('common.tabs.settings'), 'tab');
    for (const key of keys) {
      await tap(page, t(key));
    }
  };
}

const RULE_NAMES = [
  'weeklyRestDay',
  'weeklyWorkDayCount',
  'pensionRate',
  'isRetired',
  'disabilityDegree',
  'holidayPayMode',
  'sickPayMode',
  'absenceDayBasis',
  'netContractBasis',
  'exemptionBasis',
];

export const scenes = [
  { name: 'settings', options: NEW_USER, prepare: createPath() },
  { name: 'settings-pro', options: { ...RETURNING_USER, pro: 'yes' }, prepare: createPath() },
  { name: 'settings-delete-all', options: NEW_USER, prepare: createPath('settings.deleteAll.title') },
  { name: 'settings-salary-history', options: RETURNING_USER, prepare: createPath('settings.salary.title') },
  {
    name: 'settings-salary-raise',
    options: RETURNING_USER,
    async prepare(page, translator) {
      await createPath('settings.salary.title', 'settings.salary.change')(page, translator);
      await fillField(page, translator.t('profile.monthlyAmount'), '75000');
    },
  },
  {
    name: 'settings-salary-correction',
    options: RETURNING_USER,
    async prepare(page, translator) {
      await createPath('settings.salary.title')(page, translator);
      await tap(page, translator.formatMoney(toKurus(67_500)));
      await fillField(page, translator.t('profile.monthlyAmount'), '68000');
    },
  },
  { name: 'settings-profile', options: RETURNING_USER, prepare: createPath('settings.profile.title') },
  {
    name: 'settings-start-date-confirmation',
    options: RETURNING_USER,
    async prepare(page, translator) {
      await createPath('settings.profile.title')(page, translator);
      await fillField(page, translator.t('profile.employmentStart'), '2027-02-01');
      await tap(page, translator.t('common.save'));
    },
  },
  { name: 'settings-overtime', options: RETURNING_USER, prepare: createPath('settings.overtime.title') },
  { name: 'settings-rules', options: RETURNING_USER, prepare: createPath('workplaceRules.title') },
  ...RULE_NAMES.map((name) => ({
    name: `settings-rule-${name}`,
    options: RETURNING_USER,
    prepare: createPath('workplaceRules.title', `workplaceRules.${name}.title`),
  })),
  {
    name: 'settings-rule-missing-tables',
    options: { ...NEW_USER, now: '2028-01-05T10:00' },
    prepare: createPath('workplaceRules.title', 'workplaceRules.sickPayMode.title'),
  },
  { name: 'settings-tax-bases-empty', options: NEW_USER, prepare: createPath('settings.taxBases.title') },
  { name: 'settings-tax-bases', options: RETURNING_USER, prepare: createPath('settings.taxBases.title') },
  {
    name: 'settings-tax-base-form',
    options: RETURNING_USER,
    prepare: createPath('settings.taxBases.title', 'settings.taxBases.add'),
  },
  {
    name: 'settings-tax-base-december',
    options: { ...NEW_USER, now: '2027-01-12T10:00' },
    prepare: createPath('settings.taxBases.title', 'settings.taxBases.add', 'common.previousMonth'),
  },
];
