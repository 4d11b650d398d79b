import type { ShapeKind, ShapeMeasurement } from '../../../model/shape';
import type { Unit } from '../../../model/units';
import { useEditorState, useGestureState } from '../../../stores/editor/editorContext';
import { getDrawingKind } from '../../../stores/editor/editorState';

interface ChipSubject extends ShapeMeasurement {
  kind: ShapeKind;
  displayUnit: Unit | null;
  /** Whether the value is still changing under a finger or during a walk. */
  isLive: boolean;
}

/** Returns what the chip measures: a drag, the stroke, the draft, or the shape just saved. */
export function useChipSubject(): ChipSubject | null {
  const { stroke, previewShape, draggedVertex } = useGestureState((state) => state);
  const state = useEditorState((currentState) => currentState);
  const { draftShape, draftUnits, savedShape, sheet, walkStatus } = state;
  const drawingKind = getDrawingKind(state);

  if (previewShape && draggedVertex) {
    return { ...previewShape, isLive: true };
  }
  if (stroke && drawingKind) {
    const displayUnit = draftUnits[drawingKind];
    return { ...stroke.getMeasurement(), kind: drawingKind, displayUnit, isLive: true };
  }
  if (draftShape && !sheet) {
    const isLive = walkStatus === 'recording';
    return { ...draftShape, displayUnit: draftUnits[draftShape.kind], isLive };
  }
  return savedShape && { ...savedShape, isLive: false };
}
