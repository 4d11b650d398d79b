import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control. Give state as `aria-checked`, `aria-selected` or `aria-busy`. */
export function Touchable({ style, pressedStyle = styles.pressed, ...props }: TouchableProps) {
  return (
    <Pressable
      role={props.accessibilityRole ? undefined : 'button'}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
