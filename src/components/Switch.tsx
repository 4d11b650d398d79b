import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme/theme';
import { MOTION_DURATION_MS, RADII, SHADOWS, SIZES } from '../theme/tokens';
import { Touchable } from './Touchable';

interface SwitchProps {
  value: boolean;
  onValueChange(value: boolean): void;
  accessibilityLabel: string;
}

const THUMB_DIAMETER = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

export function Switch({ value, onValueChange, accessibilityLabel }: SwitchProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: RADII.pill,
    backgroundColor: colors.thumb,
    ...SHADOWS.raised,
  },
}));
