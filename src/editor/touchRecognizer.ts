import { getPointDistance } from '../geometry/planar';
import type { Point } from '../geometry/types';

/** A touch that stays within this distance of its start is a tap. */
const DRAG_THRESHOLD_DP = 6;

export interface DragHandler {
  move(point: Point): void;
  /** `isInterrupted` is true when a second finger or the system ended the drag. */
  end(isInterrupted: boolean): void;
}

export interface CameraGestureHandler {
  /** Receives as many points as the gesture started with. */
  move(points: Point[]): void;
  end(): void;
}

export interface TouchDelegate {
  handleTap(point: Point): void;
  /** Returns null to pan the map instead. */
  startDrag(start: Point): DragHandler | null;
  startCameraGesture(points: Point[]): CameraGestureHandler;
}

export interface TouchRecognizer {
  /** Takes the positions of all fingers that are down, after any of them changed. */
  updateTouches(points: Point[]): void;
  cancel(): void;
}

type GestureState =
  | { name: 'idle' }
  | { name: 'pointing'; start: Point }
  | { name: 'dragging'; handler: DragHandler }
  | { name: 'movingCamera'; handler: CameraGestureHandler; touchCount: number };

/** Once a second finger is down, every touch moves the camera until all fingers have lifted. */
export function createTouchRecognizer(delegate: TouchDelegate): TouchRecognizer {
  let state: GestureState = { name: 'idle' };

  function endGesture(isInterrupted: boolean): void {
    const endedState = state;
    state = { name: 'idle' };
    if (endedState.name === 'dragging') {
      endedState.handler.end(isInterrupted);
    } else if (endedState.name === 'movingCamera') {
      endedState.handler.end();
    } else if (endedState.name === 'pointing' && !isInterrupted) {
      delegate.handleTap(endedState.start);
    }
  }

  function startCameraGesture(points: Point[]): void {
    const handler = delegate.startCameraGesture(points);
    state = { name: 'movingCamera', handler, touchCount: points.length };
  }

  function startDrag(start: Point): void {
    const handler = delegate.startDrag(start);
    if (handler) {
      state = { name: 'dragging', handler };
    } else {
      startCameraGesture([start]);
    }
  }

  function updateTouches(points: Point[]): void {
    if (points.length === 0) {
      endGesture(false);
    } else if (state.name === 'movingCamera' && state.touchCount === points.length) {
      state.handler.move(points);
    } else if (state.name === 'movingCamera' || points.length > 1) {
      endGesture(true);
      startCameraGesture(points);
    } else if (state.name === 'dragging') {
      state.handler.move(points[0]);
    } else if (state.name === 'idle') {
      state = { name: 'pointing', start: points[0] };
    } else if (getPointDistance(state.start, points[0]) > DRAG_THRESHOLD_DP) {
      startDrag(state.start);
      updateTouches(points);
    }
  }

  return { updateTouches, cancel: () => endGesture(true) };
}
