import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useSaveRecords } from '../../hooks/useSaveRecords';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import { closeMonth } from '../../records/monthChanges';

/** Below this width, both buttons fit on one row only without the first one's icon. */
const MIN_WIDTH_FOR_TWO_ICONS = 350;

interface MonthResultActionsProps {
  month: MonthKey;
  isClosed: boolean;
  isFuture: boolean;
  isPro: boolean;
}

export function MonthResultActions({ month, isClosed, isFuture, isPro }: MonthResultActionsProps): ReactNode {
  const navigation = useNavigation();
  const { t, formatMonth } = useTranslator();
  const saveRecords = useSaveRecords();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_TWO_ICONS;
  const message = t('monthResult.finished', { month: formatMonth(month) });
  return (
    <ButtonRow>
      {isPro && !isFuture && (
        <Button
          variant="tinted"
          icon={isNarrow ? undefined : 'scan'}
          label={t('monthResult.checkPayslip')}
          onPress={() => navigation.navigate('PayslipCheck', { month })}
        />
      )}
      {isClosed ? (
        <Button icon="checkmark" label={t('monthResult.done')} onPress={() => navigation.goBack()} />
      ) : (
        <Button
          icon="lock-closed"
          label={t('monthResult.finish')}
          isDisabled={isFuture}
          onPress={() => saveRecords(closeMonth(month), { message })}
        />
      )}
    </ButtonRow>
  );
}
