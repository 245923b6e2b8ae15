import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../locales/translator';
import type { Kurus } from '../../payroll/money';
import { type ServiceLength, splitServiceLength } from '../../payroll/serviceLength';
import type { Termination } from '../../payroll/termination';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';

interface SectionProps {
  termination: Termination;
}

function formatServiceLength({ t }: Translator, service: ServiceLength): string {
  const counts = splitServiceLength(service);
  return (['years', 'months', 'days'] as const)
    .filter((unit) => counts[unit] > 0)
    .map((unit) => t(`severance.serviceUnits.${unit}`, { count: counts[unit] }))
    .join(' ');
}

function GrossRow({ amount, formula }: { amount: Kurus; formula: string }): ReactNode {
  const { t, formatMoney } = useTranslator();
  const styles = useStyles();
  return (
    <View>
      <ValueRow label={t('severance.gross')} value={formatMoney(amount)} />
      <View style={styles.formula}>
        <Text variant="caption" color="secondary" isNumeric>
          {formula}
        </Text>
      </View>
    </View>
  );
}

function StampDutyRow({ amount, termination }: SectionProps & { amount: Kurus }): ReactNode {
  const { t, formatMoney, formatPercent } = useTranslator();
  return (
    <ValueRow
      label={t('payroll.lines.stampDuty')}
      detail={formatPercent(termination.stampRatePercent)}
      value={formatMoney(-amount)}
    />
  );
}

function SeveranceSection({ termination }: SectionProps): ReactNode {
  const { t, formatDate, formatMoney, formatNumber } = useTranslator();
  const { severance, service } = termination;
  if (!severance.isEligible) {
    return (
      <Section title={t('severance.severancePay')}>
        <Notice
          icon="hourglass"
          title={t('severance.underOneYear')}
          message={t('severance.underOneYearMessage', { date: formatDate(severance.eligibilityDate) })}
        />
      </Section>
    );
  }
  return (
    <Section title={t('severance.severancePay')} footnote={t('severance.severanceFootnote')}>
      <ListCard testID="severance-pay">
        <ValueRow
          label={t(`severance.ceilings.${severance.ceiling.source}`)}
          detail={t(severance.isCapped ? 'severance.ceilingApplied' : 'severance.ceilingNotReached')}
          value={formatMoney(severance.ceiling.amount)}
        />
        <GrossRow
          amount={severance.gross}
          formula={t('severance.severanceFormula', {
            amount: formatMoney(severance.amountPerYear),
            days: formatNumber(service.totalDayCount),
          })}
        />
        <StampDutyRow amount={severance.stampDuty} termination={termination} />
        <ValueRow
          emphasis="total"
          label={t(severance.isMinimum ? 'severance.minimumNet' : 'severance.net')}
          value={formatMoney(severance.net)}
          valueColor="green"
        />
      </ListCard>
    </Section>
  );
}

function NoticeSection({ termination }: SectionProps): ReactNode {
  const { t, formatMoney, formatPercent } = useTranslator();
  const { notice, basis } = termination;
  return (
    <Section
      title={t('severance.noticePay')}
      footnote={t('severance.noticeFootnote', { base: formatMoney(notice.cumulativeBase) })}
    >
      <ListCard testID="notice-pay">
        <ValueRow
          label={t('severance.noticePeriod')}
          value={t('severance.weeks', { count: notice.weekCount })}
        />
        <GrossRow
          amount={notice.gross}
          formula={t('severance.noticeFormula', { amount: formatMoney(basis), days: notice.dayCount })}
        />
        <ValueRow
          label={t('payroll.lines.incomeTax')}
          detail={notice.taxRatePercents.map(formatPercent).join(', ')}
          value={formatMoney(-notice.incomeTax)}
        />
        <StampDutyRow amount={notice.stampDuty} termination={termination} />
        <ValueRow
          emphasis="total"
          label={t('severance.net')}
          value={formatMoney(notice.net)}
          valueColor="green"
        />
      </ListCard>
    </Section>
  );
}

export function TerminationBreakdown({ termination }: SectionProps): ReactNode {
  const translator = useTranslator();
  const { t, formatMoney } = translator;
  return (
    <>
      <ListCard>
        <ValueRow
          label={t('severance.service')}
          value={formatServiceLength(translator, termination.service)}
        />
        <ValueRow label={t('severance.basis')} value={formatMoney(termination.basis)} />
      </ListCard>
      <SeveranceSection termination={termination} />
      <NoticeSection termination={termination} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  formula: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
}));
