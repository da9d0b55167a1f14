import { Platform, type TextStyle } from 'react-native';

/** Each weight is its own family, because Android does not select a custom font by fontWeight. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  italic: 'Inter_400Regular_Italic',
  semiboldItalic: 'Inter_600SemiBold_Italic',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export type FontWeight = Exclude<keyof typeof FONT_FAMILIES, 'monospace'>;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  message: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  row: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: FONT_FAMILIES.monospace, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
