import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useLedger } from '../../hooks/useLedger';
import { useTranslator } from '../../hooks/useTranslator';
import { describeMonthNotice } from '../../locales/describeMonthNotice';
import { describeRefusal } from '../../locales/describeRefusal';
import type { ScreenProps } from '../../navigation/routes';
import { BREAKDOWN_SECTIONS, createBreakdown } from '../../payroll/breakdown';
import { getMonthKey } from '../../payroll/dates';
import { isCalculated } from '../../payroll/ledger';
import { listMonthNotices } from '../../payroll/notices';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { BreakdownRow } from './BreakdownRow';
import { MonthResultActions } from './MonthResultActions';
import { NetSummaryCard } from './NetSummaryCard';
import { ReopenRow } from './ReopenRow';

export function MonthResultScreen({ navigation, route }: ScreenProps<'MonthResult'>): ReactNode {
  const { month } = route.params;
  const translator = useTranslator();
  const { t, formatMonth } = translator;
  const ledger = useLedger();
  const isFuture = month > getMonthKey(useAppSelector(selectToday));
  const isPro = useAppSelector(selectIsPro);
  const calculation = ledger.getMonth(month);

  if (!isCalculated(calculation)) {
    return (
      <Screen header={<ScreenHeader title={formatMonth(month)} />}>
        <EmptyState
          icon="calculator"
          hue="orange"
          title={describeRefusal(translator, calculation.state, month)}
        />
      </Screen>
    );
  }

  const breakdown = createBreakdown(calculation);
  const notes = breakdown.statutory.filter((line) => line.emphasis === 'note');
  const netLine = breakdown.other.find((line) => line.key === 'net')!;
  const footnotes = {
    earnings: t('monthResult.hint'),
    statutory: undefined,
    other: t('payroll.disclaimer'),
  };
  const exportButton = (
    <IconButton
      icon="share-outline"
      label={t('monthResult.export')}
      onPress={() => navigation.navigate('Export', { month })}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={formatMonth(month)} actions={exportButton} />}
      footer={
        <MonthResultActions
          month={month}
          isClosed={calculation.state === 'closed'}
          isFuture={isFuture}
          isPro={isPro}
        />
      }
    >
      <NetSummaryCard calculation={calculation} isFuture={isFuture} />
      {calculation.state === 'closed' && <ReopenRow month={month} />}
      {isFuture && (
        <Notice hue="blue" icon="time" message={describeRefusal(translator, 'futureMonth', month)} />
      )}
      {listMonthNotices(ledger, calculation).map((notice) => (
        <Notice key={notice.type} message={describeMonthNotice(translator, notice)} />
      ))}
      {BREAKDOWN_SECTIONS.map((section) => (
        <Section key={section} title={t(`payroll.sections.${section}`)} footnote={footnotes[section]}>
          <ListCard>
            {breakdown[section]
              .filter((line) => line.emphasis !== 'note' && line !== netLine)
              .map((line) => (
                <BreakdownRow
                  key={line.key === 'item' ? `${line.item.source}-${line.item.id}` : line.key}
                  calculation={calculation}
                  line={line}
                  notes={line.key === 'incomeTax' ? notes : []}
                />
              ))}
          </ListCard>
          {section === 'other' && (
            <ListCard>
              <BreakdownRow calculation={calculation} line={netLine} notes={[]} />
            </ListCard>
          )}
        </Section>
      ))}
      {!isPro && !isFuture && (
        <ListCard hue="indigo">
          <ListRow
            title={t('monthResult.proTitle')}
            subtitle={t('monthResult.proHint')}
            trailing={<Badge icon="lock-closed" color="indigo" label={t('common.pro')} />}
            onPress={() => navigation.navigate('PayslipCheck', { month })}
          />
        </ListCard>
      )}
    </Screen>
  );
}
