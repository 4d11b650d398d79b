import { MAX_SEGMENT_COUNT } from '../../editor/draft';
import { appendFix, isFixUsable, SIGNAL_TIMEOUT_MS } from '../../editor/gpsTrack';
import { getPointDistance } from '../../geometry/planar';
import { getFrameCenter, projectToScreen } from '../../geometry/viewport';
import type { LocationFix } from '../../services/location';
import { centerOnPosition, moveCamera } from './cameraActions';
import { setDraft } from './draftState';
import type { Editor } from './editor';
import { getDrawingKind } from './editorState';
import { requestLocationAccess } from './locationActions';

/** Any farther from the centre, the position could be under the chip or the buttons. */
const MAX_WALKER_OFFSET_DP = 100;

export async function startWalk(editor: Editor): Promise<void> {
  const access = await requestLocationAccess(editor);
  const { inputMethod, tool } = editor.store.getState();
  if (inputMethod !== 'gpsTrack' || tool) {
    return;
  }
  if (access === 'precise') {
    editor.store.setState({
      walkStatus: 'recording',
      lastTrackedAtMs: null,
      locationFix: null,
      isFollowingLocation: true,
    });
  } else {
    editor.notify({ type: access === 'denied' ? 'locationDenied' : 'locationApproximate' });
  }
}

export function pauseWalk({ store }: Editor): void {
  if (store.getState().walkStatus === 'recording') {
    store.setState({ walkStatus: 'paused' });
  }
}

/** Notes that fixes stopped arriving, so that the next stretch becomes a gap. */
export function interruptWalk({ store }: Editor): void {
  store.setState({ lastTrackedAtMs: null });
}

/** Keeps the walker in view, unless the user is busy with the map. */
function followWalker(editor: Editor, fix: LocationFix): void {
  const state = editor.store.getState();
  if (!getDrawingKind(state) || state.sheet || editor.camera.store.getState().isMoving) {
    return;
  }
  const viewport = editor.camera.getViewport();
  const offset = getPointDistance(projectToScreen(viewport, fix), getFrameCenter(viewport.frame));
  if (state.lastTrackedAtMs === null) {
    centerOnPosition(editor, fix);
  } else if (offset > MAX_WALKER_OFFSET_DP) {
    moveCamera(editor, { lat: fix.lat, lng: fix.lng, zoom: viewport.camera.zoom });
  }
}

export function handleLocationFix(editor: Editor, fix: LocationFix): void {
  editor.store.setState({ locationFix: fix });
  const state = editor.store.getState();
  const { draft, walkStatus, lastTrackedAtMs } = state;
  const kind = draft?.kind ?? getDrawingKind(state);
  if (walkStatus !== 'recording' || !kind || !isFixUsable(fix)) {
    return;
  }
  const wasInterrupted =
    lastTrackedAtMs === null || fix.timestampMs - lastTrackedAtMs > SIGNAL_TIMEOUT_MS;
  const extendedDraft = appendFix(draft, kind, fix, wasInterrupted);
  if (extendedDraft.segments.length > MAX_SEGMENT_COUNT) {
    pauseWalk(editor);
    editor.notify({ type: 'draftFull' });
    return;
  }
  if (extendedDraft !== draft) {
    setDraft(editor, extendedDraft);
    followWalker(editor, fix);
  }
  editor.store.setState({ lastTrackedAtMs: fix.timestampMs });
}
