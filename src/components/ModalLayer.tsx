import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../theme/theme';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { IsInSheetContext, IsWindowShownContext } from './TextInput';

interface ModalLayerProps {
  /** Android Back, or a screen reader's escape gesture. */
  onRequestClose(): void;
  onBackdropPress(): void;
  children: ReactNode;
}

/**
 * Dims the window and shows `children` above it while mounted.
 *
 * On iOS a `Modal` is a view controller, and nothing can be presented while it is being dismissed:
 * a dialog, file picker or share sheet chosen from a menu would never open. A window overlay has
 * no such limit, but it covers system sheets, so unmount it when opening one.
 */
export function ModalLayer({ onRequestClose, onBackdropPress, children }: ModalLayerProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isModalShown, setIsModalShown] = useState(false);

  // On iOS an open keyboard would stay above the layer. This runs before a child takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View
      onAccessibilityEscape={onRequestClose}
      style={[styles.fill, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        testID="modal-backdrop"
        accessible={false}
        tabIndex={-1}
        onPress={onBackdropPress}
        style={StyleSheet.absoluteFill}
      />
      <IsInSheetContext value={false}>{children}</IsInSheetContext>
    </View>
  );

  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.fill}>
        {content}
      </Animated.View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={() => setIsModalShown(true)}
      onRequestClose={onRequestClose}
    >
      <IsWindowShownContext value={isModalShown}>{content}</IsWindowShownContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
