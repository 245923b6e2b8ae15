import type { IconName } from '../../components/Icon';
import type { Translator } from '../../locales/translator';
import { type DateKey, getDayOfMonth, getWeekday } from '../../payroll/dates';
import type { Ledger } from '../../payroll/ledger';
import { findHoliday, type Holiday } from '../../payroll/taxTables';
import type { DayEntry } from '../../payroll/types';
import { DAY_STATUS_APPEARANCES, OVERTIME_APPEARANCE } from '../../theme/payrollAppearance';
import type { Hue } from '../../theme/tokens';

/** What one calendar cell shows. Marks differ in shape as well as in colour. */
export interface DayMark {
  date: DateKey;
  dayOfMonth: number;
  accessibilityLabel: string;
  isToday: boolean;
  /** True on the weekly rest day and before the employment start. */
  isMuted: boolean;
  hasNote: boolean;
  hue?: Hue;
  icon?: IconName;
  hours?: number;
}

function getAppearance(entry?: DayEntry, holiday?: Holiday): Pick<DayMark, 'hue' | 'icon' | 'hours'> {
  if (entry !== undefined && entry.status !== 'worked') {
    return DAY_STATUS_APPEARANCES[entry.status];
  }
  if (entry !== undefined && entry.otHours > 0) {
    return { hue: OVERTIME_APPEARANCE.hue, hours: entry.otHours };
  }
  return holiday === undefined ? {} : { hue: 'indigo', icon: holiday.half ? 'flag-outline' : 'flag' };
}

export function createDayMark(
  ledger: Ledger,
  date: DateKey,
  today: DateKey,
  translator: Translator,
): DayMark {
  const { t, formatDayTitle, formatHolidayName, formatHours } = translator;
  const { weeklyRestDay, employmentStart } = ledger.records.profile;
  const entry = ledger.findDay(date);
  const holiday = findHoliday(ledger.tables, date);
  const labelParts = [
    formatDayTitle(date),
    date === today && t('month.today'),
    holiday && formatHolidayName(holiday.name),
    entry && entry.status !== 'worked' && t(`payroll.dayStatuses.${entry.status}`),
    entry && entry.otHours > 0 && `${t('month.counts.overtime')} ${formatHours(entry.otHours)}`,
    entry?.note && t('month.hasNote'),
  ];
  return {
    date,
    dayOfMonth: getDayOfMonth(date),
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
    isToday: date === today,
    isMuted: date < employmentStart || (getWeekday(date) === weeklyRestDay && !entry && !holiday),
    hasNote: Boolean(entry?.note),
    ...getAppearance(entry, holiday),
  };
}
