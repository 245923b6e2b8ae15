import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { type Hue, SPACING } from '../../theme/tokens';

const SECTIONS = {
  disclaimer: [
    { key: 'disclaimer.independence', icon: 'flag', hue: 'indigo' },
    { key: 'disclaimer.figures', icon: 'library', hue: 'blue' },
    { key: 'disclaimer.advice', icon: 'information-circle', hue: 'orange' },
  ],
  privacy: [
    { key: 'privacy.records', icon: 'phone-portrait', hue: 'green' },
    { key: 'privacy.payslips', icon: 'scan', hue: 'blue' },
    { key: 'privacy.metrics', icon: 'pulse', hue: 'orange' },
    { key: 'privacy.purchases', icon: 'card', hue: 'indigo' },
    { key: 'privacy.control', icon: 'lock-closed', hue: 'teal' },
  ],
  terms: [
    { key: 'terms.licence', icon: 'document-text', hue: 'blue' },
    { key: 'terms.subscriptions', icon: 'repeat', hue: 'indigo' },
    { key: 'terms.lifetime', icon: 'infinite', hue: 'green' },
    { key: 'terms.refunds', icon: 'arrow-undo', hue: 'teal' },
    { key: 'terms.lapse', icon: 'cloud-offline', hue: 'orange' },
  ],
} as const satisfies Record<string, { key: string; icon: IconName; hue: Hue }[]>;

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslator();
  const { document } = route.params;
  return (
    <Screen header={<ScreenHeader title={t(`legal.${document}.title`)} />}>
      {SECTIONS[document].map(({ key, icon, hue }) => (
        <Card key={key}>
          <View style={styles.headingRow}>
            <IconDisc icon={icon} hue={hue} />
            <Text role="heading" variant="headline" style={styles.heading}>
              {t(`legal.${key}.heading`)}
            </Text>
          </View>
          <Text color="secondary">{t(`legal.${key}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
});
