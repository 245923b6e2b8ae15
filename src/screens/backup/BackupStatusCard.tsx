import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { selectLastBackupDate } from '../../store/backupThunks';
import { useAppSelector } from '../../store/hooks';
import { selectHasProfile } from '../../store/selectors';
import { SPACING } from '../../theme/tokens';

const APPEARANCES = {
  noProfile: { icon: 'phone-portrait', hue: 'indigo' },
  noBackup: { icon: 'shield-outline', hue: 'orange' },
  hasBackup: { icon: 'shield-checkmark', hue: 'green' },
} as const;

export function BackupStatusCard(): ReactNode {
  const { t, formatDate } = useTranslator();
  const hasProfile = useAppSelector(selectHasProfile);
  const lastBackupDate = useAppSelector(selectLastBackupDate);
  const statusWithoutBackup = hasProfile ? 'noBackup' : 'noProfile';
  const status = lastBackupDate === null ? statusWithoutBackup : 'hasBackup';

  return (
    <Card>
      <View style={styles.row}>
        <IconDisc size={52} {...APPEARANCES[status]} />
        <View accessible style={styles.texts}>
          {lastBackupDate !== null && (
            <Text variant="caption" color="secondary">
              {t('backup.status.hasBackup.title')}
            </Text>
          )}
          <Text variant="title">
            {lastBackupDate === null ? t(`backup.status.${status}.title`) : formatDate(lastBackupDate)}
          </Text>
        </View>
      </View>
      <Text color="secondary">{t(`backup.status.${status}.message`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
