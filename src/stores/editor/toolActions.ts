import { getShapeBounds } from '../../editor/featureBounds';
import { MIN_SHARE_COUNT, type LandTool, type SplitTool } from '../../editor/landTools';
import type { Shape } from '../../model/shape';
import { createDraftState } from './draftState';
import type { Editor } from './editor';
import { closeSheet, selectShape } from './selectionActions';
import { pauseWalk } from './walkActions';

/** The project's own draft stays in the document until the tool ends. */
function startTool(editor: Editor, tool: LandTool): void {
  pauseWalk(editor);
  closeSheet(editor);
  editor.store.setState({
    ...createDraftState(null, tool),
    tool,
    inputMethod: 'freehand',
    focus: { bounds: getShapeBounds(tool.shape), shouldZoomIn: true },
  });
}

export function startCutOut(editor: Editor, shape: Shape): void {
  startTool(editor, { type: 'cutOut', shape });
}

export function startSplit(editor: Editor, shape: Shape): void {
  startTool(editor, {
    type: 'split',
    shape,
    method: 'line',
    shareCount: MIN_SHARE_COUNT,
    targetAreaM2: (shape.areaM2 ?? 0) / 2,
  });
}

export function updateSplitTool({ store }: Editor, patch: Partial<SplitTool>): void {
  const { tool, draft } = store.getState();
  if (tool?.type === 'split') {
    const updatedTool = { ...tool, ...patch };
    store.setState({ tool: updatedTool, ...createDraftState(draft, updatedTool) });
    // A direction is one swipe, and its methods offer no other input.
    if (updatedTool.method !== 'line') {
      store.setState({ inputMethod: 'freehand' });
    }
  }
}

/** Replaces the tool's shape with the previewed pieces. Returns whether there were any. */
export function applyTool(editor: Editor): boolean {
  const { tool, toolResult } = editor.store.getState();
  if (toolResult?.problem) {
    editor.notify({ type: toolResult.problem });
  }
  if (!tool || !toolResult?.pieces) {
    return false;
  }
  const updatedAt = new Date().toISOString();
  const pieces = toolResult.pieces.map((piece) => ({ ...piece, updatedAt }));
  editor.document.applyEdit({ putShapes: pieces });
  editor.store.setState({ tool: { ...tool, shape: pieces[0] }, ...createDraftState(null, null) });
  return true;
}

/** Returns to the shape's sheet, except after a split, whose parts the map then shows. */
export function endTool(editor: Editor): void {
  const { tool } = editor.store.getState();
  editor.store.setState({ tool: null, ...createDraftState(editor.document.getDraft(), null) });
  if (tool?.type === 'cutOut') {
    selectShape(editor, tool.shape);
  }
}
