import type { onboarding as turkishOnboarding, profile as turkishProfile } from '../tr/onboarding';

export const onboarding: typeof turkishOnboarding = {
  tagline: 'Know today what you will take home at the end of the month.',
  example: { title: 'Take-home in an example month', overtime: '%{hours} overtime', leave: '%{days} leave' },
  benefits: {
    calendar: { title: 'Log your overtime', detail: 'Overtime, leave and sick days in three taps' },
    takeHome: { title: 'See your net to the kuruş', detail: 'With SGK, tax brackets and exemptions' },
    privacy: { title: 'Records stay on your phone', detail: 'No account, and it works offline' },
  },
  start: 'Get started',
  restoreBackup: 'Restore from backup',
  progress: 'Step %{stepNumber} of %{stepCount}',
  finish: 'Save and start',
  salary: {
    title: 'Your salary',
    description: 'A salary and a start date are enough.',
    startDateRequired: 'Choose your start date too.',
  },
  overtime: {
    title: 'Overtime pay',
    description: 'Most workplaces use these multipliers. Keep them if you are not sure.',
  },
  details: {
    title: 'Last details',
    description: 'All optional. You can add them later in Settings.',
    retired: 'I am retired and working',
    retiredHint: 'Retirees pay a lower SGK share',
    payslipTitle: 'Have a payslip? Make your tax exact',
    noPayslipYet:
      'You have no payslip for this year yet, so your tax base starts at zero. When one arrives, you can match it in Settings.',
  },
};

export const profile: typeof turkishProfile = {
  salaryType: 'Salary type',
  monthlyAmount: 'Monthly salary',
  salaryHints: {
    gross: 'The amount before tax and SGK.',
    net: 'The fixed amount paid to you each month, without overtime and extras.',
  },
  preview: {
    grossEquivalent: 'Gross equivalent',
    grossSummary: 'From %{gross} gross, for a full month',
    netSummary: 'You take home %{net} for a full month',
    empty: 'Enter your salary to see it here',
    unavailable: 'You can still save your details; amounts appear after the update.',
  },
  belowMinWage: {
    gross: 'This is below the gross minimum wage (%{amount}). Continue if it is right.',
    net: 'This is below the net minimum wage (%{amount}). Continue if it is right.',
  },
  employmentStart: 'Start date',
  employmentStartHint: 'Your tax bracket, leave and severance count from this date.',
  birthDate: 'Date of birth',
  birthDateHint: 'Optional. At 18 or under, and at 50 or over, you get at least 20 days of leave.',
  birthAfterStart: 'Your date of birth must be before your start date.',
  multipliers: { weekday: 'Weekday multiplier', rest: 'Rest day multiplier', holiday: 'Holiday multiplier' },
  multiplierHints: {
    weekday: 'Extra hours on an ordinary working day.',
    rest: 'Hours on your weekly day off.',
    holiday: 'Hours on a public holiday.',
  },
  hourlyGross: '%{amount}/h gross',
  hourlyNet: 'You take home %{amount} for one hour.',
  unusedMultiplier: 'Not used, because your workplace pays a daily wage on holidays.',
  standardHours: 'Monthly standard hours',
  standardHoursHint: 'Your hourly rate is your salary divided by this. Use 225 for 45 hours a week.',
  hoursUnit: 'hours',
  payslipMonth: 'Payslip month',
  previousJobHint:
    'This payslip is from your previous job. Enter it only if your new employer continues that tax base.',
  cumulativeBase: 'Cumulative tax base',
  cumulativeBaseHint: 'Payslips call it “Küm. GV matrahı”. Enter the total including %{month}.',
  cumulativeBaseEstimate: 'We calculate about %{amount}.',
};
