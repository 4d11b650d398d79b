import { appendSegment, MAX_SEGMENT_COUNT, undoDraftStep } from '../../editor/draft';
import { joinNearestEnds } from '../../editor/draftContinuation';
import type { Draft, DraftSegment } from '../../model/draft';
import { createFeature } from '../../model/feature';
import type { ShapeKind } from '../../model/shape';
import type { Unit } from '../../model/units';
import { setDraft } from './draftState';
import type { Editor } from './editor';
import { getDrawingKind } from './editorState';
import { updateShape } from './featureActions';
import { applyTool, endTool } from './toolActions';
import { pauseWalk } from './walkActions';

const WALK_ENDED = { walkStatus: 'idle', lastTrackedAtMs: null } as const;

function setExtendedDraft(editor: Editor, draft: Draft): void {
  if (draft.segments.length > MAX_SEGMENT_COUNT) {
    editor.notify({ type: 'draftFull' });
  } else {
    setDraft(editor, draft);
  }
}

export function addSegment(editor: Editor, segment: DraftSegment): void {
  const state = editor.store.getState();
  const kind = getDrawingKind(state);
  if (kind) {
    setExtendedDraft(editor, appendSegment(state.draft, kind, segment));
  }
}

/** Saves the draft as a shape, or applies the land tool. Returns whether that was possible. */
function saveDraft(editor: Editor): boolean {
  const { tool, draftShape, draftCrossing, draftUnits } = editor.store.getState();
  if (!draftShape) {
    editor.notify({ type: 'shapeTooShort' });
    return false;
  }
  if (tool) {
    return applyTool(editor);
  }
  const { kind } = draftShape;
  const style = editor.getSettings().shapeStyles[kind];
  const content = { ...draftShape, ...style, name: '', note: '', displayUnit: draftUnits[kind] };
  const shape = createFeature(content, editor.document.projectId);
  editor.document.applyEdit({ putShapes: [shape] });
  setDraft(editor, null);
  editor.store.setState({ savedShape: shape, ...WALK_ENDED });
  if (draftCrossing) {
    editor.notify({ type: 'shapeCrossesItself' });
  }
  return true;
}

export function completeDraft(editor: Editor): void {
  if (saveDraft(editor) && editor.store.getState().tool) {
    endTool(editor);
  }
}

export function undoDraft(editor: Editor): void {
  const { draft } = editor.store.getState();
  setDraft(editor, draft && undoDraftStep(draft));
  // Otherwise the next fix would draw the removed stretch again.
  pauseWalk(editor);
}

export function discardDraft(editor: Editor): void {
  const { draft } = editor.store.getState();
  setDraft(editor, null);
  editor.store.setState(WALK_ENDED);
  editor.notify({
    type: 'draftDiscarded',
    undo() {
      const state = editor.store.getState();
      if (draft && !state.tool) {
        setDraft(editor, { ...draft, kind: getDrawingKind(state) ?? draft.kind });
      }
    },
  });
}

export type DetachedSegmentChoice = 'continueDraft' | 'startNewShape' | 'discardSegment';

export function resolveDetachedSegment(editor: Editor, choice: DetachedSegmentChoice): void {
  const { detachedSegment, draft, draftShape } = editor.store.getState();
  editor.store.setState({ detachedSegment: null });
  if (!detachedSegment || choice === 'discardSegment') {
    return;
  }
  if (choice === 'continueDraft' && draft) {
    setExtendedDraft(editor, joinNearestEnds(draft, detachedSegment));
    return;
  }
  if (draftShape) {
    saveDraft(editor);
  }
  setDraft(editor, null);
  addSegment(editor, detachedSegment);
}

/** Sets the unit of the chip, which the shape that it describes then keeps. */
export function setChipUnit(editor: Editor, kind: ShapeKind, unit: Unit): void {
  const { draftUnits, savedShape } = editor.store.getState();
  editor.store.setState({ draftUnits: { ...draftUnits, [kind]: unit } });
  if (savedShape) {
    updateShape(editor, savedShape.id, { displayUnit: unit });
  }
}
