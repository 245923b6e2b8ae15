import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { FormTextField } from '../../../components/FormFields';
import { ListCard } from '../../../components/ListCard';
import { MissingTablesNotice } from '../../../components/profile/MissingTablesNotice';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import { createDecimalField, createOptionalField } from '../../../forms/fields';
import { useLedger } from '../../../hooks/useLedger';
import { useSaveAndClose } from '../../../hooks/useSaveAndClose';
import { useTranslator } from '../../../hooks/useTranslator';
import { convertPercentToRate, convertRateToPercent } from '../../../payroll/money';
import { createExampleContext } from '../../../payroll/ruleExamples';
import { LIMITS } from '../../../records/fieldSchemas';
import { updateProfile } from '../../../records/profileChanges';
import { ClosedMonthsNotice } from '../ClosedMonthsNotice';
import { FormScreen } from '../FormScreen';
import { useEmployedMonth } from '../useEmployedMonth';
import { PENSION_APPEARANCE } from './ruleDefinitions';
import { RuleExplanation } from './RuleExplanation';

const USUAL_RATE = 0.03;
const PERCENT_LIMITS = {
  min: convertRateToPercent(LIMITS.rate.min),
  max: convertRateToPercent(LIMITS.rate.max),
};

export function PensionRateScreen(): ReactNode {
  const translator = useTranslator();
  const { t, formatMoney, formatNumber, formatPercent } = translator;
  const ledger = useLedger();
  const month = useEmployedMonth();
  const formatRateInput = (rate: number): string => formatNumber(convertRateToPercent(rate));
  const schema = z.object({
    pensionRate: createOptionalField(createDecimalField(translator, PERCENT_LIMITS)).transform((percent) =>
      convertPercentToRate(percent ?? 0),
    ),
  });
  const { control, formState, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { pensionRate: formatRateInput(ledger.records.profile.pensionRate) },
  });
  const draft = schema.safeParse(useWatch({ control })).data;
  const result = draft && createExampleContext(ledger, month, draft)?.sample.result;
  const saveAndClose = useSaveAndClose(formState.isDirty);

  return (
    <FormScreen
      title={t('workplaceRules.pensionRate.title')}
      onSave={handleSubmit((fields) => saveAndClose(updateProfile(fields), { message: t('settings.saved') }))}
    >
      <RuleExplanation name="pensionRate" {...PENSION_APPEARANCE} />
      <Card>
        <ChoiceChips
          label={t('workplaceRules.pensionRate.presets')}
          options={[
            { value: 0, label: t('workplaceRules.pensionRate.none') },
            { value: USUAL_RATE, label: formatPercent(convertRateToPercent(USUAL_RATE)) },
          ]}
          value={draft?.pensionRate ?? NaN}
          onChange={(rate) =>
            setValue('pensionRate', formatRateInput(rate), { shouldDirty: true, shouldValidate: true })
          }
        />
        <FormTextField
          control={control}
          name="pensionRate"
          label={t('workplaceRules.pensionRate.field')}
          format="decimal"
          suffix="%"
        />
      </Card>
      {result && (
        <Section title={t('workplaceRules.pensionRate.scenario')}>
          <ListCard>
            <ValueRow
              label={t('payroll.lines.pensionContribution')}
              value={formatMoney(-result.pensionContribution)}
            />
            <ValueRow label={t('payroll.takeHome')} value={formatMoney(result.net)} emphasis="total" />
          </ListCard>
        </Section>
      )}
      {draft && !result && <MissingTablesNotice month={month} />}
      <ClosedMonthsNotice />
    </FormScreen>
  );
}
