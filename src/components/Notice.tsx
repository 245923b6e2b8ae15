import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';
import { useTheme } from '../theme/theme';
import { type Hue, RADII, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  /** Red marks an error, which screen readers announce. */
  hue?: Hue;
  /** Omitted with large text, which needs the notice's full width. */
  icon?: IconName;
  /** An action below the message. */
  children?: ReactNode;
}

export function Notice({ message, title, hue = 'orange', icon, children }: NoticeProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const isError = hue === 'red';
  useErrorAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[hue].tint }]}>
      {!hasLargeText && <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} color={hue} />}
      <View style={styles.texts}>
        {title !== undefined && <Text weight="semibold">{title}</Text>}
        <Text
          role={isError ? 'alert' : undefined}
          aria-live={isError ? 'assertive' : undefined}
          variant="caption"
        >
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.button,
  },
  texts: { flex: 1, gap: 2 },
});
