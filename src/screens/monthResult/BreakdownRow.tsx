import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ValueRow } from '../../components/ValueRow';
import { useTranslator } from '../../hooks/useTranslator';
import { describeBreakdownLine } from '../../locales/describeBreakdownLine';
import type { BreakdownLine } from '../../payroll/breakdown';
import type { MonthCalculation } from '../../payroll/types';
import { createStyles } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { explainLine } from './explainLine';

interface LineProps {
  calculation: MonthCalculation;
  line: BreakdownLine;
  isExpanded: boolean;
}

function Formula({ calculation, line }: Omit<LineProps, 'isExpanded'>): ReactNode {
  const styles = useStyles();
  const { rule, steps } = explainLine(useTranslator(), calculation, line);
  return (
    <View testID={`formula-${line.key}`} style={styles.formula}>
      <Text variant="caption" color="blue" weight="semibold">
        {rule}
      </Text>
      {steps.map((step) => (
        <Text key={step} variant="caption" isNumeric>
          {step}
        </Text>
      ))}
    </View>
  );
}

function Line({ calculation, line, isExpanded }: LineProps): ReactNode {
  const translator = useTranslator();
  const isLoss = line.key === 'absenceCut' || (line.key === 'net' && line.amount < 0);
  return (
    <>
      <ValueRow
        testID={`line-${line.key === 'item' ? line.item.category : line.key}`}
        {...describeBreakdownLine(translator, line)}
        value={translator.formatMoney(line.amount)}
        valueColor={isLoss ? 'red' : undefined}
        emphasis={line.emphasis}
      />
      {isExpanded && <Formula calculation={calculation} line={line} />}
    </>
  );
}

interface BreakdownRowProps extends Omit<LineProps, 'isExpanded'> {
  /** The smaller lines that lead to `line`. They expand together with it. */
  notes: BreakdownLine[];
}

/** A line that shows its formula when it is tapped. */
export function BreakdownRow({ calculation, line, notes }: BreakdownRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Line calculation={calculation} line={line} isExpanded={isExpanded} />
      {notes.length > 0 && (
        <View style={styles.notes}>
          {notes.map((note) => (
            <Line key={note.key} calculation={calculation} line={note} isExpanded={isExpanded} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  formula: {
    gap: 2,
    marginBottom: SPACING.sm,
    padding: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.blue.tint,
  },
  notes: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
}));
