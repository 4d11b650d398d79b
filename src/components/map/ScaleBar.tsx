import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Viewport } from '../../geometry/viewport';
import { useFormatter } from '../../i18n/useFormatter';
import type { LengthUnit } from '../../model/units';
import {
  computeMapScale,
  createScaleBarDrawing,
  formatMapScale,
  SCALE_BAR_SIZE,
} from '../../theme/mapFeatures/scaleBar';
import { SvgDrawing } from './SvgDrawing';

interface ScaleBarProps {
  viewport: Viewport;
  lengthUnit: LengthUnit;
  isOnDarkMap: boolean;
}

export function ScaleBar({ viewport, lengthUnit, isOnDarkMap }: ScaleBarProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scale = computeMapScale(viewport, lengthUnit);
  const distance = formatMapScale(scale, formatter);
  return (
    <View
      accessible
      role="img"
      aria-label={t('features.mapScale', { distance })}
      style={styles.scaleBar}
    >
      <SvgDrawing drawing={createScaleBarDrawing(scale.width, distance, isOnDarkMap)} />
    </View>
  );
}

const styles = StyleSheet.create({
  scaleBar: { ...SCALE_BAR_SIZE, pointerEvents: 'none' },
});
