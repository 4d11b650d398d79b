import type { ComponentType } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/theme';
import { RADII, SHADOWS, SIZES, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  icon?: ComponentType<{ size: number; color: string }>;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  accessibilityLabel: string;
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map(({ icon: Icon, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {Icon && <Icon size={16} color={colors[color]} />}
              <Text
                variant="control"
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  // Segments share the spare width, so a long label takes room from the short ones.
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingVertical: TRACK_PADDING,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    padding: SPACING.xs,
    borderRadius: RADII.input - TRACK_PADDING,
  },
  selectedSegment: { backgroundColor: colors.surfaceRaised, ...SHADOWS.raised },
  label: { flexShrink: 1, textAlign: 'center' },
}));
