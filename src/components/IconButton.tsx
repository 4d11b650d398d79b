import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADII, SHADOWS, SIZES, type ColorToken } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress(): void;
  variant?: 'plain' | 'muted' | 'floating';
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = 'text',
  disabled = false,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon size={variant === 'muted' ? 20 : 22} color={colors[disabled ? 'track' : color]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  plain: {},
  muted: { width: 38, height: 38, backgroundColor: colors.surfaceMuted },
  floating: { width: 46, height: 46, backgroundColor: colors.surface, ...SHADOWS.floating },
}));
