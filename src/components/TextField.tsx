import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves `label` to screen readers, where a placeholder already names the field. */
  isLabelHidden?: boolean;
  error?: string | null;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <TextInput
        accessibilityLabel={label}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
        {...props}
      />
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  multiline: { minHeight: 68, maxHeight: 140, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
}));
