export const HUES = ['blue', 'indigo', 'orange', 'green', 'teal', 'red', 'gray'] as const;
export type Hue = (typeof HUES)[number];

interface HueColors {
  /** Passes WCAG AA as text on `tint`, on a card and on the background. */
  text: string;
  tint: string;
  /** For chart fills only. */
  bright: string;
}

export interface Colors extends Record<Hue, HueColors> {
  background: string;
  card: string;
  fill: string;
  /** The track of a segmented control or a switch. */
  track: string;
  /** The selected segment on `track`. */
  thumb: string;
  separator: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  /** A translucent surface on the hero gradient. */
  heroOverlay: string;
  heroTrack: string;
  heroGradient: readonly [string, string];
  tabBarOverlay: string;
}

const BRAND_COLORS = {
  primary: '#0060CC',
  onPrimary: '#FFFFFF',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  heroTrack: 'rgba(255, 255, 255, 0.26)',
  heroGradient: ['#0060CC', '#4F46E5'],
} as const;

export const LIGHT_COLORS: Colors = {
  ...BRAND_COLORS,
  blue: { text: '#0060CC', tint: '#E5F0FF', bright: '#007AFF' },
  indigo: { text: '#4F46E5', tint: '#ECEBFD', bright: '#5856D6' },
  orange: { text: '#9A5200', tint: '#FFF1DE', bright: '#FF9500' },
  green: { text: '#17722F', tint: '#E3F7E8', bright: '#34C759' },
  teal: { text: '#0B6B7A', tint: '#DFF4F7', bright: '#30B0C7' },
  red: { text: '#C21F15', tint: '#FDE9E7', bright: '#FF3B30' },
  gray: { text: '#636368', tint: '#E9E9EE', bright: '#8E8E93' },
  background: '#F2F2F7',
  card: '#FFFFFF',
  fill: '#F2F2F7',
  track: '#E5E5EA',
  thumb: '#FFFFFF',
  separator: '#E9E9EE',
  text: '#1C1C1E',
  secondaryText: '#636368',
  tabBarOverlay: 'rgba(255, 255, 255, 0.86)',
};

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  blue: { text: '#64B0FF', tint: '#10263F', bright: '#0A84FF' },
  indigo: { text: '#B4A5FF', tint: '#262248', bright: '#7D7AFF' },
  orange: { text: '#FFB340', tint: '#38260C', bright: '#FF9F0A' },
  green: { text: '#4CD97B', tint: '#12301C', bright: '#30D158' },
  teal: { text: '#5AD0E0', tint: '#0F2F35', bright: '#40C8E0' },
  red: { text: '#FF8078', tint: '#3D1815', bright: '#FF453A' },
  gray: { text: '#AEAEB2', tint: '#2C2C2E', bright: '#8E8E93' },
  background: '#000000',
  card: '#1C1C1E',
  fill: '#2C2C2E',
  track: '#2C2C2E',
  thumb: '#414144',
  separator: '#2F2F32',
  text: '#FFFFFF',
  secondaryText: '#AEAEB2',
  tabBarOverlay: 'rgba(28, 28, 30, 0.86)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 12, button: 16, card: 20, hero: 24, sheet: 28, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const CARD_SHADOW = '0 2px 10px rgba(28, 28, 30, 0.05)';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** The limit on the system text scale. As in iOS Dynamic Type, large styles grow less than body text. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  amount: { fontSize: 36, lineHeight: 42, weight: 'bold', maxScale: 1.3 },
  largeTitle: { fontSize: 28, lineHeight: 34, weight: 'bold', maxScale: 1.4 },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.4 },
  headline: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 1.8 },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2 },
  micro: { fontSize: 11, lineHeight: 14, weight: 'semibold', maxScale: 2 },
} satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
