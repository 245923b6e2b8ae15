import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useTranslator } from '../../hooks/useTranslator';
import { type DateKey, getMonthKey, type MonthKey } from '../../payroll/dates';
import type { LedgerMonth } from '../../payroll/ledger';

interface MonthActionsProps {
  month: MonthKey;
  state: LedgerMonth['state'];
  today: DateKey;
  onShowMonth: (month: MonthKey) => void;
}

export const MonthActions = memo(function MonthActions({
  month,
  state,
  today,
  onShowMonth,
}: MonthActionsProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const currentMonth = getMonthKey(today);
  const canFinish = state !== 'closed' && month <= currentMonth;
  return (
    <ButtonRow>
      {state !== 'beforeEmployment' && (
        <Button
          icon={canFinish ? 'checkmark-circle' : 'receipt'}
          label={t(canFinish ? 'month.calculate' : 'month.showResult')}
          isDisabled={state === 'missingTables'}
          onPress={() => navigation.navigate('MonthResult', { month })}
        />
      )}
      {month === currentMonth ? (
        <Button
          variant="tinted"
          icon="add"
          label={t('month.today')}
          accessibilityLabel={t('month.logToday')}
          onPress={() => navigation.navigate('DayEntry', { date: today })}
        />
      ) : (
        <Button
          variant="tinted"
          icon="today"
          label={t('month.today')}
          accessibilityLabel={t('month.showCurrentMonth')}
          onPress={() => onShowMonth(currentMonth)}
        />
      )}
    </ButtonRow>
  );
});
