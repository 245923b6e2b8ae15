import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '../../../components/ChoiceChips';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTranslator } from '../../../hooks/useTranslator';
import { PAYSLIP_LINE_KEYS, type PayslipLineKey, type UnmatchedLine } from '../../../payslip/types';
import { SPACING } from '../../../theme/tokens';
import type { ReviewForm } from './useReviewForm';

export function UnmatchedLines({ lines, review }: { lines: UnmatchedLine[]; review: ReviewForm }): ReactNode {
  const { t, formatMoney } = useTranslator();
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const describeKey = (key: PayslipLineKey | null): string =>
    t(key === null ? 'payslip.review.notMapped' : `payroll.lines.${key}`);
  const options = [null, ...PAYSLIP_LINE_KEYS].map((value) => ({ value, label: describeKey(value) }));

  function renderLine({ label, normalizedLabel, amount }: UnmatchedLine, index: number): ReactNode {
    const lineKey =
      review.mappings.find((mapping) => mapping.normalizedLabel === normalizedLabel)?.lineKey ?? null;
    const isExpanded = index === expandedIndex;
    return (
      <View key={index} style={isExpanded && styles.expanded}>
        <ListRow
          title={label}
          subtitle={describeKey(lineKey)}
          value={formatMoney(amount)}
          onPress={() => setExpandedIndex(isExpanded ? null : index)}
        />
        {isExpanded && (
          <ChoiceChips
            label={label}
            options={options}
            value={lineKey}
            onChange={(key) => {
              review.mapLabel(normalizedLabel, key);
              setExpandedIndex(null);
            }}
          />
        )}
      </View>
    );
  }

  return (
    <Section title={t('payslip.review.unmatched')} footnote={t('payslip.review.unmatchedNote')}>
      <ListCard>{lines.map(renderLine)}</ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingBottom: SPACING.md },
});
