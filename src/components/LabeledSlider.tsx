import Slider from '@react-native-community/slider';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { SIZES, SPACING } from '../theme/tokens';
import { Text } from './Text';

interface LabeledSliderProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  /** Called once, when the finger lifts. */
  onComplete(value: number): void;
}

/** Fits the longest translated label, so that the tracks of stacked sliders line up. */
const LABEL_WIDTH = 92;
const MAX_FONT_SCALE = 1.3;

export function LabeledSlider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
  onComplete,
}: LabeledSliderProps) {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ minWidth: LABEL_WIDTH * fontScale }}
      >
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        // The slider passes its props straight to a native view, which ignores `aria-valuetext`.
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onComplete}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, height: SIZES.touchTarget },
  value: { minWidth: 52, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
