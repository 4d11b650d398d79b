import { AppState, Platform } from 'react-native';
import type NativeMapView from 'react-native-maps';
import type { Camera } from '../../geometry/types';
import type { MapHandle, MapRegion } from '../../services/map';
import { toNativeCamera } from './coordinates';
import { readRegion } from './readRegion';

/**
 * Commands and props reach the native view with a later frame, but queries reach it at once. A
 * query sent sooner than this after a command could return the previous camera.
 */
const COMMAND_DELAY_MS = 80;

/** Sends camera commands to the native map, and reports its region whenever it is at rest. */
export function createMapController(initialCamera: Camera) {
  let map: NativeMapView | null = null;
  let camera = initialCamera;
  let isReady = false;
  let isMoving = false;
  let revision = 0;
  let reportTimer: ReturnType<typeof setTimeout> | undefined;
  let paddingTimer: ReturnType<typeof setTimeout> | undefined;
  /** The duration of the animation to `camera` that waits for `paddingTimer`. */
  let deferredDurationMs: number | null = null;
  let regionListener: ((region: MapRegion) => void) | undefined;

  async function reportRegion() {
    // A query before the map is ready crashes Android. The end of a move reports again.
    if (!map || !isReady || isMoving) {
      return;
    }
    const readRevision = ++revision;
    // A query rejects when the view has been removed, and then nothing needs its region.
    const region = await readRegion(map).catch(() => null);
    if (region && readRevision === revision) {
      camera = region.camera;
      regionListener?.(region);
    }
  }

  function cancelReport() {
    revision++;
    clearTimeout(reportTimer);
    reportTimer = undefined;
  }

  /** The map sends no event for a change that leaves its camera where it is. */
  function scheduleReport(animationDurationMs = 0) {
    cancelReport();
    reportTimer = setTimeout(() => {
      reportTimer = undefined;
      reportRegion();
    }, animationDurationMs + COMMAND_DELAY_MS);
  }

  const handle: MapHandle = {
    setCamera(nextCamera) {
      camera = nextCamera;
      deferredDurationMs = null;
      map?.setCamera(toNativeCamera(camera));
      scheduleReport();
    },
    animateCamera(nextCamera, durationMs) {
      // The library turns a duration of 0 into 500 ms.
      if (durationMs === 0) {
        handle.setCamera(nextCamera);
        return;
      }
      camera = nextCamera;
      if (paddingTimer === undefined) {
        map?.animateCamera(toNativeCamera(camera), { duration: durationMs });
        scheduleReport(durationMs);
      } else {
        deferredDurationMs = durationMs;
        scheduleReport(COMMAND_DELAY_MS + durationMs);
      }
    },
    async takeSnapshot() {
      // A capture in the background crashes Android.
      if (!map || AppState.currentState !== 'active') {
        throw new Error('takeSnapshot needs a mounted map and an active app.');
      }
      return map.takeSnapshot({ format: 'png', result: 'base64' });
    },
  };

  /**
   * Android runs the commands of a frame before it applies that frame's props, and new padding
   * stops a running animation. An animation therefore waits until the padding has been applied.
   */
  function deferAnimations() {
    clearTimeout(paddingTimer);
    paddingTimer = setTimeout(() => {
      const durationMs = deferredDurationMs;
      paddingTimer = undefined;
      deferredDurationMs = null;
      if (durationMs !== null) {
        handle.animateCamera(camera, durationMs);
      }
    }, COMMAND_DELAY_MS);
  }

  return {
    handle,
    scheduleReport,
    handlePaddingChange() {
      if (Platform.OS === 'android') {
        deferAnimations();
      }
      scheduleReport();
    },
    /** Returns the camera that was last reported or requested. */
    getCamera: () => camera,
    setRegionListener(listener: typeof regionListener) {
      regionListener = listener;
    },
    attachMap(nextMap: NativeMapView | null) {
      map = nextMap;
      isReady = false;
      cancelReport();
    },
    handleReady() {
      isReady = true;
      isMoving = false;
      // Android applies the first padding without moving the map, which leaves the camera at the
      // view's centre. It also recreates the map from saved state after a pushed screen.
      handle.setCamera(camera);
    },
    handleMoveStart() {
      isMoving = true;
      revision++;
    },
    handleMoveEnd() {
      isMoving = false;
      // While a report is scheduled, this event may precede the latest command.
      if (reportTimer === undefined) {
        reportRegion();
      }
    },
  };
}
