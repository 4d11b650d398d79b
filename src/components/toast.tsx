import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../theme/theme';
import { MOTION_DURATION_MS, RADII, SHADOWS, SIZES, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

const MIN_VISIBLE_MS = 3_000;
const READING_MS_PER_CHARACTER = 70;
const VISIBLE_MS_WITH_ACTION = 6_000;

/** Shows and announces `message`, replacing the current toast. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: Math.max(
      content.action ? VISIBLE_MS_WITH_ACTION : MIN_VISIBLE_MS,
      content.message.length * READING_MS_PER_CHARACTER,
    ),
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Toasts cover the title bar, the one strip that is clear of the chip, toolbar and sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.sm}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : MOTION_DURATION_MS }}
    />
  );
}

function ToastMessage({ message, action }: ToastContent) {
  const styles = useStyles();
  return (
    <View style={[styles.toast, !action && styles.passThrough]}>
      <Text variant="control" color="onOverlay" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="overlayAccent" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    minHeight: 48,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: 24,
    backgroundColor: colors.overlay,
    ...SHADOWS.floating,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: SIZES.touchTarget,
    maxWidth: 140,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { fontSize: 14, textAlign: 'center' },
}));
