import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import appConfig from '../../../app.json';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { DeleteAllDataCard } from './DeleteAllDataCard';
import { PayrollSettingsCard } from './PayrollSettingsCard';
import { PreferencesCard } from './PreferencesCard';
import { ProCard } from './ProCard';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const isPro = useAppSelector(selectIsPro);
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.settings')} icon="settings" hue="gray" />}>
      <ProCard isPro={isPro} />
      <Section title={t('settings.sections.payroll')}>
        <PayrollSettingsCard />
      </Section>
      <Section title={t('settings.sections.preferences')}>
        <PreferencesCard />
      </Section>
      <Section title={t('settings.sections.data')}>
        <ListCard>
          <ListRow
            icon="lock-closed"
            hue="teal"
            title={t('backup.title')}
            trailing={!isPro && <Badge label={t('common.pro')} color="indigo" />}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="hand-left"
            hue="gray"
            title={t('legal.privacy.title')}
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <ListRow
            icon="document-text"
            hue="gray"
            title={t('legal.terms.title')}
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
          <ListRow
            icon="information-circle"
            hue="gray"
            title={t('legal.disclaimer.title')}
            onPress={() => navigation.navigate('Legal', { document: 'disclaimer' })}
          />
        </ListCard>
      </Section>
      <DeleteAllDataCard />
      <Text variant="caption" color="secondary" align="center">
        {t('settings.version', { version: appConfig.expo.version })}
      </Text>
    </Screen>
  );
}
