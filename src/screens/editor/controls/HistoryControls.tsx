import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { FloatingGroup } from './FloatingGroup';

export function HistoryControls() {
  const { t } = useTranslation();
  const { history } = useEditor();
  const canUndo = useEditorState((state) => state.canUndo);
  const canRedo = useEditorState((state) => state.canRedo);
  if (!canUndo && !canRedo) {
    return null;
  }
  return (
    <FloatingGroup direction="row">
      <IconButton
        icon={Undo2}
        accessibilityLabel={t('editor.undoEdit')}
        disabled={!canUndo}
        onPress={history.undo}
      />
      <IconButton
        icon={Redo2}
        accessibilityLabel={t('editor.redoEdit')}
        disabled={!canRedo}
        onPress={history.redo}
      />
    </FloatingGroup>
  );
}
