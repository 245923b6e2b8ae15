import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslator } from '../../hooks/useTranslator';
import type { BackupOperation } from './useBackupOperation';

interface PassphraseFormLayoutProps {
  title: string;
  progressTitle: string;
  operation: BackupOperation;
  submitButton: ReactNode;
  children: ReactNode;
}

/** Shows a form, and in its position the progress of `operation` while that runs. */
export function PassphraseFormLayout(props: PassphraseFormLayoutProps): ReactNode {
  const { title, progressTitle, operation, submitButton, children } = props;
  const { t } = useTranslator();

  // Cancel is not in the footer, where a double tap on `submitButton` would press it.
  return (
    <Screen
      isForm
      header={<ScreenHeader title={title} />}
      footer={operation.progress === null ? submitButton : undefined}
    >
      {operation.progress === null ? (
        children
      ) : (
        <View aria-live="polite" style={styles.progress}>
          <EmptyState icon="key" hue="blue" title={progressTitle} message={t('backup.progressHint')}>
            <ProgressBar progress={operation.progress} label={progressTitle} />
            <Button variant="plain" label={t('common.cancel')} onPress={operation.cancel} />
          </EmptyState>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { flexGrow: 1 } });
