import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SPACING } from '../../theme/tokens';

interface ActionNoticeProps extends Omit<ComponentProps<typeof Notice>, 'children'> {
  action?: { label: string; onPress: () => void };
}

/** A notice with one button below its message. */
export function ActionNotice({ action, ...noticeProps }: ActionNoticeProps): ReactNode {
  return <Notice {...noticeProps}>{action && <Button isCompact {...action} style={styles.button} />}</Notice>;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.sm },
});
