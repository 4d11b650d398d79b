import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { RADII, SHADOWS, SPACING } from '../../../theme/tokens';

interface StatusPillProps {
  message: string;
  icon?: LucideIcon;
}

/** A short message over the map, which lets touches through. */
export function StatusPill({ message, icon: Icon }: StatusPillProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      {Icon && <Icon size={16} color={colors.overlayAccent} />}
      <Text variant="control" color="onOverlay" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
    ...SHADOWS.floating,
  },
  message: { flexShrink: 1, textAlign: 'center' },
}));
