import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSaveRecords } from '../../../hooks/useSaveRecords';
import { useTranslator } from '../../../hooks/useTranslator';
import { describeCause, listDistinctAlternatives } from '../../../locales/describePayslipCheck';
import type { MonthKey } from '../../../payroll/dates';
import type { Explanation, Finding } from '../../../payslip/causes/findCauses';
import { findAdoptableSetting } from '../../../payslip/setting';
import { adoptSetting, revertSetting } from '../../../records/payslipChanges';
import { useAppSelector } from '../../../store/hooks';
import { selectRecords } from '../../../store/selectors';
import { createStyles } from '../../../theme/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../../theme/tokens';
import { ActionNotice } from '../ActionNotice';

interface Adoption {
  note: string;
  action: { label: string; onPress: () => void };
}

function useAdoption(explanation: Explanation, month: MonthKey): Adoption | undefined {
  const { t } = useTranslator();
  const records = useAppSelector(selectRecords);
  const saveRecords = useSaveRecords();
  const setting = findAdoptableSetting(explanation, month);
  return (
    setting && {
      note: t(`payslip.result.adoptNotes.${setting.kind}`),
      action: {
        label: t('payslip.result.adopt'),
        onPress: () =>
          saveRecords(adoptSetting(month, setting), {
            message: t('payslip.result.adopted'),
            undoChange: revertSetting(month, setting, records),
          }),
      },
    }
  );
}

function Alternative({ explanation, month }: { explanation: Explanation; month: MonthKey }): ReactNode {
  const styles = useStyles();
  const { title, detail } = describeCause(useTranslator(), explanation.cause);
  const adoption = useAdoption(explanation, month);
  return (
    <View style={styles.alternative}>
      <Text weight="semibold">{title}</Text>
      <Text variant="caption" color="secondary">
        {adoption ? `${detail} ${adoption.note}` : detail}
      </Text>
      {adoption && (
        <Button
          variant="tinted"
          isCompact
          {...adoption.action}
          accessibilityLabel={`${adoption.action.label}: ${title}`}
          style={styles.button}
        />
      )}
    </View>
  );
}

interface FindingNoticeProps {
  finding: Finding;
  month: MonthKey;
  /** True when this finding alone accounts for differences in other lines. */
  explainsOtherLines: boolean;
}

export function FindingNotice({ finding, month, explainsOtherLines }: FindingNoticeProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslator();
  const { t } = translator;
  const [showsAlternatives, setShowsAlternatives] = useState(false);
  const { title, detail } = describeCause(translator, finding.cause);
  const adoption = useAdoption(finding, month);
  const alternatives = listDistinctAlternatives(translator, finding);
  const sentences = [
    detail,
    finding.originKey === null && t('payslip.result.inferred'),
    explainsOtherLines && t('payslip.result.othersFollow'),
    finding.cause.kind === 'unknownCumulativeBase' && t('payslip.result.enterCumulativeBase'),
    adoption?.note,
  ];
  return (
    <View>
      <ActionNotice
        icon="bulb"
        title={title}
        message={sentences.filter(Boolean).join(' ')}
        action={adoption?.action}
      />
      {alternatives.length > 0 && (
        <Touchable
          aria-expanded={showsAlternatives}
          onPress={() => setShowsAlternatives(!showsAlternatives)}
          style={[styles.disclosure, !showsAlternatives && styles.collapsed]}
        >
          <Text variant="caption" weight="semibold" color="blue" style={styles.disclosureText}>
            {t('payslip.result.alternatives', { count: alternatives.length })}
          </Text>
          <Icon name={showsAlternatives ? 'chevron-up' : 'chevron-down'} size={16} color="blue" />
        </Touchable>
      )}
      {showsAlternatives &&
        alternatives.map((explanation, index) => (
          <Alternative key={index} explanation={explanation} month={month} />
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disclosure: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  // The target's height already leaves space below the text.
  collapsed: { marginBottom: -SPACING.md },
  disclosureText: { flex: 1 },
  alternative: { gap: 2, paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.separator },
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs },
}));
