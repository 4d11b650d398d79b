import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { MOTION_DURATION_MS, RADII, SHADOWS, SIZES, SPACING } from '../theme/tokens';
import { IsInSheetContext } from './TextInput';
import { useAndroidBack } from './useAndroidBack';

interface SheetProps {
  /** A swipe down or Android Back. The owner then unmounts the sheet. */
  onClose(): void;
  /** Reports the height in dp, with the bottom inset, and 0 on unmount. */
  onHeightChange?(height: number): void;
  /** Fixes the height in dp and removes scrolling and margins, for a child that is a list. */
  height?: number;
  /** Adds a lower stop that shows this many dp of the content, and frees the map above. */
  peekHeight?: number;
  children: ReactNode;
}

const MAX_WINDOW_FRACTION = 0.62;
const HANDLE_HEIGHT = 20;

/** A non-modal bottom sheet that is open while mounted. Its parent must fill the screen. */
export function Sheet({ onClose, onHeightChange, height, peekHeight, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: MOTION_DURATION_MS });
  const fixedStop = height ?? (peekHeight && peekHeight + HANDLE_HEIGHT + insets.bottom);
  const snapPoints = useMemo(() => (fixedStop ? [fixedStop] : undefined), [fixedStop]);
  const topIndex = peekHeight ? 1 : 0;
  const [index, setIndex] = useState(topIndex);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const maxHeight = window.height * MAX_WINDOW_FRACTION;
  const marginHorizontal = Math.max(0, (window.width - SIZES.readableWidth) / 2);
  const sheetHeight = (index === 0 && fixedStop) || Math.min(measuredHeight, maxHeight);

  const reportHeight = useEffectEvent((value: number) => onHeightChange?.(value));
  useEffect(() => reportHeight(sheetHeight), [sheetHeight]);
  useEffect(() => () => reportHeight(0), []);

  useAndroidBack(onClose);

  return (
    <>
      <BottomSheet
        // The default groups all content into one screen reader element with an English label.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        snapPoints={snapPoints}
        index={topIndex}
        onChange={setIndex}
        enableDynamicSizing={height === undefined}
        maxDynamicContentSize={maxHeight}
        topInset={insets.top}
        enablePanDownToClose
        // Sliders and lists need the drags on the content.
        enableContentPanningGesture={false}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        animationConfigs={animationConfigs}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        style={{ marginHorizontal }}
        onClose={onClose}
      >
        <IsInSheetContext value>
          {height === undefined ? (
            <BottomSheetScrollView
              testID="sheet"
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={(_width: number, contentHeight: number) =>
                setMeasuredHeight(contentHeight + HANDLE_HEIGHT)
              }
            >
              <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          ) : (
            <View
              testID="sheet"
              style={{ height: height - HANDLE_HEIGHT, paddingBottom: insets.bottom }}
            >
              {children}
            </View>
          )}
        </IsInSheetContext>
      </BottomSheet>
      {peekHeight !== undefined && (
        <View style={[styles.insetCover, { height: insets.bottom, marginHorizontal }]} />
      )}
    </>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.sheet,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 36, height: 5, borderRadius: RADII.pill, backgroundColor: colors.track },
  // Keeps the content of a lowered sheet clear of the home bar.
  insetCover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: SPACING.xl },
}));
