import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { useTranslator } from '../../hooks/useTranslator';
import { type DateKey, getMonthKey, type MonthKey } from '../../payroll/dates';
import type { LedgerMonth } from '../../payroll/ledger';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** At a font scale of 1. In a narrower window, two labelled buttons would wrap and cover the calendar. */
const MIN_WIDTH_FOR_TWO_LABELS = 360;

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
  const { fontScale } = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_TWO_LABELS * fontScale;
  const currentMonth = getMonthKey(today);
  const isCurrentMonth = month === currentMonth;
  const canFinish = state !== 'closed' && month <= currentMonth;

  const todayAction = {
    icon: isCurrentMonth ? 'add' : 'today',
    onPress: () =>
      isCurrentMonth ? navigation.navigate('DayEntry', { date: today }) : onShowMonth(currentMonth),
  } as const;
  const todayLabel = t(isCurrentMonth ? 'month.logToday' : 'month.showCurrentMonth');
  const todayButton = (
    <Button {...todayAction} variant="tinted" label={t('month.today')} accessibilityLabel={todayLabel} />
  );
  if (state === 'beforeEmployment') {
    return isCurrentMonth ? null : todayButton;
  }

  const resultButton = (
    <Button
      icon={canFinish ? 'checkmark-circle' : 'receipt'}
      label={t(canFinish ? 'month.calculate' : 'month.showResult')}
      isDisabled={state === 'missingTables'}
      onPress={() => navigation.navigate('MonthResult', { month })}
    />
  );
  return isNarrow ? (
    <View style={styles.row}>
      <View style={styles.resultButton}>{resultButton}</View>
      <IconButton {...todayAction} size={50} label={todayLabel} />
    </View>
  ) : (
    <ButtonRow>
      {resultButton}
      {todayButton}
    </ButtonRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  resultButton: { flex: 1 },
});
