import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectHasProfile } from '../../store/selectors';
import { BackupStatusCard } from './BackupStatusCard';

/** Without a profile, as when opened from Onboarding, there is nothing to export. */
export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslator();
  const hasProfile = useAppSelector(selectHasProfile);
  const openExport = (): void => navigation.navigate('BackupExport');
  const openRestore = (): void => navigation.navigate('BackupRestore');

  return (
    <Screen
      header={<ScreenHeader title={t('backup.title')} />}
      footer={
        hasProfile ? (
          <Button icon="share-outline" label={t('backup.export.title')} onPress={openExport} />
        ) : (
          <Button icon="download-outline" label={t('backup.restore.title')} onPress={openRestore} />
        )
      }
    >
      <BackupStatusCard />
      {hasProfile && (
        <ListCard>
          <ListRow
            icon="download-outline"
            hue="indigo"
            title={t('backup.restore.title')}
            subtitle={t('backup.restore.subtitle')}
            onPress={openRestore}
          />
        </ListCard>
      )}
      <Section title={t('backup.facts.title')}>
        <ListCard>
          <ListRow
            icon="documents"
            hue="gray"
            title={t('backup.facts.contentTitle')}
            subtitle={t('backup.facts.content')}
          />
          <ListRow
            icon="lock-closed"
            hue="gray"
            title={t('backup.facts.encryptionTitle')}
            subtitle={t('backup.facts.encryption')}
          />
          {hasProfile && (
            <ListRow
              icon="cloud"
              hue="gray"
              title={t('backup.facts.storageTitle')}
              subtitle={t('backup.facts.storage')}
            />
          )}
        </ListCard>
      </Section>
    </Screen>
  );
}
