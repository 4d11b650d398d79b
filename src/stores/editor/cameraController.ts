import { createStore, type StoreApi } from 'zustand/vanilla';
import { computeGestureCamera } from '../../editor/cameraGesture';
import type { CameraGestureHandler } from '../../editor/touchRecognizer';
import { isSameView, NO_PADDING, reframeViewport } from '../../geometry/camera';
import type { Camera, Point } from '../../geometry/types';
import {
  calibrateTileSize,
  createViewport,
  type MapFrame,
  type Viewport,
} from '../../geometry/viewport';
import type { MapHandle, MapRegion } from '../../services/map';

/** The map reports no region after an animation that did not move it. */
const SETTLE_TIMEOUT_MS = 400;

export interface CameraState {
  /** Follows each step of a gesture on the overlay. During an animation it is the target. */
  viewport: Viewport;
  /** The viewport when the camera last came to rest. */
  settledViewport: Viewport;
  isMapReady: boolean;
  /** While true, the native map and `viewport` may disagree. */
  isMoving: boolean;
}

export interface CameraController {
  store: StoreApi<CameraState>;
  getViewport(): Viewport;
  /** Takes the map's handle once it is ready. */
  attachMap(map: MapHandle): void;
  detachMap(): void;
  setFrame(frame: MapFrame): void;
  /** Animates where `durationMs` is above 0. */
  moveTo(camera: Camera, durationMs: number): void;
  /** Ends any movement, so that the map shows exactly `viewport`. */
  stop(): void;
  /** Whether a gesture on the native map has moved it to a position that is not known yet. */
  isMapGestureActive(): boolean;
  /** Whether a gesture or `moveTo` has ever moved the camera. */
  hasMoved(): boolean;
  startGesture(points: Point[]): CameraGestureHandler;
  handleMapGestureStart(): void;
  handleRegionSettle(region: MapRegion): void;
}

/** Keeps a local viewport in step with the native map, and works without one. */
export function createCameraController(unpaddedCamera: Camera, frame: MapFrame): CameraController {
  const unpaddedViewport = createViewport(unpaddedCamera, { ...frame, padding: NO_PADDING });
  const initialViewport = reframeViewport(unpaddedViewport, frame);
  const store = createStore<CameraState>(() => ({
    viewport: initialViewport,
    settledViewport: initialViewport,
    isMapReady: false,
    isMoving: false,
  }));
  const getViewport = () => store.getState().viewport;
  let map: MapHandle | null = null;
  let isOverlayGestureActive = false;
  let isMapGestureActive = false;
  let hasMoved = false;
  let settleTimer: ReturnType<typeof setTimeout> | undefined;

  function createCameraViewport(camera: Camera): Viewport {
    return createViewport(camera, getViewport().frame, getViewport().tileSize);
  }

  function setViewport(viewport: Viewport, isMoving: boolean): void {
    clearTimeout(settleTimer);
    isMapGestureActive = false;
    const { settledViewport } = store.getState();
    store.setState({
      viewport,
      settledViewport: isSameView(settledViewport, viewport) ? settledViewport : viewport,
      isMoving,
    });
  }

  function jumpTo(viewport: Viewport): void {
    map?.setCamera(viewport.camera);
    setViewport(viewport, false);
  }

  return {
    store,
    getViewport,
    isMapGestureActive: () => isMapGestureActive,
    hasMoved: () => hasMoved,
    attachMap(readyMap) {
      map = readyMap;
      map.setCamera(getViewport().camera);
      store.setState({ isMapReady: true });
    },
    detachMap() {
      clearTimeout(settleTimer);
      map = null;
    },
    setFrame(nextFrame) {
      const viewport = reframeViewport(getViewport(), nextFrame);
      if (isMapGestureActive) {
        // A command would send the map back to where the gesture began.
        store.setState({ viewport });
      } else {
        jumpTo(viewport);
      }
    },
    moveTo(camera, durationMs) {
      hasMoved = true;
      const viewport = createCameraViewport(camera);
      if (!map || durationMs === 0 || isSameView(getViewport(), viewport)) {
        jumpTo(viewport);
        return;
      }
      map.animateCamera(camera, durationMs);
      setViewport(viewport, true);
      settleTimer = setTimeout(
        () => store.setState({ isMoving: false }),
        durationMs + SETTLE_TIMEOUT_MS,
      );
    },
    stop() {
      if (store.getState().isMoving) {
        jumpTo(getViewport());
      }
    },
    startGesture(startPoints) {
      const startViewport = getViewport();
      isOverlayGestureActive = true;
      hasMoved = true;
      clearTimeout(settleTimer);
      return {
        move(points) {
          const camera = computeGestureCamera(startViewport, startPoints, points);
          map?.setCamera(camera);
          store.setState({ viewport: createCameraViewport(camera), isMoving: true });
        },
        end() {
          isOverlayGestureActive = false;
          jumpTo(getViewport());
        },
      };
    },
    handleMapGestureStart() {
      isMapGestureActive = true;
      hasMoved = true;
      clearTimeout(settleTimer);
      store.setState({ isMoving: true });
    },
    handleRegionSettle({ camera, longitudeSpan }) {
      // A report during a gesture on the overlay describes an earlier step of it.
      if (isOverlayGestureActive) {
        return;
      }
      const currentFrame = getViewport().frame;
      const tileSize = calibrateTileSize(camera.zoom, longitudeSpan, currentFrame.width);
      const viewport = createViewport(camera, currentFrame, tileSize);
      setViewport(isSameView(getViewport(), viewport) ? getViewport() : viewport, false);
    },
  };
}
