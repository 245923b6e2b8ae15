import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { openBackup, pickBackup, type PickedBackup } from '../../store/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { PassphraseField } from './PassphraseField';
import { PassphraseFormLayout } from './PassphraseFormLayout';
import { PickedFileCard } from './PickedFileCard';
import { useBackupOperation } from './useBackupOperation';

/** Asks for the file, then for its passphrase. It changes no record. */
export function BackupRestoreScreen({ navigation }: ScreenProps<'BackupRestore'>): ReactNode {
  const { t } = useTranslator();
  const dispatch = useAppDispatch();
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);
  const pickOperation = useBackupOperation('backup.restore.readFailed');
  const openOperation = useBackupOperation('backup.restore.openFailed');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ passphrase: z.string().trim().min(1, t('backup.passphrase.required')) }),
    ),
    defaultValues: { passphrase: '' },
  });

  function chooseFile(): Promise<void> {
    openOperation.clearError();
    return pickOperation.run(async () => {
      try {
        setPickedBackup((await dispatch(pickBackup())) ?? pickedBackup);
      } catch (error) {
        setPickedBackup(null);
        throw error;
      }
    });
  }

  function submitForm({ container }: PickedBackup): Promise<unknown> {
    return handleSubmit(({ passphrase }) =>
      openOperation.run(async (options) => {
        const backup = await dispatch(openBackup(container, passphrase, options));
        navigation.navigate('BackupConfirmation', { backup });
      }),
    )();
  }

  return (
    <PassphraseFormLayout
      title={t('backup.restore.title')}
      progressTitle={t('backup.restore.progress')}
      operation={openOperation}
      submitButton={
        pickedBackup === null ? (
          <Button
            icon="folder-open-outline"
            label={t('backup.restore.chooseFile')}
            isLoading={pickOperation.progress !== null}
            onPress={chooseFile}
          />
        ) : (
          <Button
            icon="lock-open-outline"
            label={t('backup.restore.submit')}
            onPress={() => submitForm(pickedBackup)}
          />
        )
      }
    >
      {pickOperation.errorMessage !== undefined && <Notice hue="red" message={pickOperation.errorMessage} />}
      {pickedBackup === null ? (
        <EmptyState
          icon="document-lock"
          title={t('backup.restore.fileTitle')}
          message={t('backup.restore.fileHint')}
        />
      ) : (
        <>
          <PickedFileCard fileName={pickedBackup.fileName} onPress={chooseFile} />
          <Card>
            <PassphraseField
              control={control}
              name="passphrase"
              label={t('backup.passphrase.label')}
              hint={openOperation.errorMessage === undefined ? t('backup.restore.passphraseHint') : undefined}
              onSubmitEditing={() => submitForm(pickedBackup)}
            />
            {openOperation.errorMessage !== undefined && (
              <Notice hue="red" message={openOperation.errorMessage} />
            )}
          </Card>
        </>
      )}
    </PassphraseFormLayout>
  );
}
