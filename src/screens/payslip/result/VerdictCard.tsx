import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/IconDisc';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../hooks/useTranslator';
import { describeInconsistencies, describeLineKeys } from '../../../locales/describePayslipCheck';
import type { MonthKey } from '../../../payroll/dates';
import type { PayslipCheck } from '../../../payslip/checkPayslip';
import { exceedsTolerance, listPrintedLines } from '../../../payslip/comparison';
import { SPACING } from '../../../theme/tokens';
import { VERDICT_APPEARANCE } from '../verdictAppearance';
import { FindingNotice } from './FindingNotice';

function VerdictText({ check: { verdict, lines } }: { check: PayslipCheck }): ReactNode {
  const { t } = useTranslator();
  if ('amount' in verdict) {
    return (
      <>
        <Text variant="caption" color="secondary" maxScale={1.5}>
          {t(`payslip.result.${verdict.kind}`)}
        </Text>
        <Amount amount={verdict.amount} isCompact testID="payslip-verdict-amount" />
      </>
    );
  }
  const printedLines = listPrintedLines(lines);
  const hasNet = printedLines.some(({ key }) => key === 'net');
  const titleKey = verdict.kind === 'matches' && !hasNet ? 'matchesWithoutNet' : verdict.kind;
  return (
    <>
      <Text variant="headline" maxScale={1.5}>
        {t(`payslip.result.${titleKey}`)}
      </Text>
      <Text variant="caption" color="secondary" maxScale={1.5}>
        {t(hasNet ? 'payslip.result.netMatches' : 'payslip.result.netAbsent')}{' '}
        {t('payslip.result.comparedCount', { count: printedLines.length })}
      </Text>
    </>
  );
}

function UnexplainedNotice({ check }: { check: PayslipCheck }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const isPartial = check.findings.length + check.inconsistencies.length > 0;
  const hasOnlyNet = listPrintedLines(check.lines).every(({ key }) => key === 'net');
  const lines = describeLineKeys(translator, check.unexplainedKeys);
  return (
    <Notice
      hue="gray"
      icon="help-circle"
      title={t(isPartial ? 'payslip.result.partlyUnexplainedTitle' : 'payslip.result.unexplainedTitle')}
      message={t(hasOnlyNet ? 'payslip.result.netOnly' : 'payslip.result.unexplained', { lines })}
    />
  );
}

/** The verdict on net pay, and below it whatever accounts for the differences. */
export function VerdictCard({ check, month }: { check: PayslipCheck; month: MonthKey }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const { findings, inconsistencies, unexplainedKeys } = check;
  const differingLineCount = check.lines.filter((line) => exceedsTolerance(line.diff)).length;
  const hasSingleCause =
    findings.length === 1 &&
    inconsistencies.length + unexplainedKeys.length === 0 &&
    !check.isSplitDifferently;
  return (
    <Card>
      <View style={styles.verdict}>
        <IconDisc {...VERDICT_APPEARANCE[check.verdict.kind]} size={46} />
        <View accessible aria-live="polite" style={styles.texts}>
          <VerdictText check={check} />
        </View>
      </View>
      {findings.map((finding, index) => (
        <FindingNotice
          key={index}
          finding={finding}
          month={month}
          explainsOtherLines={hasSingleCause && finding.originKey !== null && differingLineCount > 1}
        />
      ))}
      {inconsistencies.length > 0 && (
        <Notice
          icon="calculator"
          title={t('payslip.result.inconsistentTitle')}
          message={describeInconsistencies(translator, inconsistencies)}
        />
      )}
      {check.isSplitDifferently && (
        <Notice hue="blue" title={t('payslip.result.splitTitle')} message={t('payslip.result.split')} />
      )}
      {unexplainedKeys.length > 0 && <UnexplainedNotice check={check} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
