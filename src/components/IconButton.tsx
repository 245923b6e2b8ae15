import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Hue, MIN_TARGET_SIZE } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  hue?: Hue;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  hue = 'blue',
  size = 40,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <IconDisc icon={icon} hue={hue} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
