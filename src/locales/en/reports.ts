import type { reports as turkishReports } from '../tr/reports';

export const reports: typeof turkishReports = {
  title: 'Year %{year}',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  export: 'Export the year',
  currentYearNet: 'Take-home this year',
  otherYearNet: 'Take-home in %{year}',
  chart: 'Take-home pay by month',
  months: 'By month',
  grossAndDeductions: 'Gross\u00A0%{gross} · Deductions\u00A0%{deductions}',
  overtimeHours: '%{hours} of overtime',
  total: 'Total',
  estimateNote: 'Estimated months have no entries, so they use your salary and recurring items.',
  breakdown: 'From gross to net',
  forecast: { title: 'Forecast', hint: 'Next 12 months' },
  severance: { title: 'Severance', hint: 'If let go today' },
  overtime: {
    title: 'Yearly overtime',
    remaining: '%{hours} left before the legal limit.',
    exceeded: 'You are %{hours} over the legal limit. Overtime above it must still be paid.',
  },
  emptyYear: {
    future: { title: '%{year} has not started', message: 'Your summary will appear here month by month.' },
    beforeEmployment: 'You had not started this job',
    beforeTables: {
      title: 'No tax tables for %{year}',
      message: 'The app covers %{year} and later years.',
    },
  },
  showYear: 'Show %{year}',
};
