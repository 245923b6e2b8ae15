import { ANNUAL_OVERTIME_LIMIT_HOURS, type MonthNotice } from '../payroll/notices';
import type { Translator } from './translator';

export function describeMonthNotice(
  { t, formatMoney, formatHours }: Translator,
  notice: MonthNotice,
): string {
  switch (notice.type) {
    case 'negativeNet':
      return t(`monthResult.notices.${notice.cause}`);
    case 'belowMinWage':
      return t(`monthResult.notices.belowMinWage.${notice.salaryType}`, {
        amount: formatMoney(notice.minWage),
      });
    case 'overtimeLimit':
      return t('monthResult.notices.overtimeLimit', {
        hours: formatHours(notice.hours),
        limit: formatHours(ANNUAL_OVERTIME_LIMIT_HOURS),
      });
    case 'garnishmentLimit':
      return t('monthResult.notices.garnishmentLimit', { amount: formatMoney(notice.limit) });
  }
}
