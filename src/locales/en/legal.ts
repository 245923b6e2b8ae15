import type { legal as turkishLegal } from '../tr/legal';

export const legal: typeof turkishLegal = {
  disclaimer: {
    title: 'Disclaimer',
    independence: {
      heading: 'An independent app',
      body: 'Elegeçen is independent of any government body. It does not represent SGK, the Revenue Administration or any ministry, and is not endorsed by them.',
    },
    figures: {
      heading: 'Figures are for reference only',
      body: 'Tax brackets, the minimum wage, ceilings and holidays are gathered from official sources and updated with each release. They are not an official publication, and the law may have changed since. You can verify them at gib.gov.tr, sgk.gov.tr and csgb.gov.tr.',
    },
    advice: {
      heading: 'Not legal or financial advice',
      body: 'Results are informational and depend on what you enter. Your contract or workplace may apply other rules, so a difference on your payslip is not proof of a mistake. Ask your payroll department, an accountant or a lawyer before you act on one.',
    },
  },
  privacy: {
    title: 'Privacy',
    records: {
      heading: 'Your records stay on your phone',
      body: 'There is no account and no server. Your salary and daily records are stored only on this phone and are left out of its cloud backup. We cannot see them.',
    },
    payslips: {
      heading: 'Payslips are read on your phone',
      body: 'The photo or PDF is never uploaded, and the app deletes its copy after reading it. Only the figures that you choose to save and the line names that you match are kept.',
    },
    metrics: {
      heading: 'Text recognition sends usage metrics',
      body: 'Photos and scanned PDFs are read with Google ML Kit. It sends usage metrics to Google: your phone model, the app version, an installation identifier, processing times and error codes. It does not send the image or its text.',
    },
    purchases: {
      heading: 'Purchases and ads',
      body: 'Your app store handles payments. The app learns only which plan you have, never your name or card details. The ad space does not track you.',
    },
    control: {
      heading: 'You are in control',
      body: 'Backups and reports go only where you share them. A backup is encrypted with your passphrase, which nobody can recover. Your records are kept until you choose “Delete all data” in Settings or uninstall the app.',
    },
    contact: {
      heading: 'Contact us',
      body: 'For privacy questions, write to the support address on Elegeçen’s store page.',
    },
  },
  terms: {
    title: 'Terms of use',
    licence: {
      heading: 'Using the app',
      body: 'You may use Elegeçen to keep track of your own pay. Its results are informational and come with no guarantee. Your app store’s standard licence terms also apply, and your rights as a consumer are not affected.',
    },
    subscriptions: {
      heading: 'Subscriptions renew automatically',
      body: 'The price shown is charged to your store account when you confirm. Monthly and yearly plans renew for the same period unless you cancel in your store account at least 24 hours before the period ends. Deleting the app does not cancel them.',
    },
    lifetime: {
      heading: 'Lifetime purchase',
      body: 'You pay once and nothing renews. It does not cancel a subscription that you already have; cancel that in your store account.',
    },
    refunds: {
      heading: 'Refunds and restoring',
      body: 'Your app store handles refunds, and Pro ends when one is granted. You can restore a purchase on any phone that uses the same store account.',
    },
    lapse: {
      heading: 'Offline use and the end of Pro',
      body: 'Pro works offline for 7 days; then go online to confirm it. When Pro ends, none of your records are deleted, but creating or restoring a backup needs Pro.',
    },
  },
};
