import { useTranslation } from 'react-i18next';
import { isTracedLoop } from '../../../editor/draftContinuation';
import type { Editor } from '../../../stores/editor/editor';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { getDrawingKind, type EditorState } from '../../../stores/editor/editorState';
import { StatusPill } from './StatusPill';

/** Whether the draft is one stroke that the user may need to continue beyond the screen. */
function isFirstStrokeOpen({ camera }: Editor, { draft, inputMethod }: EditorState): boolean {
  return (
    inputMethod === 'freehand' &&
    draft?.segments.length === 1 &&
    draft.segments[0].method === 'freehand' &&
    !isTracedLoop(draft, camera.getViewport())
  );
}

function getHintKey(editor: Editor, state: EditorState) {
  const { mode, inputMethod, isHintDismissed, draft, sheet, tool, walkStatus } = state;
  if (sheet || tool || walkStatus === 'recording') {
    return null;
  }
  if (draft) {
    return getDrawingKind(state) && isFirstStrokeOpen(editor, state) ? 'moveMap' : null;
  }
  if (isHintDismissed) {
    return null;
  }
  if (mode === 'polygon' || mode === 'polyline') {
    return `${mode}.${inputMethod}` as const;
  }
  const { shapes, markers } = editor.document;
  return mode === 'pan' && shapes.size + markers.size > 0 ? null : mode;
}

/** Says how the current mode works, until the first touch on the map. */
export function ModeHint() {
  const { t } = useTranslation();
  const editor = useEditor();
  const hintKey = useEditorState((state) => getHintKey(editor, state));
  return hintKey && <StatusPill message={t(`editor.hints.${hintKey}`)} />;
}
