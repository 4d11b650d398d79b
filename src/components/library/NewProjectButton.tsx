import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SHADOWS, SPACING } from '../../theme/tokens';
import { Button } from '../Button';

/** Floats over the bottom corner of its parent. */
export function NewProjectButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Button icon={Plus} label={t('library.newProject')} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingRight: SPACING.xl,
    ...SHADOWS.floating,
  },
});
