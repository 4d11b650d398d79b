import type { LocationAccess, LocationFix } from '../../services/location';
import { withTimeout } from '../../services/withTimeout';
import { centerOnPosition } from './cameraActions';
import type { Editor } from './editor';

const LOCATION_TIMEOUT_MS = 12_000;

/** A failed request counts as a refusal, for which the system settings are the remedy too. */
export function requestLocationAccess({ location }: Editor): Promise<LocationAccess> {
  return location.requestAccess().catch(() => 'denied');
}

async function findLocation(editor: Editor): Promise<LocationFix | 'denied' | 'timeout'> {
  const access = await requestLocationAccess(editor);
  if (access === 'denied') {
    return 'denied';
  }
  editor.store.setState({ isLocating: true });
  try {
    const fix = await withTimeout(editor.location.getCurrentFix(access), LOCATION_TIMEOUT_MS);
    editor.store.setState({ locationFix: fix, isFollowingLocation: access === 'precise' });
    return fix;
  } catch {
    return 'timeout';
  } finally {
    editor.store.setState({ isLocating: false });
  }
}

export async function showMyLocation(editor: Editor): Promise<void> {
  editor.store.setState({ isHintDismissed: true });
  const result = await findLocation(editor);
  if (result === 'denied') {
    editor.notify({ type: 'locationDenied' });
  } else if (result === 'timeout') {
    editor.notify({ type: 'locationTimeout' });
  } else {
    centerOnPosition(editor, result);
  }
}

/** Centres a new project on the device, unless the user has moved the map or begun to draw. */
export async function locateNewProject(editor: Editor): Promise<void> {
  const result = await findLocation(editor);
  const { draft, canUndo } = editor.store.getState();
  if (typeof result !== 'string' && !editor.camera.hasMoved() && !canUndo && !draft) {
    centerOnPosition(editor, result);
  }
}
