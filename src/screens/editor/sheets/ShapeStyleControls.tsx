import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorPicker } from '../../../components/ColorPicker';
import { LabeledSlider } from '../../../components/LabeledSlider';
import { useFormatter } from '../../../i18n/useFormatter';
import { MAX_STROKE_WIDTH, MIN_STROKE_WIDTH } from '../../../model/limits';
import type { Shape, ShapeStyle } from '../../../model/shape';
import { useEditor } from '../../../stores/editor/editorContext';
import { previewShapeStyle, setShapeStyle } from '../../../stores/editor/featureActions';
import { useBufferedValue } from './useBufferedValue';

/** Previews each step of a slider on the map, and saves the whole drag as one edit. */
function useStyleSlider(
  shape: Shape,
  savedValue: number,
  createPatch: (value: number) => Partial<ShapeStyle>,
) {
  const editor = useEditor();
  const { value, change, commit } = useBufferedValue(savedValue, (finalValue) =>
    setShapeStyle(editor, shape, createPatch(finalValue)),
  );
  return {
    value,
    step: 1,
    onChange(nextValue: number) {
      change(nextValue);
      previewShapeStyle(editor, shape, createPatch(nextValue));
    },
    onComplete(finalValue: number) {
      change(finalValue);
      commit();
    },
  };
}

function OpacitySlider({ shape }: { shape: Shape }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const slider = useStyleSlider(shape, Math.round(shape.opacity * 100), (percent) => ({
    opacity: percent / 100,
  }));
  return (
    <LabeledSlider
      label={t('editor.opacity')}
      valueText={formatter.formatPercent(slider.value / 100)}
      min={0}
      max={100}
      {...slider}
    />
  );
}

function WidthSlider({ shape }: { shape: Shape }) {
  const { t } = useTranslation();
  const slider = useStyleSlider(shape, shape.strokeWidth, (strokeWidth) => ({ strokeWidth }));
  return (
    <LabeledSlider
      label={t('editor.width')}
      valueText={t('editor.pixels', { value: Math.round(slider.value) })}
      min={MIN_STROKE_WIDTH}
      max={MAX_STROKE_WIDTH}
      {...slider}
    />
  );
}

interface ShapeStyleControlsProps {
  shape: Shape;
  colorField: 'fillColor' | 'strokeColor';
}

export function ShapeStyleControls({ shape, colorField }: ShapeStyleControlsProps) {
  const editor = useEditor();
  // An outline in the fill's colour keeps matching it.
  const createColorPatch = (color: string): Partial<ShapeStyle> =>
    colorField === 'fillColor' && shape.strokeColor === shape.fillColor
      ? { fillColor: color, strokeColor: color }
      : { [colorField]: color };
  return (
    <View>
      <ColorPicker
        layout="row"
        value={shape[colorField]}
        onChange={(color) => setShapeStyle(editor, shape, createColorPatch(color))}
      />
      <OpacitySlider shape={shape} />
      <WidthSlider shape={shape} />
    </View>
  );
}
