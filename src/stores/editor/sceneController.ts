import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSceneIndex, type Scene } from '../../editor/scene';
import type { Viewport } from '../../geometry/viewport';
import type { Marker } from '../../model/marker';
import type { ProjectDocument, ProjectEdit } from '../../model/projectDocument';

export interface SceneController {
  store: StoreApi<Scene>;
  setViewport(viewport: Viewport): void;
  applyEdit(edit: ProjectEdit, inverse: ProjectEdit): void;
  getClusterMembers(clusterKey: string): Marker[];
}

export function createSceneController(
  document: ProjectDocument,
  initialViewport: Viewport,
): SceneController {
  let index = createSceneIndex(document, initialViewport);
  const store = createStore<Scene>(() => index.getScene());
  return {
    store,
    setViewport(viewport) {
      index = createSceneIndex(document, viewport);
      store.setState(index.getScene());
    },
    applyEdit(edit, inverse) {
      index.applyEdit(edit, inverse);
      store.setState(index.getScene());
    },
    getClusterMembers: (clusterKey) => index.getClusterMembers(clusterKey),
  };
}
