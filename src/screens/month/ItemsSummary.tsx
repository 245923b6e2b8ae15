import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import { sumEnteredAmounts } from '../../payroll/items';
import { useTheme } from '../../theme/theme';

export function ItemsSummary({ month }: { month: MonthKey }): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { t, formatMoney } = useTranslator();
  const items = ledger.getItems(month);
  const totals = [sumEnteredAmounts(items, 'earning'), -sumEnteredAmounts(items, 'deduction')]
    .filter((total) => total !== 0)
    .map((total) => formatMoney(total, { showPlus: true }));
  // A wrapped line could break between a sign and its amount.
  const separator = useTheme().hasLargeText ? '\n' : ' · ';
  const emptyText = t(ledger.getMonth(month).state === 'closed' ? 'month.noItemsClosed' : 'month.noItems');
  return (
    <ListCard style={{ paddingVertical: 0 }}>
      <ListRow
        icon="wallet"
        title={t('month.items')}
        subtitle={totals.length > 0 ? totals.join(separator) : emptyText}
        onPress={() => navigation.navigate('Items', { month })}
      />
    </ListCard>
  );
}
