import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { ActionTile, ActionTileRow } from '../../components/ActionTile';
import { Badge } from '../../components/Badge';
import { useTranslator } from '../../hooks/useTranslator';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';

const TILES = [
  { route: 'Forecast', textKey: 'forecast', icon: 'trending-up', hue: 'indigo' },
  { route: 'Severance', textKey: 'severance', icon: 'briefcase', hue: 'green' },
] as const;

export const ProTiles = memo(function ProTiles(): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const isPro = useAppSelector(selectIsPro);
  return (
    <ActionTileRow>
      {TILES.map(({ route, textKey, icon, hue }) => (
        <ActionTile
          key={route}
          icon={icon}
          hue={hue}
          title={t(`reports.${textKey}.title`)}
          hint={t(`reports.${textKey}.hint`)}
          badge={!isPro && <Badge icon="lock-closed" label={t('common.pro')} color={hue} />}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ActionTileRow>
  );
});
