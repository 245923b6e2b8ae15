import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useErrorAnnouncement } from '../hooks/useErrorAnnouncement';
import { createStyles } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Text } from './Text';

export const FIELD_BOX_HEIGHT = 50;

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** The label above a control, and the hint or the error below it. For use inside a card. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  useErrorAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="secondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="red">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function FieldBox({ isFocused, isInvalid, children }: FieldBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: FIELD_BOX_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.blue.text },
  invalid: { borderColor: colors.red.text },
}));
