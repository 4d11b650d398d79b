import { StyleSheet, type TextStyle } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import { FONTS } from './tokens';

type FontWeight = keyof typeof FONTS;

const SYSTEM_FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semiBold: '600',
  bold: '700',
} as const;

function createTypography(getFont: (weight: FontWeight) => TextStyle) {
  const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };
  return StyleSheet.create({
    display: {
      ...getFont('bold'),
      ...tabularFigures,
      fontSize: 38,
      lineHeight: 44,
      letterSpacing: -0.8,
    },
    title: {
      ...getFont('bold'),
      ...tabularFigures,
      fontSize: 28,
      lineHeight: 34,
      letterSpacing: -0.5,
    },
    heading: { ...getFont('bold'), fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
    body: { ...getFont('regular'), fontSize: 16, lineHeight: 22 },
    bodyMedium: { ...getFont('medium'), fontSize: 16, lineHeight: 22 },
    bodyStrong: { ...getFont('semiBold'), fontSize: 16, lineHeight: 22 },
    control: { ...getFont('medium'), fontSize: 14, lineHeight: 19 },
    caption: { ...getFont('regular'), fontSize: 13, lineHeight: 18 },
    captionStrong: { ...getFont('semiBold'), fontSize: 13, lineHeight: 18 },
    label: { ...getFont('medium'), fontSize: 12, lineHeight: 16 },
  });
}

const INTER_TYPOGRAPHY = createTypography((weight) => ({ fontFamily: FONTS[weight] }));
const SYSTEM_TYPOGRAPHY = createTypography((weight) => ({
  fontWeight: SYSTEM_FONT_WEIGHTS[weight],
}));

export type TextVariant = keyof typeof INTER_TYPOGRAPHY;

/** Inter has no Japanese glyphs, and per-glyph fallback would lose the weight. */
export function useTypography(): Record<TextVariant, TextStyle> {
  return useLanguage() === 'ja' ? SYSTEM_TYPOGRAPHY : INTER_TYPOGRAPHY;
}
