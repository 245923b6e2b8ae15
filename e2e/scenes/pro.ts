import { openApp, tap } from '../fixtures';

const demo = 'salaryOnly';

async function openSettingsRow(page, { t }, titleKey) {
  await tap(page, t('common.tabs.settings'), 'tab');
  await tap(page, t(titleKey));
}

function openPaywall(page, translator) {
  return openSettingsRow(page, translator, 'pro.title');
}

async function buyMonthlyPlan(page, translator) {
  await openPaywall(page, translator);
  await page.getByTestId('plan-monthly').getByRole('button').click();
}

export const scenes = [
  { name: 'paywall', options: { demo }, prepare: openPaywall },
  { name: 'paywall-unreachable', options: { demo, billing: 'offline' }, prepare: openPaywall },
  { name: 'paywall-waiting', options: { demo, billing: 'timeout' }, prepare: buyMonthlyPlan },
  { name: 'paywall-pending', options: { demo, billing: 'pending' }, prepare: buyMonthlyPlan },
  { name: 'paywall-refused', options: { demo, billing: 'refused' }, prepare: buyMonthlyPlan },
  { name: 'paywall-subscriber', options: { demo, pro: 'yes' }, prepare: openPaywall },
  { name: 'paywall-lifetime', options: { demo, pro: 'lifetime' }, prepare: openPaywall },
  {
    name: 'paywall-offline-limit',
    options: { demo, pro: 'yes' },
    async prepare(page, translator) {
      const currentOptions = Object.fromEntries(new URL(page.url()).searchParams);
      await openApp(page, { ...currentOptions, billing: 'offline', now: '2027-03-30T10:00' });
      await openPaywall(page, translator);
    },
  },
  ...['disclaimer', 'privacy'].map((document) => ({
    name: `legal-${document}`,
    options: { demo },
    prepare: (page, translator) => openSettingsRow(page, translator, `legal.${document}.title`),
  })),
  {
    name: 'legal-terms',
    options: { demo },
    async prepare(page, translator) {
      await openPaywall(page, translator);
      await tap(page, translator.t('legal.terms.title'), 'link');
    },
  },
];
