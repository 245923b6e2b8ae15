import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../hooks/useTranslator';
import { useTheme } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

/** Keeps the date in an exported file's name visible on a 320 pt screen. */
const MAX_FILE_NAME_SCALE = 1.3;

export function PickedFileCard({ fileName, onPress }: { fileName: string; onPress: () => void }): ReactNode {
  const { t } = useTranslator();
  const { hasLargeText } = useTheme();
  return (
    <Touchable onPress={() => onPress()}>
      <Card style={styles.card}>
        {!hasLargeText && <IconDisc icon="document-lock" hue="green" />}
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={1} maxScale={MAX_FILE_NAME_SCALE}>
            {fileName}
          </Text>
          <Text variant="caption" weight="semibold" color="blue" maxScale={1.5}>
            {t('backup.restore.changeFile')}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
