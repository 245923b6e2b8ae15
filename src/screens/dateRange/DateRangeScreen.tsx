import { type ReactNode, useState } from 'react';

import { Button } from '../../components/Button';
import { DayStatusPicker } from '../../components/DayStatusPicker';
import { Notice } from '../../components/Notice';
import { ReopenMonthButton } from '../../components/ReopenMonthButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useConfirm } from '../../hooks/useConfirm';
import { useLedger } from '../../hooks/useLedger';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { useTranslator } from '../../hooks/useTranslator';
import { describeRefusal } from '../../locales/describeRefusal';
import type { Translator } from '../../locales/translator';
import type { ScreenProps } from '../../navigation/routes';
import { getMonthKey } from '../../payroll/dates';
import type { DayEntry } from '../../payroll/types';
import {
  applyDayRange,
  type DayRange,
  type DayRangePlan,
  planDayRange,
  RANGE_STATUSES,
  revertDayRange,
} from '../../records/dayRangeChanges';
import { isMonthClosed } from '../../records/refusal';
import { RangeFields } from './RangeFields';
import { RangeSummary } from './RangeSummary';
import { validateRange } from './validateRange';

const MAX_LISTED_DATE_COUNT = 5;

function formatEntryDates({ t, formatDayAndMonth, formatDayCount }: Translator, entries: DayEntry[]): string {
  const dates = entries
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map(({ date }) => formatDayAndMonth(date))
    .join(', ');
  const unlistedCount = entries.length - MAX_LISTED_DATE_COUNT;
  return unlistedCount > 0
    ? t('dateRange.confirm.moreDates', { dates, days: formatDayCount(unlistedCount) })
    : dates;
}

export function DateRangeScreen({ route }: ScreenProps<'DateRange'>): ReactNode {
  const { firstDate, status = 'leave' } = route.params;
  const { records, tables } = useLedger();
  const translator = useTranslator();
  const { t } = translator;
  const confirm = useConfirm();
  const saveAndClose = useSaveAndClose(false);
  const [range, setRange] = useState<DayRange>({ firstDate, lastDate: firstDate, status });

  const errors = validateRange(range, records.profile.employmentStart, translator);
  const plan = errors === undefined ? planDayRange(records, tables, range) : undefined;
  const closedMonth = plan?.entries
    .map(({ date }) => getMonthKey(date))
    .find((month) => isMonthClosed(records, month));

  function confirmReplacement(replacedEntries: DayEntry[]): Promise<boolean> {
    return confirm({
      title: t('dateRange.confirm.title'),
      message: t('dateRange.confirm.message', { dates: formatEntryDates(translator, replacedEntries) }),
      confirmLabel: t('dateRange.confirm.action'),
      isDestructive: true,
    });
  }

  async function savePlan(savedPlan: DayRangePlan): Promise<void> {
    const { entries, replacedEntries } = savedPlan;
    if (replacedEntries.length === 0 || (await confirmReplacement(replacedEntries))) {
      const message = t('dateRange.saved', { count: entries.length });
      await saveAndClose(applyDayRange(savedPlan), { message, undoChange: revertDayRange(savedPlan) });
    }
  }

  const footer =
    closedMonth === undefined ? (
      <Button
        label={t('dateRange.save')}
        isDisabled={!plan?.entries.length}
        onPress={() => plan && savePlan(plan)}
      />
    ) : (
      <>
        <Notice
          hue="indigo"
          icon="lock-closed"
          message={describeRefusal(translator, 'monthClosed', closedMonth)}
        />
        <ReopenMonthButton month={closedMonth} />
      </>
    );

  return (
    <Screen header={<ScreenHeader title={t('dateRange.title')} />} footer={footer}>
      <DayStatusPicker
        statuses={RANGE_STATUSES}
        value={range.status}
        onChange={(newStatus) => setRange({ ...range, status: newStatus })}
      />
      <RangeFields range={range} errors={errors} onChange={setRange} />
      {plan && closedMonth === undefined && <RangeSummary status={range.status} plan={plan} />}
    </Screen>
  );
}
