import type { Draft, InputMethod } from '../../model/draft';
import { setDraft } from './draftState';
import type { Editor } from './editor';
import { getDrawingKind, type EditorMode } from './editorState';
import { pauseWalk } from './walkActions';

/** Such a draft comes from a tap that was meant to select a shape. */
function isSingleCorner(draft: Draft | null): boolean {
  return draft?.segments.length === 1 && draft.segments[0].method === 'vertex';
}

/** Keeps the draft. The other drawing mode turns it from a polygon into a line, or back. */
export function setMode(editor: Editor, mode: EditorMode): void {
  editor.store.setState({ mode, isHintDismissed: false, savedShape: null, focus: null });
  const state = editor.store.getState();
  const kind = getDrawingKind(state);
  if (mode === 'select' && isSingleCorner(state.draft)) {
    setDraft(editor, null);
  } else if (state.draft && kind && state.draft.kind !== kind) {
    setDraft(editor, { ...state.draft, kind });
  }
}

export function setInputMethod(editor: Editor, inputMethod: InputMethod): void {
  if (inputMethod !== 'gpsTrack') {
    pauseWalk(editor);
  }
  editor.store.setState({ inputMethod, isHintDismissed: false });
}
