import type { Scene } from '../../editor/scene';
import { projectToWorld, unprojectFromWorld } from '../../geometry/mercator';
import type { LatLng } from '../../geometry/types';
import { projectToScreen, type Viewport } from '../../geometry/viewport';
import type { Formatter } from '../../i18n/formatter';
import type { Marker } from '../../model/marker';
import { getShapeQuantity, type DefaultUnits } from '../../model/quantity';
import type { Shape, ShapeKind } from '../../model/shape';
import { CLUSTER_SIZE } from './cluster';
import { createLabelContent, type LabelContent } from './label';
import {
  doesLabelFit,
  findLabelPosition,
  getMaxLabelShift,
  isLargeEnoughForLabel,
} from './labelFit';
import { getPinRect } from './pin';
import {
  createAnchoredRect,
  doRectsOverlap,
  expandRect,
  getFrameRect,
  type ScreenRect,
} from '../../geometry/screenRect';

export const MAX_LABEL_COUNT = 40;

/** Bounds the work where many large shapes lie on top of each other. */
const MAX_CANDIDATE_COUNT = 200;

const MAX_TITLED_MARKER_COUNT = 60;

const LABEL_GAP = 4;

/** From a pin's tip to its title, just clear of the pin's shadow. */
const TITLE_GAP = 5.5;

/** Labels this many dp beyond the frame are ready when a pan reveals them. */
const FRAME_MARGIN = 100;

/** Vertical offsets in dp, in order of preference, at which a label may get out of the way. */
const LABEL_SHIFTS = [0, 14, -14, 28, -28, 42, -42, 56, -56];

export interface PlacedLabel extends LabelContent {
  featureId: string;
  /** The label's centre. */
  position: LatLng;
}

interface FittedLabel {
  label: PlacedLabel;
  shifts: number[];
}

/**
 * Returns a function that labels a scene's shapes and markers. It fits a label only once for each
 * shape object and zoom.
 */
export function createLabelLayout(formatter: Formatter, units: DefaultUnits) {
  const cache = new WeakMap<Shape, { worldSize: number; fittedLabel: FittedLabel | null }>();

  function fitLabel(shape: Shape, viewport: Viewport): FittedLabel | null {
    const measurement = formatter.formatQuantity(getShapeQuantity(shape, units));
    const name = toSingleLine(shape.name);
    const content = (name ? [[name, measurement], [measurement]] : [[measurement]])
      .map(createLabelContent)
      .find(({ size }) => doesLabelFit(shape, size, viewport));
    if (!content) {
      return null;
    }
    const maxShift = getMaxLabelShift(shape, content.size, viewport);
    return {
      label: { ...content, featureId: shape.id, position: findLabelPosition(shape) },
      shifts: LABEL_SHIFTS.filter((shift) => Math.abs(shift) <= maxShift),
    };
  }

  function getFittedLabel(shape: Shape, viewport: Viewport): FittedLabel | null {
    let entry = cache.get(shape);
    if (entry?.worldSize !== viewport.worldSize) {
      const fittedLabel = isLargeEnoughForLabel(shape, viewport) ? fitLabel(shape, viewport) : null;
      entry = { worldSize: viewport.worldSize, fittedLabel };
      cache.set(shape, entry);
    }
    return entry.fittedLabel;
  }

  return function layOutLabels(scene: Scene, viewport: Viewport): PlacedLabel[] {
    const area = expandRect(getFrameRect(viewport), FRAME_MARGIN);
    const markerRects = getMarkerRects(scene, viewport);
    const labelRects: ScreenRect[] = [];
    const labels: PlacedLabel[] = [];
    let candidateCount = 0;
    for (const shape of sortByPriority(scene.shapes)) {
      const fittedLabel = getFittedLabel(shape, viewport);
      if (!fittedLabel) {
        continue;
      }
      const { label, shifts } = fittedLabel;
      const rect = createAnchoredRect(projectToScreen(viewport, label.position), label.size);
      const shift = doRectsOverlap(rect, area)
        ? findShift(rect, shifts, labelRects, markerRects)
        : undefined;
      if (shift !== undefined) {
        labels.push(shift === 0 ? label : shiftLabel(label, shift, viewport));
        labelRects.push(expandRect({ ...rect, y: rect.y + shift }, LABEL_GAP));
      }
      candidateCount++;
      if (labels.length === MAX_LABEL_COUNT || candidateCount === MAX_CANDIDATE_COUNT) {
        break;
      }
    }
    const obstacles = labelRects.concat(markerRects);
    return labels.concat(labelMarkers(scene.markers, viewport, area, obstacles));
  };
}

/** Puts each marker's title below its pin, where that is clear of `obstacles` and other titles. */
function labelMarkers(
  markers: Marker[],
  viewport: Viewport,
  area: ScreenRect,
  obstacles: ScreenRect[],
): PlacedLabel[] {
  // In a crowd, the few titles that fit would look arbitrary.
  if (markers.length > MAX_TITLED_MARKER_COUNT) {
    return [];
  }
  const occupiedRects = [...obstacles];
  const labels: PlacedLabel[] = [];
  for (const marker of markers.filter(({ title }) => title !== '')) {
    const content = createLabelContent([toSingleLine(marker.title)]);
    const shift = TITLE_GAP + content.size.height / 2;
    const label = shiftLabel(
      { ...content, featureId: marker.id, position: marker },
      shift,
      viewport,
    );
    const rect = createAnchoredRect(projectToScreen(viewport, label.position), label.size);
    if (doRectsOverlap(rect, area) && !occupiedRects.some((other) => doRectsOverlap(rect, other))) {
      labels.push(label);
      occupiedRects.push(expandRect(rect, LABEL_GAP));
    }
  }
  return labels;
}

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Where labels collide, a polygon wins over a polyline, and then the topmost shape wins. */
function sortByPriority(shapes: Shape[]): Shape[] {
  const filterByKind = (kind: ShapeKind) => shapes.filter((shape) => shape.kind === kind).reverse();
  return filterByKind('polygon').concat(filterByKind('polyline'));
}

function getMarkerRects({ markers, clusters }: Scene, viewport: Viewport): ScreenRect[] {
  return [
    ...markers.map((marker) => getPinRect(projectToScreen(viewport, marker))),
    ...clusters.map(({ position }) =>
      createAnchoredRect(projectToScreen(viewport, position), CLUSTER_SIZE),
    ),
  ];
}

/** A label never overlaps another label, and lies under a marker only if it has no other room. */
function findShift(
  rect: ScreenRect,
  shifts: number[],
  labelRects: ScreenRect[],
  markerRects: ScreenRect[],
): number | undefined {
  const isClearOf = (obstacles: ScreenRect[]) => (shift: number) => {
    const shiftedRect = { ...rect, y: rect.y + shift };
    return !obstacles.some((obstacle) => doRectsOverlap(shiftedRect, obstacle));
  };
  const freeShifts = shifts.filter(isClearOf(labelRects));
  return freeShifts.find(isClearOf(markerRects)) ?? freeShifts[0];
}

/** Works in world coordinates, so that a pan does not change the result by rounding. */
function shiftLabel(label: PlacedLabel, shift: number, { worldSize }: Viewport): PlacedLabel {
  const { x, y } = projectToWorld(label.position);
  return { ...label, position: unprojectFromWorld({ x, y: y + shift / worldSize }) };
}
