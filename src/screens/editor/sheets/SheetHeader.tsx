import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';

export interface EditorSheetProps {
  onClose(): void;
  onHeightChange(height: number): void;
}

interface SheetHeaderProps {
  /** A heading, or an input for one. */
  title: ReactNode;
  /** A button to show before Close. */
  action?: ReactNode;
  onClose(): void;
}

export function SheetHeader({ title, action, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {action}
      <IconButton
        icon={X}
        variant="muted"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
  title: { flex: 1, paddingRight: SPACING.sm },
});
