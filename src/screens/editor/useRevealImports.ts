import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ProjectEdit } from '../../model/projectDocument';
import { showFeatures } from '../../stores/editor/cameraActions';
import { useEditor } from '../../stores/editor/editorContext';

/** Shows the features that another screen added, once the editor is in front again. */
export function useRevealImports(): void {
  const editor = useEditor();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) {
      return;
    }
    let lastEdit: ProjectEdit | null = null;
    const unsubscribe = editor.document.subscribe((edit) => {
      lastEdit = edit;
    });
    return () => {
      unsubscribe();
      if (lastEdit) {
        showFeatures(editor, lastEdit.putShapes ?? [], lastEdit.putMarkers ?? []);
      }
    };
  }, [editor, isFocused]);
}
