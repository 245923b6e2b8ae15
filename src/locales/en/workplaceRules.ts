import type { workplaceRules as turkishWorkplaceRules } from '../tr/workplaceRules';

const FULL_MONTH_SCENARIO = 'On your salary, this month';

export const workplaceRules: typeof turkishWorkplaceRules = {
  title: 'Workplace rules',
  summary: 'Rest day, sick pay, pension, retirement',
  introduction:
    'Every workplace runs payroll a little differently. If our figures differ from your payslip, adjust the rules here.',
  sections: {
    schedule: 'Your schedule',
    personal: 'Your deductions and allowances',
    payroll: 'Payroll method',
  },
  examples: {
    gain: 'You take home %{amount} more',
    loss: 'You take home %{amount} less',
    noEffect: 'Your take-home stays the same',
    netPay: 'You take home %{amount}',
    grossPay: 'Same net, from a gross of %{amount}',
    exemption: '%{amount} comes off your tax',
    mealPay: '%{dayCount} work days × %{dailyRate} = %{amount}',
  },
  weeklyRestDay: {
    title: 'Weekly rest day',
    question: 'Which day of the week are you off?',
    explanation:
      'Overtime on that day is preselected as rest day overtime, and the day uses none of your annual leave.',
    scenario: 'Example: working 7.5 hours on your rest day',
  },
  weeklyWorkDayCount: {
    title: 'Working week',
    question: 'How many days a week do you work?',
    explanation:
      'This counts the days for meal and transport pay that is paid daily; it does not change your salary. With 5 days, the day before your rest day is off too.',
    scenario: 'Example: daily meal pay this month',
  },
  holidayPayMode: {
    title: 'Public holiday pay',
    question: 'How is work on a public holiday paid?',
    explanation:
      'Some workplaces multiply your hours. Others pay one daily wage for up to 7.5 hours and count the rest as weekday overtime. On a half-day holiday, both the wage and the hours are halved.',
    scenario: 'Example: working 7.5 hours on a holiday',
    values: { multiplier: 'By the hour, with the multiplier', dailyWage: 'One daily wage per day' },
  },
  sickPayMode: {
    title: 'Sick days',
    question: 'Are sick days deducted from your salary?',
    explanation:
      'SGK pays sickness benefit separately from the third day; it is not part of this calculation. Some workplaces pay the first two days, and some pay every sick day.',
    scenario: 'Example: a sick report for 3 days in a row',
    values: {
      unpaid: 'All are deducted',
      firstTwoDaysPaid: 'The first two are paid',
      paid: 'None are deducted',
    },
  },
  absenceDayBasis: {
    title: 'Missing days',
    question: 'What is a missing day subtracted from?',
    explanation:
      'Some payrolls count every month as 30 days, and others use its real length. If one missing day in a 31-day month shows 29 days on your payslip, it is the first; if it shows 30, the second.',
    scenario: 'Example: missing 1 day in a 31-day month',
    values: { thirtyDay: 'A 30-day month', calendar: 'The days in that month' },
  },
  netContractBasis: {
    title: 'Overtime on net pay',
    question: 'Which amount are overtime and missing days based on?',
    explanation:
      'This matters only if your salary is agreed as net. Some workplaces take the hourly rate from its gross equivalent; others take it from the net and cover the tax.',
    scenario: 'Example: 10 overtime hours on a net salary',
    values: { gross: 'The gross equivalent', net: 'My net salary' },
  },
  exemptionBasis: {
    title: 'Tax exemption',
    question: 'From which month is the minimum wage exemption counted?',
    explanation:
      'Pay up to the minimum wage is free of tax, and this relief grows as the year goes on. This setting matters only in the year you were hired: some payroll programs count from January, others from your first month.',
    scenario: 'Example: December, had you started in July',
    values: { calendarYear: 'From January', hireMonth: 'From my first month' },
  },
  isRetired: {
    title: 'Retirement',
    question: 'Are you retired and still working?',
    explanation:
      'A working retiree pays the lower support premium (SGDP) instead of the SGK share, and no unemployment insurance.',
    scenario: FULL_MONTH_SCENARIO,
    values: { notRetired: 'I am not retired', retired: 'I am retired and working' },
  },
  disabilityDegree: {
    title: 'Disability allowance',
    question: 'Do you have a disability tax allowance?',
    explanation:
      'With a letter from the tax office, an amount set by your degree comes off your tax base every month.',
    scenario: FULL_MONTH_SCENARIO,
    values: {
      none: 'None',
      degree1: '1st degree (80% or more)',
      degree2: '2nd degree (60–79%)',
      degree3: '3rd degree (40–59%)',
    },
  },
  pensionRate: {
    title: 'Pension (BES)',
    question: 'Is an auto-enrolment pension taken from your pay?',
    explanation:
      'Auto-enrolment takes a percentage of your SGK base each month, usually 3%. If you pay a fixed amount, add it under Extras & Deductions instead.',
    scenario: FULL_MONTH_SCENARIO,
    presets: 'Common rates',
    none: 'Not deducted',
    field: 'Contribution rate',
  },
};
