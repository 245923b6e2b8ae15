import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../hooks/useTranslator';
import type { Appearance } from '../../../theme/payrollAppearance';
import type { RuleName } from './ruleDefinitions';

export function RuleExplanation({
  name,
  icon,
  hue,
}: Appearance & { name: RuleName | 'pensionRate' }): ReactNode {
  const { t } = useTranslator();
  return (
    <Card>
      <IconDisc icon={icon} hue={hue} size={44} />
      <Text role="heading" variant="headline">
        {t(`workplaceRules.${name}.question`)}
      </Text>
      <Text color="secondary">{t(`workplaceRules.${name}.explanation`)}</Text>
    </Card>
  );
}
