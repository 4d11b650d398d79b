import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** A lasting warning. It hugs its content unless its parent stretches it. */
export function Banner({ message, icon: Icon = TriangleAlert, action }: BannerProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon size={18} color={colors.onWarningContainer} style={styles.icon} />
      <Text variant="control" color="onWarningContainer" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="captionStrong" color="onWarningContainer" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.warningContainer,
  },
  icon: { flexShrink: 0 },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: SIZES.touchTarget,
    maxWidth: '40%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
}));
