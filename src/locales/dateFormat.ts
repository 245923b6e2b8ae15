import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import type { Day, Month } from 'date-fns';

import {
  type DateKey,
  getDayOfMonth,
  getMonthNumber,
  getWeekday,
  getYear,
  type MonthKey,
} from '../payroll/dates';
import type { Language } from './language';
import { MONTH_LOCATIVES } from './tr/payroll';

type NameWidth = 'wide' | 'abbreviated' | 'narrow';

export interface DateFormat {
  /** `Mart 2027` */
  formatMonth(month: MonthKey): string;
  /** `Mart` */
  formatMonthName(month: MonthKey, width?: NameWidth): string;
  /** `Mart’ta` in Turkish and `in March` in English. */
  formatMonthLocative(month: MonthKey): string;
  /** `22 Mart 2027` */
  formatDate(date: DateKey): string;
  /** `22 Mart` */
  formatDayAndMonth(date: DateKey): string;
  /** `22 Mart Pazartesi` */
  formatDayTitle(date: DateKey): string;
  /** `Pazartesi`, for a `weekday` of 1. */
  formatWeekday(weekday: number, width?: NameWidth): string;
}

export function createDateFormat(language: Language): DateFormat {
  const isTurkish = language === 'tr';
  const { localize } = isTurkish ? tr : enGB;
  const formatMonthName = (month: MonthKey, width: NameWidth = 'wide'): string =>
    localize.month((getMonthNumber(month) - 1) as Month, { width });
  // date-fns abbreviates Saturday as Cts; Turkish calendars print Cmt.
  const formatWeekday = (weekday: number, width: NameWidth = 'wide'): string =>
    localize.day(weekday as Day, { width }).replace('Cts', 'Cmt');
  const formatDayAndMonth = (date: DateKey): string => `${getDayOfMonth(date)} ${formatMonthName(date)}`;
  return {
    formatMonthName,
    formatWeekday,
    formatDayAndMonth,
    formatMonth: (month) => `${formatMonthName(month)} ${getYear(month)}`,
    formatMonthLocative: (month) =>
      isTurkish ? MONTH_LOCATIVES[getMonthNumber(month) - 1]! : `in ${formatMonthName(month)}`,
    formatDate: (date) => `${formatDayAndMonth(date)} ${getYear(date)}`,
    formatDayTitle(date) {
      const weekday = formatWeekday(getWeekday(date));
      return isTurkish ? `${formatDayAndMonth(date)} ${weekday}` : `${weekday} ${formatDayAndMonth(date)}`;
    },
  };
}
