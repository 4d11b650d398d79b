import { finishDraft } from '../../editor/finishDraft';
import { applyLandTool, type LandTool } from '../../editor/landTools';
import { findSelfIntersection } from '../../geometry/selfIntersection';
import type { Draft } from '../../model/draft';
import type { Editor } from './editor';
import type { DraftState } from './editorState';

/** Derives everything that depends on the draft, once for each change of it. */
export function createDraftState(draft: Draft | null, tool: LandTool | null): DraftState {
  const draftShape = draft && finishDraft(draft);
  return {
    draft,
    draftShape,
    draftCrossing: draftShape?.kind === 'polygon' ? findSelfIntersection(draftShape.points) : null,
    toolResult: tool && draftShape && applyLandTool(tool, draftShape.points),
  };
}

/** Shows `draft` and stores it, unless it belongs to a land tool. */
export function setDraft({ store, document }: Editor, draft: Draft | null): void {
  const { tool } = store.getState();
  store.setState({ ...createDraftState(draft, tool), savedShape: null });
  if (!tool) {
    document.setDraft(draft);
  }
}
