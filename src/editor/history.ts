import type { ProjectDocument, ProjectEdit } from '../model/projectDocument';

const MAX_UNDO_COUNT = 30;

export interface History {
  canUndo(): boolean;
  canRedo(): boolean;
  undo(): void;
  redo(): void;
  /** Applies `inverse`, which `applyEdit` returned, unless it was undone in the meantime. */
  revert(inverse: ProjectEdit): void;
  dispose(): void;
}

/** Records every edit of `document` as one undo entry. */
export function createHistory(document: ProjectDocument, onChange?: () => void): History {
  const undoStack: ProjectEdit[] = [];
  const redoStack: ProjectEdit[] = [];
  let isReplaying = false;

  const dispose = document.subscribe((_edit, inverse) => {
    if (isReplaying) {
      return;
    }
    undoStack.push(inverse);
    if (undoStack.length > MAX_UNDO_COUNT) {
      undoStack.shift();
    }
    redoStack.length = 0;
    onChange?.();
  });

  function replayEdit(source: ProjectEdit[], target: ProjectEdit[]): void {
    const edit = source.pop();
    if (!edit) {
      return;
    }
    isReplaying = true;
    try {
      target.push(document.applyEdit(edit));
    } finally {
      isReplaying = false;
    }
    onChange?.();
  }

  return {
    canUndo: () => undoStack.length > 0,
    canRedo: () => redoStack.length > 0,
    undo: () => replayEdit(undoStack, redoStack),
    redo: () => replayEdit(redoStack, undoStack),
    revert(inverse) {
      if (undoStack.at(-1) === inverse) {
        replayEdit(undoStack, redoStack);
      } else if (undoStack.includes(inverse)) {
        document.applyEdit(inverse);
      }
    },
    dispose,
  };
}
