import type { ReactNode } from 'react';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { useLedger } from '../../../hooks/useLedger';
import { useTranslator } from '../../../hooks/useTranslator';
import type { ScreenProps } from '../../../navigation/routes';
import { convertRateToPercent } from '../../../payroll/money';
import { formatRuleValue, PENSION_APPEARANCE, RULE_DEFINITIONS, type RuleName } from './ruleDefinitions';

export function WorkplaceRulesScreen({ navigation }: ScreenProps<'WorkplaceRules'>): ReactNode {
  const translator = useTranslator();
  const { t, formatPercent } = translator;
  const { profile } = useLedger().records;

  function renderRule(name: RuleName): ReactNode {
    const { icon, hue } = RULE_DEFINITIONS[name];
    return (
      <ListRow
        icon={icon}
        hue={hue}
        title={t(`workplaceRules.${name}.title`)}
        subtitle={formatRuleValue(translator, name, profile[name])}
        onPress={() => navigation.navigate('WorkplaceRule', { name })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('workplaceRules.title')} />}>
      <Notice hue="blue" icon="bulb" message={t('workplaceRules.introduction')} />
      <Section title={t('workplaceRules.sections.schedule')}>
        <ListCard>
          {renderRule('weeklyRestDay')}
          {renderRule('weeklyWorkDayCount')}
        </ListCard>
      </Section>
      <Section title={t('workplaceRules.sections.personal')}>
        <ListCard>
          <ListRow
            {...PENSION_APPEARANCE}
            title={t('workplaceRules.pensionRate.title')}
            subtitle={
              profile.pensionRate === 0
                ? t('workplaceRules.pensionRate.none')
                : formatPercent(convertRateToPercent(profile.pensionRate))
            }
            onPress={() => navigation.navigate('PensionRate')}
          />
          {renderRule('isRetired')}
          {renderRule('disabilityDegree')}
        </ListCard>
      </Section>
      <Section title={t('workplaceRules.sections.payroll')}>
        <ListCard>
          {renderRule('holidayPayMode')}
          {renderRule('sickPayMode')}
          {renderRule('absenceDayBasis')}
          {renderRule('netContractBasis')}
          {renderRule('exemptionBasis')}
        </ListCard>
      </Section>
    </Screen>
  );
}
