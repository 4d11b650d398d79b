import { FlashList } from '@shopify/flash-list';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Spline from 'lucide-react-native/icons/spline';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { MarkerGlyph } from '../../../components/map/MarkerGlyph';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Feature } from '../../../editor/featureSearch';
import { getShapeName } from '../../../i18n/featureNames';
import { useFormatter } from '../../../i18n/useFormatter';
import { getShapeQuantity } from '../../../model/quantity';
import { useEditor } from '../../../stores/editor/editorContext';
import { selectMarker, selectShape } from '../../../stores/editor/selectionActions';
import { useSettings } from '../../../stores/settingsStore';
import { applyOpacity, getGlyphColor } from '../../../theme/color';
import { createThemedStyles } from '../../../theme/theme';
import { RADII, SPACING } from '../../../theme/tokens';
import { formatCoordinates } from './formatCoordinates';

const GLYPH_SIZE = 19;

/** Returns the height of a sheet that holds a list. */
export function useListSheetHeight(): number {
  const { height } = useWindowDimensions();
  return Math.round(Math.max(height * 0.58, Math.min(420, height * 0.74)));
}

function FeatureTile({ feature }: { feature: Feature }) {
  const styles = useStyles();
  if ('icon' in feature) {
    return (
      <View style={[styles.tile, { backgroundColor: feature.color }]}>
        <MarkerGlyph icon={feature.icon} color={getGlyphColor(feature.color)} size={GLYPH_SIZE} />
      </View>
    );
  }
  const Icon = feature.kind === 'polygon' ? Pentagon : Spline;
  const color = feature.kind === 'polygon' ? feature.fillColor : feature.strokeColor;
  return (
    <View style={[styles.tile, { backgroundColor: color }]}>
      <Icon size={GLYPH_SIZE} color={getGlyphColor(color)} />
    </View>
  );
}

const FeatureRow = memo(function FeatureRow({ feature }: { feature: Feature }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const editor = useEditor();
  const settings = useSettings((currentSettings) => currentSettings);
  const isMarker = 'icon' in feature;
  const title = isMarker ? feature.title || t('features.unnamedMarker') : getShapeName(feature, t);
  const subtitle = feature.note || (isMarker && !feature.title ? formatCoordinates(feature) : '');
  const value = isMarker ? '' : formatter.formatQuantity(getShapeQuantity(feature, settings));
  return (
    <Touchable
      accessibilityLabel={value ? `${title}, ${value}` : title}
      onPress={() =>
        isMarker ? selectMarker(editor, feature, true) : selectShape(editor, feature, true)
      }
      style={styles.row}
      pressedStyle={styles.pressedRow}
    >
      <FeatureTile feature={feature} />
      <View style={styles.texts}>
        <Text variant="bodyMedium" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== '' && <Text color="textSecondary">{value}</Text>}
    </Touchable>
  );
});

function RowSeparator() {
  return <View style={useStyles().separator} />;
}

interface FeatureListProps {
  features: Feature[];
  header?: ReactElement | null;
  emptyState?: ReactElement;
}

/** A tap on a row flies to the feature and selects it. */
export function FeatureList({ features, header, emptyState }: FeatureListProps) {
  return (
    <FlashList
      data={features}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FeatureRow feature={item} />}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 6,
  },
  pressedRow: { backgroundColor: colors.surfaceMuted },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: applyOpacity(colors.text, 0.12),
  },
  texts: { flex: 1 },
  separator: { height: 1, marginHorizontal: SPACING.xl, backgroundColor: colors.border },
}));
