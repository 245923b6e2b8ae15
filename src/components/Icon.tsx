import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactNode } from 'react';

import { useTheme } from '../theme/theme';
import { resolveTextColor, type TextColor } from './Text';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the text or the control beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={resolveTextColor(colors, color)} />;
});
