import type { ReactNode } from 'react';

import { ExplanationCard } from '../../components/ExplanationCard';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import type { Hue } from '../../theme/tokens';

const SECTIONS = {
  disclaimer: [
    { key: 'disclaimer.independence', icon: 'flag', hue: 'indigo' },
    { key: 'disclaimer.figures', icon: 'library', hue: 'blue' },
    { key: 'disclaimer.advice', icon: 'information-circle', hue: 'orange' },
  ],
  privacy: [
    { key: 'privacy.records', icon: 'phone-portrait', hue: 'green' },
    { key: 'privacy.payslips', icon: 'scan', hue: 'blue' },
    { key: 'privacy.metrics', icon: 'pulse', hue: 'orange' },
    { key: 'privacy.purchases', icon: 'card', hue: 'indigo' },
    { key: 'privacy.control', icon: 'lock-closed', hue: 'teal' },
    { key: 'privacy.contact', icon: 'mail', hue: 'gray' },
  ],
  terms: [
    { key: 'terms.licence', icon: 'document-text', hue: 'blue' },
    { key: 'terms.subscriptions', icon: 'repeat', hue: 'indigo' },
    { key: 'terms.lifetime', icon: 'infinite', hue: 'green' },
    { key: 'terms.refunds', icon: 'arrow-undo', hue: 'teal' },
    { key: 'terms.lapse', icon: 'cloud-offline', hue: 'orange' },
  ],
} as const satisfies Record<string, { key: string; icon: IconName; hue: Hue }[]>;

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslator();
  const { document } = route.params;
  return (
    <Screen header={<ScreenHeader title={t(`legal.${document}.title`)} />}>
      {SECTIONS[document].map(({ key, icon, hue }) => (
        <ExplanationCard
          key={key}
          icon={icon}
          hue={hue}
          heading={t(`legal.${key}.heading`)}
          body={t(`legal.${key}.body`)}
        />
      ))}
    </Screen>
  );
}
