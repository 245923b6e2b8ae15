import type { ReactNode } from 'react';

import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTranslator } from '../../hooks/useTranslator';
import type { ScreenProps } from '../../navigation/routes';
import { useExport } from './useExport';

const FORMATS = [
  { format: 'pdf', icon: 'document-text', hue: 'indigo' },
  { format: 'csv', icon: 'grid', hue: 'green' },
] as const;

export function ExportScreen({ route: { params: period } }: ScreenProps<'Export'>): ReactNode {
  const { t, formatMonth } = useTranslator();
  const { pendingFormat, hasFailed, shareExport } = useExport(period);
  const subtitle =
    'month' in period
      ? `${formatMonth(period.month)} · ${t('export.contents.month')}`
      : `${period.year} · ${t('export.contents.year')}`;
  return (
    <Sheet title={t('export.title')} subtitle={subtitle}>
      {hasFailed && <Notice hue="red" message={t('export.failed')} />}
      <ActionTileRow>
        {FORMATS.map(({ format, icon, hue }) => (
          <ActionTile
            key={format}
            icon={icon}
            hue={hue}
            title={t(`export.formats.${format}.title`)}
            hint={t(format === pendingFormat ? 'export.preparing' : `export.formats.${format}.hint`)}
            isLoading={format === pendingFormat}
            isDisabled={pendingFormat !== null && format !== pendingFormat}
            onPress={() => void shareExport(format)}
          />
        ))}
      </ActionTileRow>
      <Text variant="caption" color="secondary" align="center">
        {t('export.privacy')}
      </Text>
    </Sheet>
  );
}
