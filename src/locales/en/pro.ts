import type { pro as turkishPro } from '../tr/pro';

export const pro: typeof turkishPro = {
  title: 'Elegeçen Pro',
  tagline: 'Know that you were paid right.',
  benefits: {
    payslip: 'Check every payslip line',
    forecast: 'Forecast 12 months of pay',
    severance: 'See severance and notice',
    backup: 'Keep an encrypted backup',
    noAds: 'No ads',
  },
  plans: {
    yearly: { name: 'Yearly', renewal: 'Renews every year' },
    monthly: { name: 'Monthly', renewal: 'Renews every month' },
    lifetime: { name: 'Lifetime', renewal: 'One payment' },
  },
  buy: 'Buy %{plan}, %{price}',
  loadingPlans: 'Loading prices',
  waiting: 'Waiting for the store…',
  restore: 'Restore purchases',
  renewalTerms:
    'Subscriptions renew automatically unless you cancel in your store account at least 24 hours before the period ends. You can use the app without Pro.',
  unavailable: {
    title: 'The store is unreachable',
    message: 'Check your connection and your store account.',
  },
  pending: {
    caption: 'Awaiting approval',
    title: 'Your payment is awaiting approval',
    message: 'Pro unlocks by itself once the store approves it. There is no need to buy again.',
  },
  unverified: {
    title: 'Your Pro plan needs confirming',
    message: 'Pro unlocks again when you go online. Your records are all still here.',
  },
  active: {
    tagline: 'Everything is unlocked. Thank you!',
    badge: 'Active',
    periodEnd: 'Period ends on %{date}',
    manage: 'Manage subscription',
    otherPlans: 'Change your plan',
    subscriptionReminder:
      'If you still have a subscription, cancel it in the store; it does not end by itself.',
  },
  lifetimeWarning: {
    title: 'Your subscription will not end by itself',
    message: 'To avoid paying twice, cancel it under “Manage subscription” after you buy the lifetime plan.',
  },
  purchased: 'Pro is unlocked',
  planChangeScheduled: 'Your new plan starts when this period ends',
  restored: 'Pro is restored',
  nothingToRestore: 'No active purchase was found for this store account.',
  failures: {
    unreachable: 'Could not reach the store. Check your connection and try again.',
    refused: 'The store refused the request. Check your account and card.',
  },
  advertisement: 'Advertisement',
};
