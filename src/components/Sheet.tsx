import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import { createStyles } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useSheetLayout } from './useSheetLayout';

export interface SheetTitles {
  title: string;
  subtitle?: string;
}

interface SheetProps extends SheetTitles {
  /** Icon buttons before the close button. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The content of a route that is presented as a sheet. The sheet takes its height, up to the screen's. */
export function Sheet({ title, subtitle, actions, children }: SheetProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const styles = useStyles();
  const { maxHeight, keyboardOverlap, paddingBottom, onContentSizeChange } = useSheetLayout();
  return (
    <ScrollView
      style={[styles.sheet, { maxHeight, marginBottom: keyboardOverlap }]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onContentSizeChange={onContentSizeChange}
      contentInsetAdjustmentBehavior="automatic"
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      nestedScrollEnabled
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" maxScale={1.2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary" maxScale={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
        <IconButton icon="close" hue="gray" label={t('common.close')} onPress={() => navigation.goBack()} />
      </View>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  // In the dark theme, the sheet and the dimmed screen behind it are both black.
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: isDark ? 1 : 0,
    borderColor: colors.separator,
  },
  content: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1 },
}));
