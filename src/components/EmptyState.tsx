import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { IconTile, type Tone } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** A picture to show instead of `icon`. */
  illustration?: ReactNode;
  /** Small print at the bottom. */
  footnote?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent with a centred explanation, which scrolls when it does not fit. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration,
  footnote,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View style={styles.content}>
        {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={72} />)}
        <View style={styles.texts}>
          <Text role="heading" variant="heading" style={styles.centered}>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" style={styles.centered}>
              {message}
            </Text>
          )}
        </View>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={[styles.centered, styles.footnote]}>
          {footnote}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.xxl,
  },
  texts: { width: '100%', maxWidth: 340, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  footnote: { paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.md },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.xs },
});
