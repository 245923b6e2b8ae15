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
  const appearanceWithoutBackup = hasProfile ? APPEARANCES.noBackup : APPEARANCES.noProfile;
  const titleWithoutBackup = t(hasProfile ? 'backup.status.none' : 'backup.status.welcomeTitle');

  return (
    <Card>
      <View style={styles.row}>
        <IconDisc
          size={52}
          {...(lastBackupDate === null ? appearanceWithoutBackup : APPEARANCES.hasBackup)}
        />
        <View accessible style={styles.texts}>
          {lastBackupDate !== null && (
            <Text variant="caption" color="secondary">
              {t('backup.status.lastBackup')}
            </Text>
          )}
          <Text variant="title">
            {lastBackupDate === null ? titleWithoutBackup : formatDate(lastBackupDate)}
          </Text>
        </View>
      </View>
      <Text color="secondary">
        {t(hasProfile ? 'backup.status.message' : 'backup.status.welcomeMessage')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
