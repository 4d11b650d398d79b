import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Button, type ButtonVariant } from './Button';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface DialogAction {
  label: string;
  /** The dialog stays until its owner unmounts it. */
  onPress(): void;
  /** Defaults to `primary` for the last action and `tonal` for the others. */
  variant?: ButtonVariant;
}

interface DialogProps {
  title: string;
  message?: string;
  actions: DialogAction[];
  onClose(): void;
  /** Form fields. A dialog that has some ignores taps outside, so that typed text is not lost. */
  children?: ReactNode;
}

export function Dialog({ title, message, actions, onClose, children }: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer onRequestClose={onClose} onBackdropPress={children ? Keyboard.dismiss : onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
        <View style={styles.spaceAbove} />
        <View testID="dialog" style={styles.card}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.texts}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
            </View>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map(({ label, onPress, variant }, index) => (
              <Button
                key={label}
                label={label}
                onPress={onPress}
                variant={variant ?? (index === actions.length - 1 ? 'primary' : 'tonal')}
                style={actions.length > 2 ? styles.stackedAction : styles.action}
              />
            ))}
          </View>
        </View>
        <View style={styles.spaceBelow} />
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  spaceAbove: { flexGrow: 2, minHeight: SPACING.sm, pointerEvents: 'none' },
  spaceBelow: { flexGrow: 3, minHeight: SPACING.lg, pointerEvents: 'none' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
  texts: { gap: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingTop: SPACING.md,
  },
  // Two actions share a line while their labels fit.
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  stackedAction: { width: '100%' },
}));
