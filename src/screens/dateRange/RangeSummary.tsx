import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { NetEffectRow } from '../../components/NetEffectRow';
import { Notice } from '../../components/Notice';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { isScheduledWorkDay } from '../../payroll/attendance';
import { getMonthKey, getWeekday, getYear } from '../../payroll/dates';
import { calculateRangeEffect } from '../../payroll/netEffect';
import type { DayRange, DayRangePlan } from '../../records/dayRangeChanges';
import { DAY_STATUS_APPEARANCES } from '../../theme/payrollAppearance';

export function RangeSummary({
  status,
  plan,
}: {
  status: DayRange['status'];
  plan: DayRangePlan;
}): ReactNode {
  const ledger = useLedger();
  const { t, formatWeekday } = useTranslator();
  const { entries, skippedDates, replacedEntries } = plan;
  if (entries.length === 0) {
    return <Notice message={t('dateRange.onlyDaysOff')} />;
  }
  // The second day off of a five-day week is a work day in law, so it uses leave.
  const secondDayOff =
    status === 'leave'
      ? entries.find(({ date }) => !isScheduledWorkDay(ledger.records.profile, ledger.tables, date))
      : undefined;
  const dayWithoutTables = entries.find(
    ({ date }) => ledger.getMonth(getMonthKey(date)).state === 'missingTables',
  );
  return (
    <>
      <ListCard>
        <ListRow
          {...DAY_STATUS_APPEARANCES[status]}
          title={t('dateRange.marked', { count: entries.length })}
          subtitle={
            secondDayOff &&
            t('dateRange.secondDayOff', { weekday: formatWeekday(getWeekday(secondDayOff.date)) })
          }
        />
        {skippedDates.length > 0 && (
          <ListRow
            icon="flag"
            hue="indigo"
            title={t('dateRange.skipped', { count: skippedDates.length })}
            subtitle={t('dateRange.skippedHint')}
          />
        )}
        {replacedEntries.length > 0 && (
          <ListRow
            icon="swap-horizontal"
            hue="orange"
            title={t('dateRange.replaced', { count: replacedEntries.length })}
            subtitle={t('dateRange.replacedHint')}
          />
        )}
      </ListCard>
      {status === 'leave' && dayWithoutTables && (
        <Notice message={t('dateRange.unknownHolidays', { year: getYear(dayWithoutTables.date) })} />
      )}
      <NetEffectRow testID="range-effect" effect={calculateRangeEffect(ledger, entries)} />
    </>
  );
}
