import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { canDeleteVertex } from '../../../editor/reshape';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { getSelectedShape } from '../../../stores/editor/editorState';
import { deleteShapeVertex, removeHole } from '../../../stores/editor/featureActions';
import { selectVertex } from '../../../stores/editor/selectionActions';
import { ROW_GAP, TITLE_BAR_HEIGHT } from '../layout';

/** What can be done with the vertex that was tapped. */
export function VertexActions() {
  const { t } = useTranslation();
  const editor = useEditor();
  const shape = useEditorState(getSelectedShape);
  const vertex = useEditorState((state) => state.selectedVertex);
  if (!shape || !vertex) {
    return null;
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon={X}
        variant="floating"
        accessibilityLabel={t('common.cancel')}
        onPress={() => selectVertex(editor, null)}
      />
      <Button
        variant="floating"
        icon={Trash}
        label={t('editor.vertex.delete')}
        disabled={!canDeleteVertex(shape, vertex)}
        onPress={() => deleteShapeVertex(editor, shape, vertex)}
        style={styles.button}
      />
      {vertex.ringIndex > 0 && (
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
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: ROW_GAP,
    pointerEvents: 'box-none',
  },
  button: { flexGrow: 1, minHeight: TITLE_BAR_HEIGHT },
});
