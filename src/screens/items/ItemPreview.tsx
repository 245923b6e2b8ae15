import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { NetEffectRow } from '../../components/NetEffectRow';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import type { ItemKey } from '../../payroll/items';
import type { Ledger } from '../../payroll/ledger';
import { previewItem } from '../../payroll/netEffect';
import type { ItemFields } from '../../payroll/types';

interface ItemPreviewProps {
  ledger: Ledger;
  month: MonthKey;
  fields: ItemFields;
  editedItem: ItemKey | undefined;
}

/** The month's total of a daily rate, the gross of a net amount, and the effect on net pay. */
export function ItemPreview({ ledger, month, fields, editedItem }: ItemPreviewProps): ReactNode {
  const { t, formatMoney, formatDayCount } = useTranslator();
  const { amount, effect } = previewItem(ledger, month, fields, editedItem);
  const isGrossedUp = effect !== undefined && fields.amountType === 'net';
  const isTaxReduced = effect !== undefined && fields.category === 'unionDues' && -effect.net < amount;
  return (
    <>
      {(fields.isDailyRate || isGrossedUp) && (
        <ListCard>
          {fields.isDailyRate && (
            <ValueRow
              testID="item-total"
              label={t('items.monthTotal')}
              detail={formatDayCount(fields.dayCount ?? ledger.countWorkedDays(month))}
              value={formatMoney(amount)}
            />
          )}
          {isGrossedUp && (
            <ValueRow
              testID="item-gross"
              label={t('items.grossedUp')}
              value={formatMoney(effect.payslipAmount)}
            />
          )}
        </ListCard>
      )}
      <NetEffectRow testID="item-effect" effect={effect?.net} />
      {isTaxReduced && (
        <Text variant="caption" color="secondary" align="center">
          {t('items.unionDuesHint')}
        </Text>
      )}
    </>
  );
}
