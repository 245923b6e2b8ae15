import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { useTranslator } from '../../../hooks/useTranslator';
import type { Appearance } from '../../../theme/payrollAppearance';
import { SPACING } from '../../../theme/tokens';
import type { RuleName } from './ruleDefinitions';

export function RuleExplanation({
  name,
  icon,
  hue,
}: Appearance & { name: RuleName | 'pensionRate' }): ReactNode {
  const { t } = useTranslator();
  return (
    <Card>
      <View style={styles.heading}>
        <IconDisc icon={icon} hue={hue} size={44} />
        <Text role="heading" variant="headline" maxScale={1.4} style={styles.question}>
          {t(`workplaceRules.${name}.question`)}
        </Text>
      </View>
      <Text color="secondary">{t(`workplaceRules.${name}.explanation`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  question: { flex: 1 },
});
