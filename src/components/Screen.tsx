import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** A control at the end of the header. */
  right?: ReactNode;
  /** Laid out inside the safe area, without margins or scrolling. */
  children: ReactNode;
}

export function Screen({ title, right, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        <Text role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.right}>{right}</View>
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
  },
  title: { flex: 1, fontSize: 17, textAlign: 'center' },
  right: { minWidth: SIZES.touchTarget },
});
