import type { ReactNode } from 'react';

import { ExplanationCard } from '../../../components/ExplanationCard';
import { useTranslator } from '../../../hooks/useTranslator';
import type { Appearance } from '../../../theme/payrollAppearance';
import type { RuleName } from './ruleDefinitions';

interface RuleExplanationProps extends Appearance {
  name: RuleName | 'pensionRate';
}

export function RuleExplanation({ name, ...appearance }: RuleExplanationProps): ReactNode {
  const { t } = useTranslator();
  return (
    <ExplanationCard
      {...appearance}
      heading={t(`workplaceRules.${name}.question`)}
      body={t(`workplaceRules.${name}.explanation`)}
    />
  );
}
