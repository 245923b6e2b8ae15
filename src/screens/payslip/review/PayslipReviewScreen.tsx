import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLedger } from '../../../hooks/useLedger';
import { useSaveRecords } from '../../../hooks/useSaveRecords';
import { useTranslator } from '../../../hooks/useTranslator';
import { describeRefusal } from '../../../locales/describeRefusal';
import type { ScreenProps } from '../../../navigation/routes';
import type { MonthKey } from '../../../payroll/dates';
import { isCalculated } from '../../../payroll/ledger';
import { compareLines, mergeContributions, type SlipAmounts } from '../../../payslip/comparison';
import { saveLabelMappings } from '../../../records/payslipChanges';
import { ActionNotice } from '../ActionNotice';
import { PayslipHeader } from '../PayslipHeader';
import { LineFields } from './LineFields';
import { UnmatchedLines } from './UnmatchedLines';
import { useReviewForm } from './useReviewForm';

interface OtherMonthNoticeProps {
  month: MonthKey;
  payslipMonth: MonthKey;
  onSwitch: (month: MonthKey) => void;
}

function OtherMonthNotice({ month, payslipMonth, onSwitch }: OtherMonthNoticeProps): ReactNode {
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const ledgerMonth = useLedger().getMonth(payslipMonth);
  const title = t('payslip.review.otherMonthTitle', { month: formatMonth(payslipMonth) });
  if (!isCalculated(ledgerMonth)) {
    return (
      <Notice
        icon="calendar"
        title={title}
        message={describeRefusal(translator, ledgerMonth.state, payslipMonth)}
      />
    );
  }
  return (
    <ActionNotice
      icon="calendar"
      title={title}
      message={t('payslip.review.otherMonth', { month: formatMonth(month) })}
      action={{
        label: t('payslip.review.switchMonth', { month: formatMonth(payslipMonth) }),
        onPress: () => onSwitch(payslipMonth),
      }}
    />
  );
}

/** A component of its own, so that a change of focus does not render every field again. */
function DiscardGuard({ isDirty }: { isDirty: boolean }): null {
  // Saving the result removes this screen from below it, which must not ask.
  const isFocused = useIsFocused();
  useDiscardGuard(isDirty && isFocused);
  return null;
}

export function PayslipReviewScreen({ navigation, route }: ScreenProps<'PayslipReview'>): ReactNode {
  const { month, source, payslip } = route.params;
  const translator = useTranslator();
  const { t } = translator;
  const ledgerMonth = useLedger().getMonth(month);
  const saveRecords = useSaveRecords();
  const review = useReviewForm(payslip);
  const { form, uncertainKeys, mappings } = review;

  function compareAmounts(amounts: SlipAmounts): void {
    if (!isCalculated(ledgerMonth)) {
      showToast({ type: 'error', message: describeRefusal(translator, ledgerMonth.state, month) });
      return;
    }
    if (Object.keys(amounts).length === 0) {
      showToast({ type: 'error', message: t('payslip.review.nothingToCompare') });
      return;
    }
    if (mappings.length > 0) {
      void saveRecords(saveLabelMappings(mappings));
    }
    Keyboard.dismiss();
    const slip = mergeContributions(amounts, ledgerMonth, payslip.isUnemploymentMerged);
    navigation.navigate('PayslipResult', { month, source, lines: compareLines(ledgerMonth.result, slip) });
  }

  return (
    <Screen
      isForm
      header={<PayslipHeader month={month} title={t('payslip.review.title')} />}
      footer={
        <Button
          label={t('payslip.review.compare')}
          onPress={form.handleSubmit((amounts) => compareAmounts(review.getConfirmedAmounts(amounts)))}
        />
      }
    >
      {payslip.month !== null && payslip.month !== month && (
        <OtherMonthNotice
          month={month}
          payslipMonth={payslip.month}
          onSwitch={(payslipMonth) => navigation.setParams({ month: payslipMonth })}
        />
      )}
      {uncertainKeys.length > 0 ? (
        <Notice
          icon="help-circle"
          title={t('payslip.review.uncertainTitle', { count: uncertainKeys.length })}
          message={t('payslip.review.uncertainMessage')}
        />
      ) : (
        <Text color="secondary">
          {t(source === 'manual' ? 'payslip.review.manualIntro' : 'payslip.review.intro')}
        </Text>
      )}
      <DiscardGuard isDirty={form.formState.isDirty} />
      <LineFields payslip={payslip} review={review} />
      {payslip.unmatchedLines.length > 0 && <UnmatchedLines lines={payslip.unmatchedLines} review={review} />}
    </Screen>
  );
}
