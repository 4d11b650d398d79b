import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface FileTaskSummaryProps {
  title: string;
  message: string;
  isWarning?: boolean;
  /** Stays visible below the scrolling content. */
  button: ReactNode;
  children: ReactNode;
}

export function FileTaskSummary({
  title,
  message,
  isWarning = false,
  button,
  children,
}: FileTaskSummaryProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <IconTile
            icon={isWarning ? TriangleAlert : Check}
            tone={isWarning ? 'warning' : 'primary'}
            size={72}
          />
          <Text role="heading" variant="heading" style={[styles.centered, styles.title]}>
            {title}
          </Text>
          <Text color="textSecondary" style={styles.centered}>
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
  header: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm, paddingTop: 0 },
  title: { marginTop: SPACING.sm },
  centered: { maxWidth: '100%', textAlign: 'center' },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
