// Spacing, radii and type. Weights are separate font families, because Android
// falls back to the system font when a bundled one is given a fontWeight.
import type { TextStyle, ViewStyle } from 'react-native';

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  page: 20,
  xl: 24,
  xxl: 32,
};
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 22 };

export const MIN_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** The centred column that a screen's header, content and footer share. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 760,
  paddingHorizontal: SPACE.page,
} satisfies ViewStyle;

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_STYLES = {
  speed: {
    fontFamily: FONTS.bold,
    fontSize: 52,
    lineHeight: 58,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  largeTitle: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.7,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  largeFigure: {
    fontFamily: FONTS.bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.7,
    fontVariant: ['tabular-nums'],
  },
  figure: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums'],
  },
  row: {
    fontFamily: FONTS.regular,
    fontSize: 17,
    lineHeight: 23,
    letterSpacing: -0.2,
  },
  strong: {
    fontFamily: FONTS.semiBold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.15,
  },
  paragraph: {
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 23,
    letterSpacing: -0.15,
  },
  detail: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: FONTS.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  axis: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
