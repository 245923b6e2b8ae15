import type { ReactNode } from 'react';

import { StatTile, StatTileRow } from '../../components/StatTile';
import { useTranslator } from '../../hooks/useTranslator';
import { getTotalOvertimeHours } from '../../payroll/attendance';
import type { Attendance } from '../../payroll/types';
import { DAY_STATUS_APPEARANCES, OVERTIME_APPEARANCE } from '../../theme/payrollAppearance';

/** The month's totals, which are also the legend of the calendar's marks. */
export function MonthCounts({ attendance }: { attendance: Attendance }): ReactNode {
  const { t, formatHoursShort } = useTranslator();
  return (
    <StatTileRow>
      <StatTile
        {...OVERTIME_APPEARANCE}
        label={t('month.counts.overtime')}
        value={formatHoursShort(getTotalOvertimeHours(attendance))}
      />
      {(['leave', 'sick', 'missing'] as const).map((status) => (
        <StatTile
          key={status}
          {...DAY_STATUS_APPEARANCES[status]}
          label={t(`month.counts.${status}`)}
          value={String(attendance[`${status}DayCount`])}
        />
      ))}
    </StatTileRow>
  );
}
