import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme/theme';
import type { ColorToken } from '../theme/tokens';
import { useTypography, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

/** Large type and toolbar labels have no room to double. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.3,
  label: 1.3,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { colors } = useTheme();
  const typography = useTypography();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
