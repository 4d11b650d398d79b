import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import type { Size } from '../../geometry/types';
import { getImageSize, IMAGE_SCALES, type ImageScale } from '../../imageExport/imageRequest';
import { SPACING } from '../../theme/tokens';

const BACKGROUNDS = ['map', 'plain'] as const;

export interface ImageOptions {
  scale: ImageScale;
  background: (typeof BACKGROUNDS)[number];
  hasLegend: boolean;
}

interface ExportOptionsProps {
  options: ImageOptions;
  frame: Size;
  onChange(patch: Partial<ImageOptions>): void;
}

export function ExportOptions({ options, frame, onChange }: ExportOptionsProps) {
  const { t } = useTranslation();
  const { width, height } = getImageSize(frame, PixelRatio.get(), options.scale);
  return (
    <ListGroup>
      <View style={styles.row}>
        <View style={styles.title}>
          <Text variant="bodyMedium">{t('imageExport.resolution')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('imageExport.pixelSize', { width, height })}
          </Text>
        </View>
        <View style={styles.control}>
          <SegmentedControl
            accessibilityLabel={t('imageExport.resolution')}
            options={IMAGE_SCALES.map((scale) => ({
              value: scale,
              label: t('imageExport.scale', { scale }),
            }))}
            value={options.scale}
            onChange={(scale) => onChange({ scale })}
          />
        </View>
      </View>
      <View style={styles.row}>
        <Text variant="bodyMedium" style={styles.title}>
          {t('imageExport.background')}
        </Text>
        <View style={styles.control}>
          <SegmentedControl
            accessibilityLabel={t('imageExport.background')}
            options={BACKGROUNDS.map((background) => ({
              value: background,
              label: t(`imageExport.backgrounds.${background}`),
            }))}
            value={options.background}
            onChange={(background) => onChange({ background })}
          />
        </View>
      </View>
      <ListRow
        title={t('imageExport.showLegend')}
        trailing={
          <Switch
            accessibilityLabel={t('imageExport.showLegend')}
            value={options.hasLegend}
            onValueChange={(hasLegend) => onChange({ hasLegend })}
          />
        }
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // A control moves below its title when both do not fit on one line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: 7,
  },
  title: { flexGrow: 1, minWidth: '38%' },
  control: { flexGrow: 1, flexBasis: '50%', minWidth: 140 },
});
