import { findSegmentIntersection, getOrientation } from './planar';
import type { Point } from './types';

/** Consecutive edges of a ring whose points are in sweep order: by x, then by y. */
interface Chain {
  points: Point[];
  /** Index of the end of the edge last compared with the chain above, the one below, a vertex. */
  aboveCursor: number;
  belowCursor: number;
  searchCursor: number;
}

/** A vertex at which a ring reverses its direction, so that two chains start or end. */
interface SweepEvent {
  point: Point;
  isStart: boolean;
  incoming: Chain;
  outgoing: Chain;
}

/**
 * Returns a point at which `rings` cross or touch themselves or each other.
 *
 * This is the Shamos-Hoey sweep over monotone chains instead of edges. Only the vertices where a
 * ring reverses are sorted, and two chains are compared in one pass when they stop being
 * neighbours. The cost does not depend on how the edges' bounding boxes overlap.
 */
export function findRingIntersection(rings: readonly (readonly Point[])[]): Point | null {
  const events = rings.flatMap(createEvents);
  events.sort(
    (a, b) =>
      a.point.x - b.point.x || a.point.y - b.point.y || Number(b.isStart) - Number(a.isStart),
  );

  // The chains under the sweep line, from bottom to top.
  const activeChains: Chain[] = [];
  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    // The ring or rings visit this vertex twice.
    if (index > 0 && !isBefore(events[index - 1].point, event.point)) return event.point;
    const intersection = event.isStart
      ? insertChains(activeChains, event)
      : removeChains(activeChains, event);
    if (intersection) return intersection;
  }
  return null;
}

function isBefore(a: Point, b: Point): boolean {
  return a.x < b.x || (a.x === b.x && a.y < b.y);
}

function createEvents(ring: readonly Point[]): SweepEvent[] {
  let firstIndex = 0;
  for (let index = 1; index < ring.length; index++) {
    if (isBefore(ring[index], ring[firstIndex])) firstIndex = index;
  }

  // Starting at the first point in sweep order, runs alternate between forward and backward.
  let previous = ring[firstIndex];
  let run = [previous];
  let isForward = true;
  const runs = [run];
  for (let offset = 1; offset <= ring.length; offset++) {
    const point = ring[(firstIndex + offset) % ring.length];
    if (point.x === previous.x && point.y === previous.y) continue;
    if (isBefore(previous, point) !== isForward) {
      isForward = !isForward;
      run = [previous];
      runs.push(run);
    }
    run.push(point);
    previous = point;
  }
  if (runs.length < 2) return [];

  const chains = runs.map((points, index) => ({
    points: index % 2 === 0 ? points : points.reverse(),
    aboveCursor: 1,
    belowCursor: 1,
    searchCursor: 1,
  }));
  return chains.map((outgoing, index) => {
    const isStart = index % 2 === 0;
    const point = outgoing.points[isStart ? 0 : outgoing.points.length - 1];
    return { point, isStart, incoming: chains[(index || chains.length) - 1], outgoing };
  });
}

function insertChains(activeChains: Chain[], event: SweepEvent): Point | null {
  const { point, incoming, outgoing } = event;
  const orientation = getOrientation(point, incoming.points[1], outgoing.points[1]);
  // The ring doubles back along its own edge.
  if (orientation === 0) return point;
  const index = countChainsBelow(activeChains, point);
  const intersection = compareChains(activeChains[index - 1], activeChains[index], point);
  if (orientation > 0) activeChains.splice(index, 0, incoming, outgoing);
  else activeChains.splice(index, 0, outgoing, incoming);
  return intersection;
}

function removeChains(activeChains: Chain[], event: SweepEvent): Point | null {
  const { point, incoming, outgoing } = event;
  return removeChain(activeChains, incoming, point) ?? removeChain(activeChains, outgoing, point);
}

function removeChain(activeChains: Chain[], chain: Chain, sweepPoint: Point): Point | null {
  const index = activeChains.indexOf(chain);
  activeChains.splice(index, 1);
  return (
    compareChains(activeChains[index - 1], chain, sweepPoint) ??
    compareChains(chain, activeChains[index], sweepPoint)
  );
}

function countChainsBelow(activeChains: Chain[], point: Point): number {
  let low = 0;
  let high = activeChains.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const chain = activeChains[middle];
    const { points } = chain;
    while (isBefore(points[chain.searchCursor], point)) chain.searchCursor++;
    const side = getOrientation(points[chain.searchCursor - 1], points[chain.searchCursor], point);
    if (side > 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Tests the edges of two neighbouring chains from their cursors up to `sweepPoint`. */
function compareChains(
  lower: Chain | undefined,
  upper: Chain | undefined,
  sweepPoint: Point,
): Point | null {
  if (!lower || !upper) return null;
  let lowerStart = lower.points[lower.aboveCursor - 1];
  let lowerEnd = lower.points[lower.aboveCursor];
  let upperStart = upper.points[upper.belowCursor - 1];
  let upperEnd = upper.points[upper.belowCursor];
  for (;;) {
    const lowerTop = lowerStart.y > lowerEnd.y ? lowerStart.y : lowerEnd.y;
    if (lowerTop >= upperStart.y || lowerTop >= upperEnd.y) {
      const intersection = findEdgeIntersection(lowerStart, lowerEnd, upperStart, upperEnd);
      if (intersection) return intersection;
    }
    if (isBefore(lowerEnd, upperEnd)) {
      if (!isBefore(lowerEnd, sweepPoint)) return null;
      lowerStart = lowerEnd;
      lowerEnd = lower.points[++lower.aboveCursor];
    } else {
      if (!isBefore(upperEnd, sweepPoint)) return null;
      upperStart = upperEnd;
      upperEnd = upper.points[++upper.belowCursor];
    }
  }
}

/** Consecutive edges share a point object, and intersect only if one doubles back on the other. */
function findEdgeIntersection(a: Point, b: Point, c: Point, d: Point): Point | null {
  if (a === c) return null;
  if (b === d) return getOrientation(a, b, c) === 0 ? b : null;
  return findSegmentIntersection(a, b, c, d);
}
