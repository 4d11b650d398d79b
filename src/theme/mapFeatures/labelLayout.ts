import type { Scene } from '../../editor/scene';
import { projectToWorld, unprojectFromWorld } from '../../geometry/mercator';
import type { LatLng } from '../../geometry/types';
import { projectToScreen, type Viewport } from '../../geometry/viewport';
import type { Formatter } from '../../i18n/formatter';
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
} from './screenRect';

export const MAX_LABEL_COUNT = 40;

/** Bounds the work where many large shapes lie on top of each other. */
const MAX_CANDIDATE_COUNT = 200;

const LABEL_GAP = 4;

/** Labels this many dp beyond the frame are ready when a pan reveals them. */
const FRAME_MARGIN = 100;

/** Vertical offsets in dp, in order of preference, at which a label may get out of the way. */
const LABEL_SHIFTS = [0, 14, -14, 28, -28, 42, -42, 56, -56];

export interface PlacedLabel extends LabelContent {
  shapeId: string;
  /** The label's centre. */
  position: LatLng;
}

interface FittedLabel {
  label: PlacedLabel;
  shifts: number[];
}

/**
 * Returns a function that labels a scene's shapes. It fits a label only once for each shape
 * object and zoom.
 */
export function createLabelLayout(formatter: Formatter, units: DefaultUnits) {
  const cache = new WeakMap<Shape, { worldSize: number; fittedLabel: FittedLabel | null }>();

  function fitLabel(shape: Shape, viewport: Viewport): FittedLabel | null {
    const measurement = formatter.formatQuantity(getShapeQuantity(shape, units));
    const name = shape.name.replace(/\s+/g, ' ');
    const content = (name ? [[name, measurement], [measurement]] : [[measurement]])
      .map(createLabelContent)
      .find(({ size }) => doesLabelFit(shape, size, viewport));
    if (!content) {
      return null;
    }
    const maxShift = getMaxLabelShift(shape, content.size, viewport);
    return {
      label: { ...content, shapeId: shape.id, position: findLabelPosition(shape) },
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
    return labels;
  };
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
