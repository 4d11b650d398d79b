import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { truncateText } from '../model/names';
import { useTheme } from '../theme/theme';
import { useTypography, type TextVariant } from '../theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  value: string;
  onChangeText(text: string): void;
  /** In code points. The native limit counts UTF-16 units and can cut an emoji in half. */
  maxLength?: number;
  variant?: TextVariant;
  /** Defaults to whether a `Sheet` encloses the input. */
  isInSheet?: boolean;
}

/** A sheet rises above the keyboard only for its own kind of input. */
export const IsInSheetContext = createContext(false);

/** False until an enclosing modal window is shown. Focus before that opens no keyboard on Android. */
export const IsWindowShownContext = createContext(true);

/** A themed input without a frame. */
export function TextInput({
  onChangeText,
  maxLength,
  variant = 'body',
  isInSheet,
  autoFocus,
  style,
  ...props
}: TextInputProps) {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...font } = useTypography()[variant];
  const hasEnclosingSheet = useContext(IsInSheetContext);
  const Input = (isInSheet ?? hasEnclosingSheet) ? BottomSheetTextInput : NativeTextInput;
  const inputRef = useRef<NativeTextInput | null | undefined>(null);
  const isWindowShown = useContext(IsWindowShownContext);
  const takesFocus = autoFocus && isWindowShown;

  useEffect(() => {
    if (takesFocus) {
      inputRef.current?.focus();
    }
  }, [takesFocus]);

  return (
    <Input
      ref={(input: NativeTextInput | null | undefined) => {
        inputRef.current = input;
      }}
      autoFocus={takesFocus}
      onChangeText={(text) =>
        onChangeText(maxLength === undefined ? text : truncateText(text, maxLength))
      }
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      // A line height moves the text of a single-line input off centre on iOS.
      style={[styles.input, font, props.multiline && { lineHeight }, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
