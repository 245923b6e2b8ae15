import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { getValueMaxScale } from '../../../components/getValueMaxScale';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../hooks/useTranslator';
import { describeLineKey, describeLineKeys } from '../../../locales/describePayslipCheck';
import type { PayslipCheck } from '../../../payslip/checkPayslip';
import { exceedsTolerance, listPrintedLines, type PrintedLine } from '../../../payslip/comparison';
import { createStyles } from '../../../theme/theme';
import { RADII, SPACING } from '../../../theme/tokens';

/** More uncompared lines than this are counted rather than named. */
const MAX_NAMED_LINE_COUNT = 4;

function ComparisonRow({ line, isOrigin }: { line: PrintedLine; isOrigin: boolean }): ReactNode {
  const styles = useStyles();
  const translator = useTranslator();
  const { t, formatMoney } = translator;
  const isDifferent = exceedsTolerance(line.diff);
  const label = describeLineKey(translator, line.key);
  const outcome = isDifferent ? formatMoney(line.diff, { showPlus: true }) : t('payslip.result.lineMatches');
  const values = [
    `${t('payslip.result.app')} ${formatMoney(line.appValue)}`,
    `${t('payslip.result.slip')} ${formatMoney(line.slipValue)}`,
  ];
  const originLabels = isOrigin ? [t('payslip.result.origin')] : [];
  return (
    <View
      accessible
      role="group"
      aria-label={[label, outcome, ...values, ...originLabels].join(', ')}
      testID={`comparison-${line.key}`}
      style={[styles.row, isDifferent && styles.different]}
    >
      <View style={styles.line}>
        <Text weight="semibold" style={[styles.label, isDifferent && styles.labelOfDifference]}>
          {label}
        </Text>
        {isDifferent ? (
          <Text weight="semibold" color="red" isNumeric maxScale={1.8}>
            {outcome}
          </Text>
        ) : (
          <Icon name="checkmark-circle" color="green" />
        )}
      </View>
      <View style={styles.line}>
        {values.map((value) => (
          <Text
            key={value}
            variant="caption"
            color="secondary"
            maxScale={getValueMaxScale(value)}
            isNumeric
            style={styles.value}
          >
            {value}
          </Text>
        ))}
      </View>
      {isOrigin && (
        <View style={styles.line}>
          <Badge color="orange" icon="bulb" label={t('payslip.result.origin')} />
        </View>
      )}
    </View>
  );
}

/** `children` are shown between the table and its footnote. */
export function ComparisonTable({
  check,
  children,
}: {
  check: PayslipCheck;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const translator = useTranslator();
  const { t } = translator;
  // A cut that is not printed is compared as part of the base pay, and an amount of zero needs no line.
  const absentKeys = check.lines
    .filter(({ key, slipValue, appValue }) => slipValue === null && appValue !== 0 && key !== 'absenceCut')
    .map(({ key }) => key);
  const absentNote =
    absentKeys.length > MAX_NAMED_LINE_COUNT
      ? t('payslip.result.absentLineCount', { lineCount: absentKeys.length })
      : t('payslip.result.absentLines', { lines: describeLineKeys(translator, absentKeys) });
  const notes = [
    absentKeys.length > 0 && absentNote,
    check.verdict.kind !== 'matches' && t('payslip.result.sign'),
    t('payslip.result.tolerance'),
  ];
  return (
    <Section title={t('payslip.result.lines')} footnote={notes.filter(Boolean).join(' ')}>
      <Card style={styles.card}>
        {listPrintedLines(check.lines).map((line) => (
          <ComparisonRow key={line.key} line={line} isOrigin={check.originKeys.includes(line.key)} />
        ))}
      </Card>
      {children}
    </Section>
  );
}

const useStyles = createStyles(({ colors, hasLargeText }) => ({
  card: { padding: SPACING.xs, gap: 2 },
  row: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.button },
  different: { backgroundColor: colors.red.tint },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexBasis: '50%' },
  labelOfDifference: hasLargeText ? { flexBasis: '100%' } : {},
  value: { minWidth: '48%', maxWidth: '100%' },
}));
