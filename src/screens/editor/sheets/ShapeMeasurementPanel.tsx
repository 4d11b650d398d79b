import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../i18n/useFormatter';
import { getShapeQuantity, getUnitsOfKind } from '../../../model/quantity';
import type { Shape } from '../../../model/shape';
import { useEditor, useGestureState } from '../../../stores/editor/editorContext';
import { updateShape } from '../../../stores/editor/featureActions';
import { useSettings } from '../../../stores/settingsStore';
import { SPACING } from '../../../theme/tokens';

/** A longer number does not fit a narrow screen in the display size. */
const MAX_LARGE_VALUE_LENGTH = 10;

/** Follows a vertex while it is dragged. */
function MeasurementRow({ savedShape }: { savedShape: Shape }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shape = useGestureState(
    (state) => (state.draggedVertex && state.previewShape) ?? savedShape,
  );
  const settings = useSettings((currentSettings) => currentSettings);
  const quantity = getShapeQuantity(shape, settings);
  const value = formatter.formatValue(quantity);
  const perimeter = { baseValue: shape.lengthM, unit: settings.lengthUnit };
  return (
    <View style={styles.row}>
      <View accessible style={styles.quantity}>
        <Text
          testID="sheet-value"
          variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'display'}
        >
          {value}
        </Text>
        <Text variant="heading" color="textSecondary">
          {formatter.getUnitSymbol(quantity.unit)}
        </Text>
      </View>
      {shape.kind === 'polygon' && (
        <Text variant="control" color="textSecondary">
          {t('editor.perimeter', { value: formatter.formatQuantity(perimeter) })}
        </Text>
      )}
    </View>
  );
}

export function ShapeMeasurementPanel({ shape }: { shape: Shape }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const editor = useEditor();
  const currentUnit = useSettings((settings) => getShapeQuantity(shape, settings).unit);
  return (
    <>
      <MeasurementRow savedShape={shape} />
      <SegmentedControl
        accessibilityLabel={t('editor.unit')}
        options={getUnitsOfKind(shape.kind).map((unit) => ({
          value: unit,
          label: formatter.getUnitSymbol(unit),
          accessibilityLabel: formatter.getUnitName(unit),
        }))}
        value={currentUnit}
        onChange={(displayUnit) => updateShape(editor, shape.id, { displayUnit })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  quantity: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
