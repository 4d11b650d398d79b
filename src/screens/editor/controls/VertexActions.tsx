import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { canDeleteVertex } from '../../../editor/reshape';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { getSelectedShape } from '../../../stores/editor/editorState';
import { deleteShapeVertex, removeHole } from '../../../stores/editor/featureActions';
import { SIZES } from '../../../theme/tokens';
import { ROW_GAP } from '../layout';
import { StatusPill } from './StatusPill';

/** What can be done with the vertex that was tapped. */
export function VertexActions() {
  const { t } = useTranslation();
  const editor = useEditor();
  const shape = useEditorState(getSelectedShape);
  const vertex = useEditorState((state) => state.selectedVertex);
  if (!shape || !vertex) {
    return null;
  }
  const canDelete = canDeleteVertex(shape, vertex);
  const isOnHole = vertex.ringIndex > 0;
  if (!canDelete && !isOnHole) {
    return <StatusPill message={t('editor.vertex.isNeeded')} />;
  }
  return (
    <View style={styles.row}>
      {canDelete && (
        <Button
          variant="floating"
          icon={Trash}
          label={t('editor.vertex.delete')}
          onPress={() => deleteShapeVertex(editor, shape, vertex)}
          style={styles.button}
        />
      )}
      {isOnHole && (
        <Button
          variant="floating"
          icon={Eraser}
          label={t('editor.vertex.removeHole')}
          onPress={() => removeHole(editor, shape, vertex.ringIndex)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: ROW_GAP,
    pointerEvents: 'box-none',
  },
  button: { minHeight: SIZES.touchTarget },
});
