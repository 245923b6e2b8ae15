import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { isPassphraseLongEnough, MIN_PASSPHRASE_LENGTH, normalizePassphrase } from '../../backup/passphrase';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useHaptics } from '../../hooks/useHaptics';
import { useTranslator } from '../../hooks/useTranslator';
import type { Translator } from '../../locales/translator';
import type { ScreenProps } from '../../navigation/routes';
import { exportBackup } from '../../store/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { PassphraseField } from './PassphraseField';
import { PassphraseFormLayout } from './PassphraseFormLayout';
import { useBackupOperation } from './useBackupOperation';

interface ExportValues {
  passphrase: string;
  repetition: string;
}

function createExportSchema(t: Translator['t']): z.ZodType<ExportValues, ExportValues> {
  return z
    .object({
      passphrase: z
        .string()
        .refine(isPassphraseLongEnough, t('backup.passphrase.tooShort', { count: MIN_PASSPHRASE_LENGTH })),
      repetition: z.string(),
    })
    .refine((values) => normalizePassphrase(values.passphrase) === normalizePassphrase(values.repetition), {
      path: ['repetition'],
      error: t('backup.passphrase.mismatch'),
    });
}

export function BackupExportScreen({ navigation }: ScreenProps<'BackupExport'>): ReactNode {
  const { t } = useTranslator();
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const operation = useBackupOperation('backup.export.failed');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createExportSchema(t)),
    defaultValues: { passphrase: '', repetition: '' },
  });

  const submitForm = handleSubmit(({ passphrase }) =>
    operation.run(async (options) => {
      await dispatch(exportBackup(passphrase, options));
      playHaptic('success');
      navigation.goBack();
      showToast({ type: 'success', message: t('backup.export.done'), detail: t('backup.export.doneDetail') });
    }),
  );

  return (
    <PassphraseFormLayout
      title={t('backup.export.title')}
      progressTitle={t('backup.export.progress')}
      operation={operation}
      submitButton={<Button icon="share-outline" label={t('backup.export.submit')} onPress={submitForm} />}
    >
      {operation.errorMessage !== undefined && <Notice hue="red" message={operation.errorMessage} />}
      <Notice icon="key" title={t('backup.export.warningTitle')} message={t('backup.export.warning')} />
      <Card>
        <PassphraseField
          control={control}
          name="passphrase"
          label={t('backup.passphrase.label')}
          hint={t('backup.passphrase.hint', { count: MIN_PASSPHRASE_LENGTH })}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('repetition')}
        />
        <PassphraseField
          control={control}
          name="repetition"
          label={t('backup.passphrase.repeatLabel')}
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </PassphraseFormLayout>
  );
}
