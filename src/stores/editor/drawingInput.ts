import {
  appendSegment,
  createVertexSegment,
  getDraftEnd,
  getDraftPoints,
  getDraftStart,
} from '../../editor/draft';
import { canExtendDraft, isLoop, isTracedLoop } from '../../editor/draftContinuation';
import { snapToVertex } from '../../editor/snapping';
import { createStroke } from '../../editor/stroke';
import type { DragHandler } from '../../editor/touchRecognizer';
import { getPointDistance } from '../../geometry/planar';
import type { LatLng, Point } from '../../geometry/types';
import { projectToScreen } from '../../geometry/viewport';
import { MIN_POINT_COUNTS } from '../../model/limits';
import type { ShapeKind } from '../../model/shape';
import { addSegment, completeDraft } from './draftActions';
import { setDraft } from './draftState';
import type { Editor } from './editor';
import { IDLE_GESTURE_STATE } from './editorState';

/** The first finger of a pinch often slides this far before the second one lands. */
const MIN_INTERRUPTED_STROKE_DP = 24;

/** A tap this close to a vertex of the draft means that vertex. */
const VERTEX_TAP_RADIUS_DP = 12;

export function startStroke(editor: Editor, kind: ShapeKind, start: Point): DragHandler {
  const { store, gestureStore } = editor;
  const viewport = editor.camera.getViewport();
  const { draft, tool } = store.getState();
  const replacesDraft = tool?.type === 'split';
  const extendsDraft = draft !== null && !replacesDraft && canExtendDraft(draft, start, viewport);
  const stroke = createStroke(viewport, kind, start, extendsDraft ? getDraftPoints(draft) : []);
  gestureStore.setState({ stroke, sampleCount: 1 });

  return {
    move(point) {
      if (stroke.addSample(point)) {
        gestureStore.setState({ sampleCount: stroke.screenPoints.length });
      }
    },
    end(isInterrupted) {
      gestureStore.setState(IDLE_GESTURE_STATE);
      if (isInterrupted && stroke.getLengthDp() < MIN_INTERRUPTED_STROKE_DP) {
        return;
      }
      const segment = stroke.toSegment();
      const isOwnOutline = kind === 'polygon' && isLoop(segment.points, viewport);
      if (!extendsDraft && segment.points.length < MIN_POINT_COUNTS[kind]) {
        editor.notify({ type: 'shapeTooShort' });
      } else if (!draft || replacesDraft) {
        setDraft(editor, appendSegment(null, kind, segment));
      } else if (extendsDraft && !(isOwnOutline && store.getState().draftShape)) {
        addSegment(editor, segment);
      } else {
        store.setState({ detachedSegment: segment });
      }
    },
  };
}

/** Adds a vertex. A tap on the last one adds nothing, and one on the first closes a polygon. */
export function addVertexAt(editor: Editor, point: Point): void {
  const viewport = editor.camera.getViewport();
  const { draft, draftShape } = editor.store.getState();
  const position = snapToVertex(editor.scene.store.getState().shapes, viewport, point);
  const isTapOn = (vertex: LatLng) =>
    vertex === position ||
    getPointDistance(projectToScreen(viewport, vertex), point) <= VERTEX_TAP_RADIUS_DP;

  if (draft && isTapOn(getDraftEnd(draft))) {
    return;
  }
  if (draft && draftShape?.kind === 'polygon' && isTapOn(getDraftStart(draft))) {
    completeDraft(editor);
  } else if (draft && isTracedLoop(draft, viewport)) {
    editor.store.setState({ detachedSegment: createVertexSegment(position) });
  } else {
    addSegment(editor, createVertexSegment(position));
  }
}
