import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { useLedger } from '../../../hooks/useLedger';
import { useSaveRecords } from '../../../hooks/useSaveRecords';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ScreenProps } from '../../../navigation/routes';
import { shiftMonth } from '../../../payroll/dates';
import type { OpeningTaxBase } from '../../../payroll/types';
import { deleteOpeningTaxBase, saveCumulativeBase } from '../../../records/profileChanges';

export function OpeningTaxBasesScreen({ navigation }: ScreenProps<'OpeningTaxBases'>): ReactNode {
  const { t, formatMoney, formatMonth } = useTranslator();
  const saveRecords = useSaveRecords();
  const { records, hireMonth } = useLedger();
  const header = <ScreenHeader title={t('settings.taxBases.title')} />;
  const addButton = (
    <Button
      icon="add"
      label={t('settings.taxBases.add')}
      onPress={() => navigation.navigate('OpeningTaxBaseForm')}
    />
  );

  function renderBase({ month, amount }: OpeningTaxBase): ReactNode {
    const payslipMonth = shiftMonth(month, -1);
    const parameters = { month: formatMonth(payslipMonth) };
    const deleteBase = (): void =>
      void saveRecords(deleteOpeningTaxBase(month), {
        message: t('settings.taxBases.deleted'),
        undoChange: saveCumulativeBase(payslipMonth, amount),
      });
    return (
      <ListRow
        key={month}
        icon="receipt"
        hue="teal"
        title={formatMoney(amount)}
        subtitle={t(month < hireMonth ? 'settings.taxBases.unused' : 'settings.taxBases.source', parameters)}
        trailing={
          <IconButton
            icon="trash-outline"
            hue="red"
            size={34}
            label={t('settings.taxBases.delete', parameters)}
            onPress={deleteBase}
          />
        }
      />
    );
  }

  if (records.openingTaxBases.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="layers"
          hue="teal"
          title={t('settings.taxBases.emptyTitle')}
          message={t('settings.taxBases.explanation')}
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={addButton}>
      <Section title={t('settings.taxBases.listTitle')} footnote={t('settings.taxBases.listHint')}>
        <ListCard>{records.openingTaxBases.map(renderBase).reverse()}</ListCard>
      </Section>
    </Screen>
  );
}
