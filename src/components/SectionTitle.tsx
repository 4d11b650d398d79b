import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
