import type { MarkerCluster } from '../geometry/clustering';
import { getDistanceToSegment, getPointDistance, isPointInPolygon } from '../geometry/planar';
import type { Point } from '../geometry/types';
import { projectToScreen, type Viewport } from '../geometry/viewport';
import type { Marker } from '../model/marker';
import type { Shape } from '../model/shape';
import { projectRings } from './rings';
import type { Scene } from './scene';
import { filterShapesNear, findNearest } from './screenGeometry';

const CLUSTER_HIT_RADIUS_DP = 26;
const PIN_HIT_RADIUS_DP = 22;
/** Reaches the centre of the name label below a pin, where the map reports a tap on it. */
const TIP_HIT_RADIUS_DP = 18;
const LINE_HIT_DISTANCE_DP = 16;

/** How far above its tip a pin's body is centred. */
const PIN_BODY_OFFSET_DP = 20;

/** Pins this close together hide each other. */
const STACKED_PIN_DISTANCE_DP = 4;

/** The map reports a tap on a pin or a cluster at its anchor, up to rounding. */
const ANCHOR_TOLERANCE_DP = 1;

export type Hit =
  | { type: 'cluster'; cluster: MarkerCluster }
  | { type: 'markers'; markers: Marker[] }
  | { type: 'shape'; shape: Shape };

/** Returns the centre of the touch target of a pin whose tip is at `tip`. */
export function getPinBodyCenter(tip: Point): Point {
  return { x: tip.x, y: tip.y - PIN_BODY_OFFSET_DP };
}

/** Returns the marker at `point` together with those that it hides. */
function findMarkerHit(markers: Marker[], viewport: Viewport, point: Point): Hit | null {
  const tips = markers.map((marker) => ({ marker, point: projectToScreen(viewport, marker) }));
  const hitTip =
    findNearest(tips, point, ANCHOR_TOLERANCE_DP) ??
    findNearest(tips, { x: point.x, y: point.y + PIN_BODY_OFFSET_DP }, PIN_HIT_RADIUS_DP) ??
    findNearest(tips, point, TIP_HIT_RADIUS_DP);
  if (!hitTip) {
    return null;
  }
  const stackedTips = tips.filter(
    (tip) => getPointDistance(tip.point, hitTip.point) <= STACKED_PIN_DISTANCE_DP,
  );
  return { type: 'markers', markers: stackedTips.map((tip) => tip.marker) };
}

/** Returns the cluster or the markers at `point`. */
export function findPinHit(scene: Scene, viewport: Viewport, point: Point): Hit | null {
  const badges = scene.clusters.map((cluster) => ({
    cluster,
    point: projectToScreen(viewport, cluster.position),
  }));
  const findClusterHit = (radius: number): Hit | null => {
    const badge = findNearest(badges, point, radius);
    return badge && { type: 'cluster', cluster: badge.cluster };
  };
  return (
    findClusterHit(ANCHOR_TOLERANCE_DP) ??
    findMarkerHit(scene.markers, viewport, point) ??
    findClusterHit(CLUSTER_HIT_RADIUS_DP)
  );
}

function getDistanceToPath(point: Point, path: Point[], isClosed: boolean): number {
  let distance = isClosed ? getDistanceToSegment(point, path[path.length - 1], path[0]) : Infinity;
  for (let index = 1; index < path.length; index += 1) {
    distance = Math.min(distance, getDistanceToSegment(point, path[index - 1], path[index]));
  }
  return distance;
}

interface ShapeCandidate {
  shape: Shape;
  outlineDistance: number;
  containsPoint: boolean;
}

function createCandidate(shape: Shape, viewport: Viewport, point: Point): ShapeCandidate {
  const isClosed = shape.kind === 'polygon';
  const rings = projectRings(shape, viewport);
  return {
    shape,
    outlineDistance: getDistanceToPath(point, rings[0], isClosed),
    containsPoint: isClosed && isPointInPolygon(point, rings),
  };
}

function findShapeHit(shapes: Shape[], viewport: Viewport, point: Point): Hit | null {
  const candidates = filterShapesNear(shapes, viewport, point, LINE_HIT_DISTANCE_DP)
    .map((shape) => createCandidate(shape, viewport, point))
    .reverse();
  const byDistance = candidates
    .filter(({ outlineDistance }) => outlineDistance <= LINE_HIT_DISTANCE_DP)
    .sort((a, b) => a.outlineDistance - b.outlineDistance);
  const byArea = candidates
    .filter(({ containsPoint }) => containsPoint)
    .sort((a, b) => (a.shape.areaM2 ?? 0) - (b.shape.areaM2 ?? 0));
  const candidate =
    byDistance.find(({ shape }) => shape.kind === 'polyline') ?? byArea.at(0) ?? byDistance.at(0);
  return candidate ? { type: 'shape', shape: candidate.shape } : null;
}

/** Pins win over lines, lines over polygons, and a small polygon over the one around it. */
export function findHit(scene: Scene, viewport: Viewport, point: Point): Hit | null {
  return findPinHit(scene, viewport, point) ?? findShapeHit(scene.shapes, viewport, point);
}
