import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { DateField } from '../../components/DateField';
import { useTranslator } from '../../hooks/useTranslator';
import { countDaysInRange, type DateKey, shiftDate } from '../../payroll/dates';
import type { DayRange } from '../../records/dayRangeChanges';
import type { RangeErrors } from './validateRange';

interface RangeFieldsProps {
  range: DayRange;
  errors: RangeErrors | undefined;
  onChange: (range: DayRange) => void;
}

export function RangeFields({ range, errors, onChange }: RangeFieldsProps): ReactNode {
  const { t, formatDayCount } = useTranslator();
  const { firstDate, lastDate } = range;

  function changeFirstDate(date: DateKey): void {
    onChange({ ...range, firstDate: date, lastDate: date > lastDate ? date : lastDate });
  }

  return (
    <Card>
      <DateField
        label={t('dateRange.firstDate')}
        value={firstDate}
        hasWeekday
        error={errors?.firstDate}
        onChange={(date) => changeFirstDate(date ?? firstDate)}
      />
      <DateField
        label={t('dateRange.lastDate')}
        value={lastDate}
        minimumDate={firstDate}
        hasWeekday
        error={errors?.lastDate}
        onChange={(date) => onChange({ ...range, lastDate: date ?? lastDate })}
      />
      <ChoiceChips
        label={t('dateRange.lengths')}
        options={[
          { value: 3, label: formatDayCount(3) },
          { value: 7, label: t('dateRange.weeks', { count: 1 }) },
          { value: 14, label: t('dateRange.weeks', { count: 2 }) },
        ]}
        value={countDaysInRange(firstDate, lastDate)}
        onChange={(dayCount) => onChange({ ...range, lastDate: shiftDate(firstDate, dayCount - 1) })}
      />
    </Card>
  );
}
