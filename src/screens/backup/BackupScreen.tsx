import type { ReactNode } from 'react';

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

  return (
    <Screen header={<ScreenHeader title={t('backup.title')} />}>
      <BackupStatusCard />
      <ListCard>
        {hasProfile && (
          <ListRow
            icon="share-outline"
            title={t('backup.export.title')}
            subtitle={t('backup.export.subtitle')}
            onPress={() => navigation.navigate('BackupExport')}
          />
        )}
        <ListRow
          icon="download-outline"
          hue="indigo"
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.subtitle')}
          onPress={() => navigation.navigate('BackupRestore')}
        />
      </ListCard>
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
