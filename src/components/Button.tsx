import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { RADII, SHADOWS, SIZES, SPACING, type ColorToken } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'floating' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  background?: ColorToken;
  content: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'primaryContainer', content: 'primary' },
  floating: { background: 'surface', content: 'text' },
  text: { content: 'primary' },
  danger: { background: 'danger', content: 'onDanger' },
};

/** Opaque, so that a disabled button stays legible over the map. */
const DISABLED_COLORS: ButtonColors = { background: 'surfaceMuted', content: 'textSecondary' };

export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, content } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && variant !== 'text' && { backgroundColor: colors[background] },
        variant === 'floating' && SHADOWS.floating,
        style,
      ]}
      pressedStyle={styles.pressed}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        Icon && <Icon size={20} color={colors[content]} style={styles.icon} />
      )}
      <Text variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADII.sheet,
  },
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
