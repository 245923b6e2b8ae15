import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'hue'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = { false: colors.gray.bright, true: colors.green.bright };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={trackColor}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
