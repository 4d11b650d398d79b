import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Sheet } from '../../../components/Sheet';
import { hasSelfIntersection } from '../../../geometry/selfIntersection';
import type { Shape } from '../../../model/shape';
import { useEditor } from '../../../stores/editor/editorContext';
import { deleteShape, updateShape } from '../../../stores/editor/featureActions';
import { SPACING } from '../../../theme/tokens';
import { FeatureHeader } from './FeatureHeader';
import { NoteField } from './NoteField';
import { ShapeMeasurementPanel } from './ShapeMeasurementPanel';
import { ShapeStyleControls } from './ShapeStyleControls';
import { ShapeTabs, type ShapeTab } from './ShapeTabs';
import { ShapeTools } from './ShapeTools';
import type { EditorSheetProps } from './SheetHeader';
import { useBufferedValue } from './useBufferedValue';

/** The name and the measurement. */
const PEEK_HEIGHT = 94;

export function ShapeSheet({ shape, ...sheetProps }: EditorSheetProps & { shape: Shape }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { id, kind, points } = shape;
  const name = useBufferedValue(shape.name, (text) =>
    updateShape(editor, id, { name: text.trim() }),
  );
  const note = useBufferedValue(shape.note, (text) => updateShape(editor, id, { note: text }));
  const [chosenTab, setChosenTab] = useState<ShapeTab>('fill');
  const tab = kind === 'polyline' && chosenTab === 'fill' ? 'stroke' : chosenTab;
  const crossesItself = useMemo(
    () => kind === 'polygon' && hasSelfIntersection(points),
    [kind, points],
  );

  return (
    <Sheet peekHeight={PEEK_HEIGHT} {...sheetProps}>
      <FeatureHeader
        name={name}
        note={note}
        onDelete={() => deleteShape(editor, id)}
        onClose={sheetProps.onClose}
      />
      <View style={styles.sections}>
        <ShapeMeasurementPanel shape={shape} />
        {crossesItself && <Banner message={t('editor.notices.shapeCrossesItself')} />}
        <ShapeTabs shape={shape} tab={tab} onChange={setChosenTab} />
        <View style={styles.tabContent}>
          {tab === 'note' && <NoteField note={note} />}
          {tab === 'tools' && <ShapeTools shape={shape} />}
          {(tab === 'fill' || tab === 'stroke') && (
            <ShapeStyleControls shape={shape} colorField={`${tab}Color`} />
          )}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.sm },
  // The height of the style controls, so that the sheet does not jump between tabs.
  tabContent: { minHeight: 134 },
});
