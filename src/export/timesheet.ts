import type { Translator } from '../locales/translator';
import { isScheduledWorkDay } from '../payroll/attendance';
import { type DateKey, getWeekday, listDatesInMonth, type MonthKey } from '../payroll/dates';
import type { Ledger } from '../payroll/ledger';
import { findHoliday } from '../payroll/taxTables';
import type { DayEntry, DayStatus } from '../payroll/types';

type DayKind = DayStatus | 'rest' | 'holiday' | 'beforeEmployment';

export const TIMESHEET_COLUMNS = [
  'date',
  'weekday',
  'state',
  'overtimeHours',
  'overtimeType',
  'holiday',
  'note',
] as const;

/** One calendar day, with translated texts. A text that does not apply is empty. */
export interface TimesheetRow {
  date: DateKey;
  weekday: string;
  state: string;
  overtimeHours: number | null;
  overtimeType: string;
  holiday: string;
  note: string;
  isDayOff: boolean;
}

/** A scheduled work day without an entry counts as worked once it has started. */
function findDayKind(
  ledger: Ledger,
  date: DateKey,
  entry: DayEntry | undefined,
  today: DateKey,
): DayKind | undefined {
  if (entry !== undefined && (entry.status !== 'worked' || entry.otHours > 0)) {
    return entry.status;
  }
  if (isScheduledWorkDay(ledger.records.profile, ledger.tables, date)) {
    return date <= today ? 'worked' : undefined;
  }
  return findHoliday(ledger.tables, date)?.half === false ? 'holiday' : 'rest';
}

function describeHoliday({ t, formatHolidayName }: Translator, ledger: Ledger, date: DateKey): string {
  const holiday = findHoliday(ledger.tables, date);
  if (holiday === undefined) {
    return '';
  }
  const name = formatHolidayName(holiday.name);
  return holiday.half ? `${name} (${t('payroll.halfDayHoliday')})` : name;
}

export function listTimesheetRows(
  translator: Translator,
  ledger: Ledger,
  month: MonthKey,
  today: DateKey,
): TimesheetRow[] {
  const { t, formatWeekday } = translator;
  // A closed month keeps the employment start that it was calculated with.
  const { employmentStart } = ledger.findCalculation(month)?.input ?? ledger.records.profile;
  return listDatesInMonth(month).map((date) => {
    const isEmployed = date >= employmentStart;
    const entry = ledger.findDay(date);
    const kind = isEmployed ? findDayKind(ledger, date, entry, today) : 'beforeEmployment';
    const overtime = isEmployed && entry?.otType ? { type: entry.otType, hours: entry.otHours } : undefined;
    return {
      date,
      weekday: formatWeekday(getWeekday(date), 'abbreviated'),
      state: kind === undefined ? '' : t(`export.dayKinds.${kind}`),
      overtimeHours: overtime?.hours ?? null,
      overtimeType: overtime === undefined ? '' : t(`payroll.overtimeTypes.${overtime.type}`),
      holiday: describeHoliday(translator, ledger, date),
      note: entry?.note ?? '',
      isDayOff: kind === 'rest' || kind === 'holiday' || kind === 'beforeEmployment',
    };
  });
}
