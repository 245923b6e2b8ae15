import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import type { MonthKey } from '../../payroll/dates';
import { sumEnteredAmounts } from '../../payroll/items';
import type { Kurus } from '../../payroll/money';
import type { ItemKind } from '../../payroll/types';
import { CATEGORY_ICONS } from '../../theme/payrollAppearance';
import { describeItemRow, formatItemName, type ItemRow } from './itemRows';

const KIND_HUES = { earning: 'green', deduction: 'red' } as const;

interface ItemSectionProps {
  month: MonthKey;
  kind: ItemKind;
  /** The month's rows of both kinds. */
  rows: ItemRow[];
}

export function ItemSection({ month, kind, rows }: ItemSectionProps): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const translator = useTranslator();
  const { t, formatMoney } = translator;
  const sectionRows = rows.filter((row) => row.item.kind === kind);
  if (sectionRows.length === 0) {
    return null;
  }
  const workedDayCount = ledger.countWorkedDays(month);
  const formatSigned = (amount: Kurus): string =>
    formatMoney(kind === 'earning' ? amount : -amount, { showPlus: true });

  function renderRow(row: ItemRow): ReactNode {
    const { item, occurrence } = row;
    const isSkipped = occurrence?.isSkipped ?? false;
    const editedItem = { source: item.source, id: item.id };
    return (
      <ListRow
        key={`${item.source}-${item.id}`}
        icon={CATEGORY_ICONS[item.category]}
        hue={isSkipped ? 'gray' : KIND_HUES[kind]}
        title={formatItemName(translator, item)}
        titleColor={isSkipped ? 'secondary' : 'default'}
        subtitle={describeItemRow(translator, row, workedDayCount)}
        value={isSkipped ? undefined : formatSigned(item.amount)}
        hasChevron={false}
        onPress={occurrence && (() => navigation.navigate('ItemForm', { month, kind, editedItem }))}
      />
    );
  }

  return (
    <Section title={t(`items.sections.${kind}`)}>
      <ListCard>
        {sectionRows.map(renderRow)}
        {sectionRows.length > 1 && (
          <ValueRow
            testID={`items-total-${kind}`}
            emphasis="total"
            label={t('items.total')}
            value={formatSigned(sumEnteredAmounts(ledger.getItems(month), kind))}
            valueColor={KIND_HUES[kind]}
          />
        )}
      </ListCard>
    </Section>
  );
}
