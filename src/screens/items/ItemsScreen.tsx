import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ReopenMonthButton } from '../../components/ReopenMonthButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { describeRefusal } from '../../locales/describeRefusal';
import type { ScreenProps } from '../../navigation/routes';
import { isCalculated } from '../../payroll/ledger';
import { useTheme } from '../../theme/theme';
import { listItemRows } from './itemRows';
import { ItemSection } from './ItemSection';
import { ItemsEffectCard } from './ItemsEffectCard';

export function ItemsScreen({ route, navigation }: ScreenProps<'Items'>): ReactNode {
  const { month } = route.params;
  const { hasLargeText } = useTheme();
  const ledger = useLedger();
  const translator = useTranslator();
  const { t, formatMonth, formatDate } = translator;
  const ledgerMonth = ledger.getMonth(month);
  const { state } = ledgerMonth;
  const header = <ScreenHeader title={t('month.items')} />;

  if (state === 'beforeEmployment') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="briefcase"
          title={describeRefusal(translator, state, month)}
          message={t('month.beforeEmployment.message', {
            date: formatDate(ledger.records.profile.employmentStart),
          })}
        >
          <Button label={t('items.backToMonth')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const isClosed = state === 'closed';
  const rows = listItemRows(ledger, month);
  const addButtons = (
    <ButtonRow>
      <Button
        icon="add-circle"
        label={t(hasLargeText ? 'items.add.earning' : 'items.kinds.earning')}
        accessibilityLabel={t('items.add.earning')}
        onPress={() => navigation.navigate('ItemForm', { month, kind: 'earning' })}
      />
      <Button
        variant="tinted"
        icon="remove-circle"
        label={t(hasLargeText ? 'items.add.deduction' : 'items.kinds.deduction')}
        accessibilityLabel={t('items.add.deduction')}
        onPress={() => navigation.navigate('ItemForm', { month, kind: 'deduction' })}
      />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={isClosed ? <ReopenMonthButton month={month} /> : addButtons}>
      {isClosed && (
        <Notice hue="indigo" icon="lock-closed" message={describeRefusal(translator, 'monthClosed', month)} />
      )}
      {state === 'missingTables' && (
        <Notice
          icon="cloud-download"
          title={describeRefusal(translator, state, month)}
          message={t('items.missingTablesHint', { month: formatMonth(month) })}
        />
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon="wallet"
          hue="blue"
          title={t('items.empty.title', { month: formatMonth(month) })}
          message={t(isClosed ? 'items.empty.closedMessage' : 'items.empty.message')}
        />
      ) : (
        <>
          {isCalculated(ledgerMonth) && <ItemsEffectCard calculation={ledgerMonth} />}
          <ItemSection month={month} kind="earning" rows={rows} />
          <ItemSection month={month} kind="deduction" rows={rows} />
        </>
      )}
    </Screen>
  );
}
