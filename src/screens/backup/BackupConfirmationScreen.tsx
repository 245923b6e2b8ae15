import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useConfirm } from '../../hooks/useConfirm';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { toDateKey } from '../../payroll/dates';
import { restoreBackup } from '../../store/backupThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasProfile } from '../../store/selectors';
import { useTheme } from '../../theme/theme';
import { BackupContents } from './BackupContents';
import { useBackupOperation } from './useBackupOperation';

export function BackupConfirmationScreen({
  navigation,
  route,
}: ScreenProps<'BackupConfirmation'>): ReactNode {
  const { backup } = route.params;
  const { t, formatDate } = useTranslator();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const playHaptic = useHaptics();
  const hasProfile = useAppSelector(selectHasProfile);
  const operation = useBackupOperation('backup.restore.failed');
  const date = formatDate(toDateKey(new Date(backup.createdAt)));
  const isRunning = operation.progress !== null;

  /** On a phone without a profile, the navigator itself switches to Month when the profile appears. */
  async function restoreRecords(): Promise<void> {
    await dispatch(restoreBackup(backup));
    playHaptic('success');
    showToast({ type: 'success', message: t('backup.restore.done') });
  }

  async function replaceRecords(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('backup.restore.confirmTitle'),
      message: t('backup.restore.confirmMessage', { date }),
      confirmLabel: t('backup.restore.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await restoreRecords();
      navigation.popTo('Tabs', { screen: 'Month' });
    }
  }

  return (
    <Sheet title={t('backup.restore.contentsTitle')} subtitle={t('backup.restore.createdOn', { date })}>
      <BackupContents records={backup.records} />
      {operation.errorMessage !== undefined && <Notice hue="red" message={operation.errorMessage} />}
      {hasProfile ? (
        <Card hue="red">
          <Text variant="headline" color="red">
            {t('backup.restore.replaceTitle')}
          </Text>
          <Text>{t('backup.restore.replaceMessage')}</Text>
          <Button
            variant="tinted"
            hue="red"
            icon="swap-horizontal"
            label={t('backup.restore.replace')}
            isLoading={isRunning}
            onPress={() => operation.run(replaceRecords)}
            style={{ backgroundColor: colors.card }}
          />
        </Card>
      ) : (
        <Button
          icon="download-outline"
          label={t('backup.restore.restore')}
          isLoading={isRunning}
          onPress={() => operation.run(restoreRecords)}
        />
      )}
    </Sheet>
  );
}
