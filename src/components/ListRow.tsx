import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { type Hue, SPACING } from '../theme/tokens';
import { getValueMaxScale } from './getValueMaxScale';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Omitted with large text, which needs the row's full width. */
  icon?: IconName;
  hue?: Hue;
  titleColor?: TextColor;
  /** An amount or a setting, which moves below the title when both do not fit on one line. */
  value?: string;
  valueColor?: TextColor;
  /** A control or a badge at the end of the row. */
  trailing?: ReactNode;
  /** Makes the row a button. */
  onPress?: () => void;
  /** By default a button row has one. Set to false where the row acts at once or ends in an amount column. */
  hasChevron?: boolean;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    icon,
    hue = 'blue',
    titleColor,
    value,
    valueColor,
    trailing,
    onPress,
    hasChevron = onPress !== undefined,
    testID,
  } = props;
  const { hasLargeText } = useTheme();
  const rowStyle = [styles.row, hasLargeText && styles.narrowGap];
  const content = (
    <>
      {icon && !hasLargeText && <IconDisc icon={icon} hue={hue} />}
      <View style={styles.texts}>
        <View style={[styles.titles, hasLargeText && styles.fullWidthTitles]}>
          <Text weight="semibold" color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            weight={valueColor === 'secondary' ? 'regular' : 'semibold'}
            color={valueColor}
            maxScale={getValueMaxScale(value)}
            isNumeric
            style={styles.value}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable testID={testID} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  narrowGap: { gap: SPACING.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  titles: { flexGrow: 1, flexBasis: '48%' },
  fullWidthTitles: { flexBasis: '100%' },
  value: { marginLeft: 'auto', maxWidth: '100%' },
});
