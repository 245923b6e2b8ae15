import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../hooks/useTranslator';
import { createStyles, useTheme } from '../../theme/theme';
import { type Hue, RADII, SPACING } from '../../theme/tokens';

export type SourceChoice = 'camera' | 'library' | 'pdf' | 'manual';

const TILES: { choice: SourceChoice; icon: IconName; hue: Hue }[] = [
  { choice: 'pdf', icon: 'document-text', hue: 'indigo' },
  { choice: 'camera', icon: 'camera', hue: 'blue' },
  { choice: 'library', icon: 'images', hue: 'teal' },
  { choice: 'manual', icon: 'create', hue: 'orange' },
];

export function SourceTiles({ onChoose }: { onChoose: (choice: SourceChoice) => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslator();
  return (
    <View style={styles.grid}>
      {TILES.map(({ choice, icon, hue }) => (
        <Touchable
          key={choice}
          onPress={() => onChoose(choice)}
          style={[styles.tile, { backgroundColor: colors[hue].tint }]}
        >
          <Icon name={icon} size={26} color={hue} />
          <View>
            <Text weight="semibold">{t(`payslip.start.${choice}`)}</Text>
            <Text variant="caption" color="secondary">
              {t(`payslip.start.${choice}Detail`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ hasLargeText }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: hasLargeText ? '100%' : '40%',
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADII.card,
  },
}));
