import { type ReactNode, useCallback, useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AdSlot } from '../../components/AdSlot';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHaptics } from '../../hooks/useHaptics';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { describeRefusal } from '../../locales/describeRefusal';
import { getMonthKey, type MonthKey, shiftMonth } from '../../payroll/dates';
import { isCalculated } from '../../payroll/ledger';
import { showMonth } from '../../store/calendarSlice';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectSelectedMonth, selectToday } from '../../store/selectors';
import { EstimateCard } from './EstimateCard';
import { ItemsSummary } from './ItemsSummary';
import { MonthActions } from './MonthActions';
import { MonthCalendar } from './MonthCalendar';
import { MonthCounts } from './MonthCounts';
import { MonthPager } from './MonthPager';

export function MonthScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const playHaptic = useHaptics();
  const translator = useTranslator();
  const { t, formatMonth, formatDate } = translator;
  const ledger = useLedger();
  const month = useAppSelector(selectSelectedMonth);
  const today = useAppSelector(selectToday);
  const ledgerMonth = ledger.getMonth(month);
  const { state } = ledgerMonth;

  const selectMonth = useCallback(
    (newMonth: MonthKey) => {
      playHaptic('selection');
      dispatch(showMonth(newMonth));
      AccessibilityInfo.announceForAccessibility(formatMonth(newMonth));
    },
    [dispatch, formatMonth, playHaptic],
  );

  const stepMonth = useCallback(
    (monthCount: number) => selectMonth(shiftMonth(selectSelectedMonth(store.getState()), monthCount)),
    [selectMonth, store],
  );

  const arrows = useMemo(
    () => (
      <>
        <IconButton icon="chevron-back" label={t('common.previousMonth')} onPress={() => stepMonth(-1)} />
        <IconButton icon="chevron-forward" label={t('common.nextMonth')} onPress={() => stepMonth(1)} />
      </>
    ),
    [stepMonth, t],
  );

  return (
    <Screen
      header={<ScreenHeader icon="calendar" title={formatMonth(month)} actions={arrows} />}
      footer={<MonthActions month={month} state={state} today={today} onShowMonth={selectMonth} />}
    >
      <MonthPager month={month} onStep={stepMonth}>
        {isCalculated(ledgerMonth) && (
          <EstimateCard calculation={ledgerMonth} isFuture={month > getMonthKey(today)} />
        )}
        {state === 'missingTables' && (
          <Notice
            icon="cloud-download"
            title={describeRefusal(translator, state, month)}
            message={t('month.missingTablesHint')}
          />
        )}
        {state === 'beforeEmployment' ? (
          <Card>
            <EmptyState
              icon="briefcase"
              title={t('month.beforeEmployment.title')}
              message={t('month.beforeEmployment.message', {
                date: formatDate(ledger.records.profile.employmentStart),
              })}
            >
              <Button
                label={t('month.beforeEmployment.action')}
                onPress={() => selectMonth(ledger.hireMonth)}
              />
            </EmptyState>
          </Card>
        ) : (
          <>
            <MonthCalendar month={month} today={today} />
            {ledger.getDays(month).length === 0 && state !== 'closed' ? (
              <Notice hue="blue" icon="hand-left" message={t('month.noEntries')} />
            ) : (
              <MonthCounts attendance={ledger.getAttendance(month)} />
            )}
            <ItemsSummary month={month} />
          </>
        )}
        <AdSlot />
      </MonthPager>
    </Screen>
  );
}
