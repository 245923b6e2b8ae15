import { type ReactNode, useMemo, useState } from 'react';

import { Notice } from '../../../components/Notice';
import { MissingTablesNotice } from '../../../components/profile/MissingTablesNotice';
import { RadioList } from '../../../components/RadioList';
import { Section } from '../../../components/Section';
import { useLedger } from '../../../hooks/useLedger';
import { useSaveAndClose } from '../../../hooks/useSaveAndClose';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ScreenProps } from '../../../navigation/routes';
import { createExampleContext } from '../../../payroll/ruleExamples';
import { updateProfile } from '../../../records/profileChanges';
import { ClosedMonthsNotice } from '../ClosedMonthsNotice';
import { FormScreen } from '../FormScreen';
import { useEmployedMonth } from '../useEmployedMonth';
import { formatRuleValue, RULE_DEFINITIONS } from './ruleDefinitions';
import { RuleExplanation } from './RuleExplanation';

/** Explains one rule, and shows what each of its values does to the user's own pay. */
export function WorkplaceRuleScreen({ route }: ScreenProps<'WorkplaceRule'>): ReactNode {
  const { name } = route.params;
  const { icon, hue, values, describeExample, hasSharedExample } = RULE_DEFINITIONS[name];
  const translator = useTranslator();
  const { t } = translator;
  const ledger = useLedger();
  const month = useEmployedMonth();
  const savedValue = ledger.records.profile[name];
  const [selectedValue, setSelectedValue] = useState(savedValue);
  const saveAndClose = useSaveAndClose(selectedValue !== savedValue);

  const examples = useMemo(
    () =>
      (hasSharedExample ? values.slice(0, 1) : values).map((value) => {
        const context = createExampleContext(ledger, month, { [name]: value });
        return context && describeExample(translator, context);
      }),
    [describeExample, hasSharedExample, ledger, month, name, translator, values],
  );
  const [firstExample] = examples;
  const scenario = t(`workplaceRules.${name}.scenario`);

  const radioList = (
    <RadioList
      label={t(`workplaceRules.${name}.title`)}
      options={values.map((value, index) => ({
        value,
        label: formatRuleValue(translator, name, value),
        detail: hasSharedExample ? undefined : examples[index],
      }))}
      value={selectedValue}
      onChange={setSelectedValue}
    />
  );

  return (
    <FormScreen
      title={t(`workplaceRules.${name}.title`)}
      onSave={() => saveAndClose(updateProfile({ [name]: selectedValue }), { message: t('settings.saved') })}
    >
      <RuleExplanation name={name} icon={icon} hue={hue} />
      {firstExample === undefined && <MissingTablesNotice month={month} />}
      {firstExample === undefined || hasSharedExample ? (
        radioList
      ) : (
        <Section title={scenario}>{radioList}</Section>
      )}
      {firstExample !== undefined && hasSharedExample && (
        <Notice hue="green" icon="trending-up" title={firstExample} message={scenario} />
      )}
      <ClosedMonthsNotice />
    </FormScreen>
  );
}
