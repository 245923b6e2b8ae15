import type { ReactNode } from 'react';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ParsedPayslip } from '../../../payslip/types';

interface PayslipChoiceProps {
  payslips: ParsedPayslip[];
  onChoose: (payslip: ParsedPayslip) => void;
}

export function PayslipChoice({ payslips, onChoose }: PayslipChoiceProps): ReactNode {
  const { t, formatMonth, formatMoney } = useTranslator();
  return (
    <>
      <Notice hue="indigo" icon="documents" message={t('payslip.read.chooseTitle')} />
      <ListCard>
        {payslips.map((payslip, index) => (
          <ListRow
            key={index}
            icon="document-text"
            hue="indigo"
            title={payslip.month === null ? t('payslip.read.unknownPeriod') : formatMonth(payslip.month)}
            subtitle={t('payslip.read.pages', {
              pages: payslip.pageIndexes.map((pageIndex) => pageIndex + 1).join(', '),
            })}
            value={payslip.lines.net && formatMoney(payslip.lines.net.amount)}
            onPress={() => onChoose(payslip)}
          />
        ))}
      </ListCard>
    </>
  );
}
