import type { StoreApi } from 'zustand/vanilla';
import type { History } from '../../editor/history';
import type { LandToolResult } from '../../editor/landTools';
import type { Camera } from '../../geometry/types';
import type { ProjectDocument } from '../../model/projectDocument';
import type { Settings } from '../../model/settings';
import type { LocationService } from '../../services/location';
import type { CameraController } from './cameraController';
import type { EditorState, GestureState } from './editorState';
import type { SceneController } from './sceneController';

/** Something to tell the user. The screen chooses the words and the presentation. */
export type EditorNotice =
  | { type: 'shapeTooShort' | 'draftFull' | 'shapeCrossesItself' }
  | { type: NonNullable<LandToolResult['problem']> }
  | { type: 'locationDenied' | 'locationApproximate' | 'locationTimeout' }
  | { type: 'shapeDeleted' | 'markerDeleted' | 'draftDiscarded'; undo(): void };

export interface EditorDependencies {
  document: ProjectDocument;
  location: LocationService;
  getSettings(): Settings;
  updateSettings(patch: Partial<Settings>): void;
  notify(notice: EditorNotice): void;
  /** Receives the unpadded camera each time the map comes to rest somewhere new. */
  saveCamera(camera: Camera): void;
  /** 0 under Reduce Motion. */
  animationDurationMs: number;
}

/** One editing session of a project. The actions in this directory take it as first argument. */
export interface Editor extends EditorDependencies {
  store: StoreApi<EditorState>;
  gestureStore: StoreApi<GestureState>;
  camera: CameraController;
  scene: SceneController;
  history: History;
  dispose(): void;
}
