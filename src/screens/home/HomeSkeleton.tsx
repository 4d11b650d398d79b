import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THUMBNAIL_SIZE } from '../../components/library/ProjectThumbnail';
import { ListGroup } from '../../components/ListGroup';
import { createThemedStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';

const NAME_WIDTHS = ['55%', '40%', '65%'] as const;

export function HomeSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      style={styles.page}
    >
      <View style={styles.search} />
      <ListGroup>
        {NAME_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.thumbnail} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { gap: 42, paddingHorizontal: SPACING.lg },
  search: {
    height: SIZES.touchTarget,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: 10 },
  line: {
    width: '80%',
    height: 12,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
