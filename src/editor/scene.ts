import { doBoundsIntersect } from '../geometry/bounds';
import { createClusterGrid, type MarkerCluster } from '../geometry/clustering';
import { getVisibleBounds, type Viewport } from '../geometry/viewport';
import type { Marker } from '../model/marker';
import type { ProjectDocument, ProjectEdit } from '../model/projectDocument';
import type { Shape } from '../model/shape';
import { getShapeBounds } from './featureBounds';

/** Features this close to the screen are mounted, so that a short pan reveals no gap. */
const SCENE_MARGIN_DP = 160;

/** The features in or near a viewport. `shapes` are in drawing order. */
export interface Scene {
  shapes: Shape[];
  markers: Marker[];
  clusters: MarkerCluster[];
}

export interface SceneIndex {
  getScene(): Scene;
  getClusterMembers(clusterKey: string): Marker[];
  /** Follows an edit that was applied to the document. */
  applyEdit(edit: ProjectEdit, inverse: ProjectEdit): void;
}

type ProjectFeatures = Pick<ProjectDocument, 'shapes' | 'markers'>;

export function createSceneIndex(features: ProjectFeatures, viewport: Viewport): SceneIndex {
  const bounds = getVisibleBounds(viewport, SCENE_MARGIN_DP);
  const isNearby = (shape: Shape) => doBoundsIntersect(bounds, getShapeBounds(shape));
  const grid = createClusterGrid(viewport, SCENE_MARGIN_DP, features.markers.values());
  let shapes = Array.from(features.shapes.values()).filter(isNearby);

  return {
    getScene: () => ({ shapes, ...grid.getItems() }),
    getClusterMembers: (clusterKey) => grid.getMembers(clusterKey),
    applyEdit(edit, inverse) {
      grid.remove(inverse.putMarkers ?? []);
      edit.putMarkers?.forEach((marker) => grid.add(marker));
      if (edit.putShapes?.length || edit.deleteShapeIds?.length) {
        shapes = Array.from(features.shapes.values()).filter(isNearby);
      }
    },
  };
}

export function buildScene(features: ProjectFeatures, viewport: Viewport): Scene {
  return createSceneIndex(features, viewport).getScene();
}

/** Keeps the `maxCount` longest of `shapes`, in their order. */
export function limitShapeCount(shapes: Shape[], maxCount: number): Shape[] {
  if (shapes.length <= maxCount) {
    return shapes;
  }
  const longestShapes = new Set(
    [...shapes].sort((a, b) => b.lengthM - a.lengthM).slice(0, maxCount),
  );
  return shapes.filter((shape) => longestShapes.has(shape));
}
