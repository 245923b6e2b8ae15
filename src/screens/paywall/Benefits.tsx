import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { SPACING } from '../../theme/tokens';

const BENEFITS = [
  { key: 'payslip', icon: 'scan', hue: 'blue' },
  { key: 'forecast', icon: 'trending-up', hue: 'indigo' },
  { key: 'severance', icon: 'briefcase', hue: 'green' },
  { key: 'backup', icon: 'lock-closed', hue: 'teal' },
  { key: 'noAds', icon: 'eye-off', hue: 'orange' },
] as const;

export function Benefits(): ReactNode {
  const { t } = useTranslator();
  return (
    <ListCard>
      {BENEFITS.map(({ key, icon, hue }) => (
        <View key={key} style={styles.row}>
          <IconDisc icon={icon} hue={hue} size={32} />
          <Text style={styles.label}>{t(`pro.benefits.${key}`)}</Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 6 },
  label: { flex: 1 },
});
