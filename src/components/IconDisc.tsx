import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { type Hue, RADII } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  hue: Hue;
  size?: number;
}

export const IconDisc = memo(function IconDisc({ icon, hue, size = 38 }: IconDiscProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[hue].tint }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={hue} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
