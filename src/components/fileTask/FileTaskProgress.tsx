import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Text } from '../Text';

interface FileTaskProgressProps {
  icon: LucideIcon;
  title: string;
  fileName?: string | null;
  /** 0 to 1. */
  progress: number;
}

/** Cancel leaves the screen, which aborts its task. */
export function FileTaskProgress({ icon, title, fileName, progress }: FileTaskProgressProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <EmptyState icon={icon} title={title} message={fileName ?? undefined}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
      <View aria-hidden style={styles.status}>
        <ActivityIndicator color={colors.primary} />
        <Text variant="control" color="textSecondary" style={styles.percentage}>
          {formatter.formatPercent(progress)}
        </Text>
      </View>
      <Button variant="tonal" label={t('common.cancel')} onPress={navigation.goBack} />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.track },
  bar: { height: 8, minWidth: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  percentage: { fontVariant: ['tabular-nums'] },
}));
