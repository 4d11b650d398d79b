import { useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../theme/theme';
import { MOTION_DURATION_MS, SHADOWS, SIZES, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

const MIN_VISIBLE_MS = 3_000;
const READING_MS_PER_CHARACTER = 70;
const VISIBLE_MS_WITH_ACTION = 6_000;

/** These follow the editor's title bar, which a toast overlaps by 1 dp on each side. */
const SCREEN_MARGIN = 11;
const MAX_WIDTH = 482;
const TITLE_BAR_BUTTON_WIDTH = 54;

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
  message: ({ isVisible, position, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage key={props.message} coversTitle={position === 'top'} {...props} />,
};

/**
 * At the top a toast covers the editor's title, the one strip that is clear of its chip, toolbar
 * and sheets. At the bottom it floats above a screen's main button.
 */
export function ToastHost({ position }: { position: 'top' | 'bottom' }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + SPACING.sm - 1}
      bottomOffset={insets.bottom + SIZES.button + 2 * SPACING.lg}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : MOTION_DURATION_MS }}
    />
  );
}

function ToastMessage({ message, action, coversTitle }: ToastContent & { coversTitle: boolean }) {
  const styles = useStyles();
  const maxWidth = Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_WIDTH);
  const titleWidth = maxWidth - 2 * TITLE_BAR_BUTTON_WIDTH;
  // A toast that is wider than the title takes the whole bar, so that no button is half covered.
  const [exceedsTitle, setExceedsTitle] = useState(false);
  return (
    <View
      onLayout={({ nativeEvent }) => setExceedsTitle(nativeEvent.layout.width > titleWidth + 1)}
      style={[
        styles.toast,
        { maxWidth },
        coversTitle && { minWidth: exceedsTitle ? maxWidth : titleWidth },
        !action && styles.passThrough,
        action && coversTitle && styles.belowTitle,
      ]}
    >
      <Text variant="control" color="surface" style={[styles.message, !action && styles.centered]}>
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
          <Text variant="bodyStrong" color="inversePrimary" style={styles.actionLabel}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: 24,
    backgroundColor: colors.text,
    ...SHADOWS.floating,
  },
  centered: { textAlign: 'center' },
  // A toast with a button takes touches, so it must not lie on Back or Export.
  belowTitle: { marginTop: TITLE_BAR_BUTTON_WIDTH },
  passThrough: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: SIZES.touchTarget,
    maxWidth: 140,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { fontSize: 14, textAlign: 'center' },
}));
