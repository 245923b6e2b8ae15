import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { Touchable } from '../../components/Touchable';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useTranslator';
import { MULTIPLIER_KEYS } from '../../payroll/profile';
import { OVERTIME_TYPES, type OvertimeType, type WorkplaceRules } from '../../payroll/types';
import { LIMITS } from '../../records/fieldSchemas';
import { createStyles } from '../../theme/theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/tokens';
import { type DayDraft, stepHours } from './dayDraft';

const PRESET_HOURS = [1, 2, 2.5, 3, 4, 7.5];

interface OvertimeCardProps {
  draft: DayDraft;
  /** The value of `draft.hoursText`; 0 while `error` is set. */
  hours: number;
  error: string | undefined;
  rules: WorkplaceRules;
  onChange: (fields: Partial<DayDraft>) => void;
}

export function OvertimeCard({ draft, hours, error, rules, onChange }: OvertimeCardProps): ReactNode {
  const { t, formatNumber, formatHours } = useTranslator();
  const playHaptic = useHaptics();
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);

  function selectHours(newHours: number): void {
    setIsTyping(false);
    onChange({ hoursText: formatNumber(newHours) });
  }

  function step(direction: 1 | -1): void {
    playHaptic('selection');
    selectHours(stepHours(hours, direction));
  }

  function describeRate(type: OvertimeType): string {
    const isDailyWage = type === 'holiday' && rules.holidayPayMode === 'dailyWage';
    return isDailyWage ? t('dayEntry.dailyWage') : `×${formatNumber(rules[MULTIPLIER_KEYS[type]])}`;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          size={50}
          label={t('dayEntry.decrease')}
          isDisabled={error !== undefined || hours === LIMITS.hours.min}
          onPress={() => step(-1)}
        />
        <View style={styles.value}>
          {isTyping || error !== undefined ? (
            <View style={[styles.inputFrame, error !== undefined && styles.invalid]}>
              <TextInput
                aria-label={t('dayEntry.hoursField')}
                variant="largeTitle"
                value={draft.hoursText}
                onChangeText={(hoursText) => onChange({ hoursText })}
                onFocus={() => setIsTyping(true)}
                onBlur={() => setIsTyping(false)}
                inputMode="decimal"
                returnKeyType="done"
                autoFocus
                selectTextOnFocus
                style={styles.input}
              />
            </View>
          ) : (
            <Touchable
              aria-label={`${t('dayEntry.hoursField')}: ${formatHours(hours)}`}
              onPress={() => setIsTyping(true)}
              style={styles.hoursButton}
            >
              <Text variant="amount" align="center" maxScale={1.1} isNumeric>
                {formatNumber(hours)}
                <Text
                  variant="headline"
                  weight="bold"
                  maxScale={1.1}
                  isNested
                >{` ${t('dayEntry.hoursUnit', { count: hours })}`}</Text>
              </Text>
            </Touchable>
          )}
          {error === undefined && (
            <Text variant="caption" color="secondary" align="center">
              {t('dayEntry.overtime')}
            </Text>
          )}
        </View>
        <IconButton
          icon="add"
          size={50}
          label={t('dayEntry.increase')}
          isDisabled={error !== undefined || hours === LIMITS.hours.max}
          onPress={() => step(1)}
        />
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="red" align="center">
          {error}
        </Text>
      )}
      <ChoiceChips
        label={t('dayEntry.presets')}
        options={PRESET_HOURS.map((value) => ({ value, label: formatNumber(value) }))}
        value={hours}
        onChange={selectHours}
        isDense
      />
      <SegmentedControl
        label={t('dayEntry.type')}
        options={OVERTIME_TYPES.map((value) => ({
          value,
          label: t(`payroll.overtimeTypes.${value}`),
          detail: describeRate(value),
        }))}
        value={draft.otType}
        onChange={(otType) => onChange({ otType })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: SPACING.md, gap: 10 },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
  hoursButton: { minHeight: MIN_TARGET_SIZE + 6, justifyContent: 'center' },
  inputFrame: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.blue.text,
    backgroundColor: colors.fill,
  },
  invalid: { borderColor: colors.red.text },
  input: { textAlign: 'center' },
}));
