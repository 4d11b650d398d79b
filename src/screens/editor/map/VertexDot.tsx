import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PALETTE } from '../../../model/palette';
import { POINT_DIAMETERS } from '../../../model/settings';
import { useSettings } from '../../../stores/settingsStore';
import { RADII } from '../../../theme/tokens';

const MIDPOINT_SCALE = 0.65;
const MIN_MIDPOINT_DIAMETER = 6;

interface VertexDotProps {
  color: string;
  variant?: 'vertex' | 'selectedVertex' | 'midpoint';
  style?: StyleProp<ViewStyle>;
}

/** A vertex at the point size from the settings, centred in a view with `style`. */
export function VertexDot({ color, variant = 'vertex', style }: VertexDotProps) {
  const pointDiameter = useSettings((settings) => POINT_DIAMETERS[settings.pointSize]);
  const isMidpoint = variant === 'midpoint';
  const isSelected = variant === 'selectedVertex';
  const diameter = isMidpoint
    ? Math.max(MIN_MIDPOINT_DIAMETER, Math.round(pointDiameter * MIDPOINT_SCALE))
    : pointDiameter;
  const ringColor = color === PALETTE.white ? PALETTE.black : color;
  return (
    <View style={[styles.target, style]}>
      <View
        testID={isMidpoint ? 'midpoint-handle' : 'vertex-handle'}
        style={[
          styles.dot,
          { width: diameter, height: diameter, borderColor: ringColor },
          isMidpoint && styles.midpoint,
          isSelected && [styles.selected, { backgroundColor: ringColor }],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  dot: { borderWidth: 2.5, borderRadius: RADII.pill, backgroundColor: PALETTE.white },
  midpoint: { borderWidth: 1.5 },
  selected: { boxShadow: `0 0 0 3px ${PALETTE.white}, 0 0 0 9px rgba(15, 21, 18, 0.3)` },
});
