import type { Translator } from '../../locales/translator';
import type { ForecastCause } from '../../payroll/forecastCauses';

export function describeCause({ t, formatMoney, formatPercent }: Translator, cause: ForecastCause): string {
  switch (cause.type) {
    case 'newYear':
    case 'higherBracket':
    case 'fullMonthInBracket':
      return t(`forecast.causes.${cause.type}`, { rate: formatPercent(cause.ratePercent) });
    case 'exemption':
    case 'earnings':
    case 'deductions':
      return t(`forecast.causes.${cause.type}${cause.difference > 0 ? 'Up' : 'Down'}`, {
        amount: formatMoney(Math.abs(cause.difference)),
      });
    case 'salary':
      return t(`forecast.causes.${cause.salary.salaryType}Salary`, {
        amount: formatMoney(cause.salary.monthlyAmount),
      });
    case 'attendance':
    case 'sgkCarryOver':
      return t(`forecast.causes.${cause.type}`);
  }
}
