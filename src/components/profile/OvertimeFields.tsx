import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { createOvertimeSchema, type OvertimeValues } from '../../forms/profileSchemas';
import { useTranslator } from '../../hooks/useTranslator';
import type { Ledger } from '../../payroll/ledger';
import { MULTIPLIER_KEYS } from '../../payroll/profile';
import { calculateOvertimeEffect, calculateSampleMonth, deriveLedger } from '../../payroll/sampleMonth';
import { OVERTIME_TYPES, type OvertimeType } from '../../payroll/types';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentMonth } from '../../store/selectors';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { Card } from '../Card';
import { FormTextField } from '../FormFields';
import { Text } from '../Text';

/** The multipliers and the standard hours, with what one hour of each type pays this month. */
export function OvertimeFields({ ledger }: { ledger: Ledger }): ReactNode {
  const translator = useTranslator();
  const { t, formatMoney } = translator;
  const { hasLargeText } = useTheme();
  const month = useAppSelector(selectCurrentMonth);
  const { control } = useFormContext<OvertimeValues>();
  const settings = createOvertimeSchema(translator).safeParse(useWatch({ control })).data;
  const sample = settings && calculateSampleMonth(deriveLedger(ledger, settings), month);

  function describeMultiplier(type: OvertimeType): { hint: string; hourlyGross?: string } {
    if (type === 'holiday' && ledger.records.profile.holidayPayMode === 'dailyWage') {
      return { hint: t('profile.unusedMultiplier') };
    }
    if (sample === undefined) {
      return { hint: t(`profile.multiplierHints.${type}`) };
    }
    const { gross, net } = calculateOvertimeEffect(sample, type, 1);
    const hint = t('profile.hourlyNet', { amount: formatMoney(net) });
    const hourlyGross = t('profile.hourlyGross', { amount: formatMoney(gross) });
    // Large text leaves no room beside the input.
    return hasLargeText ? { hint: `${hourlyGross}\n${hint}` } : { hint, hourlyGross };
  }

  function renderMultiplier(type: OvertimeType): ReactNode {
    const { hint, hourlyGross } = describeMultiplier(type);
    return (
      <FormTextField
        key={type}
        control={control}
        name={MULTIPLIER_KEYS[type]}
        label={t(`profile.multipliers.${type}`)}
        hint={hint}
        format="decimal"
        prefix="×"
        trailing={
          hourlyGross !== undefined && (
            <View style={styles.hourlyGross}>
              <Text weight="semibold" color="orange" maxScale={1} isNumeric>
                {hourlyGross}
              </Text>
            </View>
          )
        }
      />
    );
  }

  return (
    <>
      <Card>{OVERTIME_TYPES.map(renderMultiplier)}</Card>
      <Card>
        <FormTextField
          control={control}
          name="standardHours"
          label={t('profile.standardHours')}
          hint={t('profile.standardHoursHint')}
          format="integer"
          suffix={t('profile.hoursUnit')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // Overlays the input so that its width stays constant. Android applies `selectTextOnFocus` again when a
  // focused input is first resized, and the next key would then replace the digits typed so far.
  hourlyGross: { position: 'absolute', right: SPACING.md, pointerEvents: 'none' },
});
