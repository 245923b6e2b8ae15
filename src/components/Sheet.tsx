import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslator } from '../hooks/useTranslator';
import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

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
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xxl;
  return (
    <ScrollView
      style={{ maxHeight }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}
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
            <Text variant="caption" color="secondary">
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

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titles: { flex: 1 },
});
