import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import type { ItemForm } from './useItemForm';

const WEEKLY_WORK_DAY_COUNTS = [5, 6] as const;

/** The days worked, which follow the calendar until the user types a number. */
export function DayCountCard({ form, month }: { form: ItemForm; month: MonthKey }): ReactNode {
  const { draft, control, ledger, setValue } = form;
  const { t, formatDayCount } = useTranslator();
  const { field, fieldState } = useController({ control, name: 'dayCount' });
  const { ref, onChange, onBlur } = field;
  const calendarDayCount = ledger.countWorkedDays(month);
  const source = draft.dayCount === null ? 'calendar' : 'fixed';
  return (
    <Card>
      <TextField
        ref={ref}
        format="integer"
        label={t('items.dayCount.label')}
        value={draft.dayCount ?? String(calendarDayCount)}
        onChangeText={onChange}
        onBlur={onBlur}
        hint={t(draft.appliesOnward ? `items.dayCount.${source}Monthly` : `items.dayCount.${source}`)}
        error={fieldState.error?.message}
      />
      {source === 'calendar' ? (
        <Field label={t('items.dayCount.workWeek')} hint={t('items.dayCount.workWeekHint')}>
          <SegmentedControl
            label={t('items.dayCount.workWeek')}
            options={WEEKLY_WORK_DAY_COUNTS.map((value) => ({ value, label: formatDayCount(value) }))}
            value={draft.weeklyWorkDayCount}
            onChange={(dayCount) => setValue('weeklyWorkDayCount', dayCount)}
          />
        </Field>
      ) : (
        <Button
          variant="tinted"
          icon="calendar-outline"
          isCompact
          label={t('items.dayCount.useCalendar', { days: formatDayCount(calendarDayCount) })}
          onPress={() => onChange(null)}
        />
      )}
    </Card>
  );
}
