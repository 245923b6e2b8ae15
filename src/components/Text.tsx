import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { memoizeByObject } from '../payroll/memoize';
import { type Theme, useTheme } from '../theme/theme';
import {
  type Colors,
  FONT_FAMILIES,
  type FontWeight,
  type Hue,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/tokens';

export type TextColor = Hue | 'default' | 'secondary' | 'onPrimary';

interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: TextColor;
  align?: TextStyle['textAlign'];
  /** Uses tabular figures. */
  isNumeric?: boolean;
  /** Lowers the variant's limit on the system text scale, for text in a fixed grid. */
  maxScale?: number;
  /** Inherits the enclosing text's line height. Android would apply this one to the whole line and clip it. */
  isNested?: boolean;
}

type TextProps = TextAppearance & NativeTextProps;

export function resolveTextColor(colors: Colors, color: TextColor): string {
  switch (color) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.secondaryText;
    case 'onPrimary':
      return colors.onPrimary;
    default:
      return colors[color].text;
  }
}

function createTextStyle({ colors, fontScale }: Theme, appearance: TextAppearance): TextStyle {
  const { variant = 'body', weight, color = 'default', align, isNumeric, maxScale, isNested } = appearance;
  const variantStyle = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale ?? variantStyle.maxScale);
  return StyleSheet.create({
    text: {
      fontFamily: FONT_FAMILIES[weight ?? variantStyle.weight],
      fontSize: variantStyle.fontSize * scale,
      ...(isNested ? {} : { lineHeight: variantStyle.lineHeight * scale }),
      letterSpacing: variantStyle.fontSize > 20 ? -0.5 : undefined,
      color: resolveTextColor(colors, color),
      textAlign: align,
      fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    },
  }).text;
}

const getStyleCache = memoizeByObject<Theme, Map<string, TextStyle>>(() => new Map());

/** Builds each combination once per theme, since a screen has hundreds of texts but few appearances. */
function getTextStyle(theme: Theme, appearance: TextAppearance): TextStyle {
  const cache = getStyleCache(theme);
  const key = Object.values(appearance).join();
  const style = cache.get(key) ?? createTextStyle(theme, appearance);
  cache.set(key, style);
  return style;
}

/** The theme applies the system text scale, so that layouts and type always agree on it. */
export function Text(props: TextProps): ReactNode {
  const {
    variant,
    weight,
    color,
    align,
    isNumeric,
    maxScale,
    isNested,
    'aria-live': liveRegion,
    style,
    ...nativeProps
  } = props;
  const textStyle = getTextStyle(useTheme(), {
    variant,
    weight,
    color,
    align,
    isNumeric,
    maxScale,
    isNested,
  });
  // React Native translates `aria-live` for a View, but not for a Text.
  const accessibilityLiveRegion = liveRegion === 'off' ? 'none' : liveRegion;
  return (
    <NativeText
      allowFontScaling={false}
      accessibilityLiveRegion={accessibilityLiveRegion}
      style={[textStyle, style]}
      {...nativeProps}
    />
  );
}
