import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createSideLabels } from '../../../editor/sideLabels';
import type { Viewport } from '../../../geometry/viewport';
import { useFormatter } from '../../../i18n/useFormatter';
import type { ShapeContent } from '../../../model/shape';
import { useSettings } from '../../../stores/settingsStore';
import { estimateTextWidth } from '../../../theme/mapFeatures/textWidth';
import { createThemedStyles } from '../../../theme/theme';
import { getAnchoredStyle, OverlayLayer } from './OverlayParts';

const FONT_SIZE = 12;
const LABEL_HEIGHT = 22;
const LABEL_PADDING = 6;

interface SideLengthsProps {
  shape: Pick<ShapeContent, 'kind' | 'points'> & Partial<Pick<ShapeContent, 'displayUnit'>>;
  viewport: Viewport;
}

export function SideLengths({ shape, viewport }: SideLengthsProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const defaultUnit = useSettings((settings) => settings.lengthUnit);
  const isPolygon = shape.kind === 'polygon';
  const unit = isPolygon ? defaultUnit : (shape.displayUnit ?? defaultUnit);

  const labels = createSideLabels(shape.points, isPolygon, viewport, (lengthM) => {
    const text = formatter.formatQuantity({ baseValue: lengthM, unit });
    const width = estimateTextWidth(text, FONT_SIZE) + 2 * LABEL_PADDING;
    return { text, size: { width, height: LABEL_HEIGHT } };
  });

  return (
    <OverlayLayer>
      {labels.map(({ text, center, size }, index) => (
        <View
          key={index}
          testID="side-length"
          style={[styles.label, getAnchoredStyle(center, size)]}
        >
          <Text variant="label" color="onOverlay" numberOfLines={1} allowFontScaling={false}>
            {text}
          </Text>
        </View>
      ))}
    </OverlayLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.overlay,
  },
}));
