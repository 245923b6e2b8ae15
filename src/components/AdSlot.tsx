import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useTranslator } from '../hooks/useTranslator';
import { selectIsPro } from '../store/entitlementSlice';
import { useAppSelector } from '../store/hooks';
import { createStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { Text } from './Text';

/** A banner that appeared any later would move the screen's controls while they are in use. */
const LOAD_TIMEOUT_MS = 3_000;
const BANNER_HEIGHT = 50;

function Banner(): ReactNode {
  const styles = useStyles();
  const { ads } = useServices();
  const { t } = useTranslator();
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    let hasTimedOut = false;
    const timeoutId = setTimeout(() => (hasTimedOut = true), LOAD_TIMEOUT_MS);
    ads.loadBanner().then(
      () => setIsLoaded(!hasTimedOut),
      () => setIsLoaded(false),
    );
    return () => clearTimeout(timeoutId);
  }, [ads]);

  if (!isLoaded) {
    return null;
  }
  return (
    <View testID="ad-slot" style={styles.banner}>
      <Text variant="caption" color="secondary">
        {t('pro.advertisement')}
      </Text>
    </View>
  );
}

/** The free tier's banner. It takes no space for a Pro user, or when the ad fails or is slow. */
export function AdSlot(): ReactNode {
  return useAppSelector(selectIsPro) ? null : <Banner />;
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.gray.tint,
  },
}));
