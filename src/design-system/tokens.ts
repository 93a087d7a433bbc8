import type { TextStyle } from 'react-native';

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 18,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  xxxxl: 40,
} as const;
export type Spacing = keyof typeof spacing;

export const radius = { small: 8, input: 14, card: 18, hero: 24, sheet: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  input: 50,
  button: 52,
  icon: { tiny: 12, small: 14, medium: 16, large: 19, huge: 40 },
  circle: { small: 32, medium: 40, large: 44, huge: 56 },
} as const;
export type IconSize = keyof typeof sizes.icon;
export type CircleSize = keyof typeof sizes.circle;

export const MAX_FONT_SCALE = 2;
/** The font scale limit for text in controls that cannot grow, such as the tab bar. */
export const FIXED_CONTROL_MAX_FONT_SCALE = 1.3;

/** Android selects a custom font by family name only, so each weight is a separate family. */
export const fontFamilies = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

function createTextStyle(weight: keyof typeof fontFamilies, fontSize: number, lineHeight: number) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    fontVariant: ['tabular-nums'],
  } satisfies TextStyle;
}

export const typography = {
  brand: { ...createTextStyle('extraBold', 38, 46), letterSpacing: -0.6 },
  display: { ...createTextStyle('extraBold', 28, 34), letterSpacing: -0.4 },
  title: { ...createTextStyle('extraBold', 22, 28), letterSpacing: -0.2 },
  section: createTextStyle('extraBold', 18, 24),
  body: createTextStyle('regular', 16, 22),
  bodyStrong: createTextStyle('bold', 16, 22),
  meta: createTextStyle('medium', 14, 19),
  metaStrong: createTextStyle('bold', 14, 19),
  message: createTextStyle('semiBold', 14, 19),
  caption: createTextStyle('bold', 13, 18),
  micro: createTextStyle('semiBold', 12, 16),
  microStrong: createTextStyle('bold', 12, 16),
  label: { ...createTextStyle('bold', 12, 16), letterSpacing: 1, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
