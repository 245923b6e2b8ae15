import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '../hooks/useTranslator';
import { type Hue, MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ScreenHeaderProps {
  title: string;
  /** A tab's root screen has an icon; any other screen has a back button in its position. */
  icon?: IconName;
  hue?: Hue;
  /** Icon buttons or a short text at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, icon, hue = 'indigo', actions }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <View style={styles.header}>
      {icon ? (
        <View style={styles.icon}>
          <Icon name={icon} size={24} color={hue} />
        </View>
      ) : (
        <Touchable aria-label={t('common.back')} onPress={() => navigation.goBack()} style={styles.back}>
          <Icon name="chevron-back" size={26} color="blue" />
        </Touchable>
      )}
      <Text role="heading" variant="title" maxScale={1.2} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  icon: { marginRight: 6 },
  back: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginLeft: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
});
