import type { Point } from './types';

/** Consecutive edges of a ring whose points are in sweep order: by x, then by y. */
export interface Chain {
  points: Point[];
  /** Index of the end of the edge last compared with the chain above, the one below, a vertex. */
  aboveCursor: number;
  belowCursor: number;
  searchCursor: number;
}

/** A vertex at which a ring reverses its direction, so that two chains start or end. */
export interface Reversal {
  x: number;
  y: number;
  isStart: boolean;
  /** Indices into `chains`. */
  incoming: number;
  outgoing: number;
}

export function isBefore(a: Point, b: Point): boolean {
  return a.x < b.x || (a.x === b.x && a.y < b.y);
}

/** Divides `rings` into chains, ignoring repeated points. `reversals` are in sweep order. */
export function createChains(rings: readonly (readonly Point[])[]) {
  const chains: Chain[] = [];
  const reversals: Reversal[] = [];
  for (const ring of rings) {
    const runs = splitIntoRuns(ring);
    const firstIndex = chains.length;
    for (let index = 0; index < runs.length; index++) {
      const { x, y } = runs[index][0];
      const isStart = index % 2 === 0;
      const points = isStart ? runs[index] : runs[index].reverse();
      const incoming = firstIndex + (index || runs.length) - 1;
      chains.push({ points, aboveCursor: 1, belowCursor: 1, searchCursor: 1 });
      reversals.push({ x, y, isStart, incoming, outgoing: firstIndex + index });
    }
  }
  reversals.sort((a, b) => a.x - b.x || a.y - b.y);
  return { chains, reversals };
}

/** The runs alternate between sweep order and its reverse, and share their end points. */
function splitIntoRuns(ring: readonly Point[]): Point[][] {
  const pointCount = ring.length;
  let firstIndex = 0;
  let previous = ring[0];
  for (let index = 1; index < pointCount; index++) {
    if (ring[index].x <= previous.x && isBefore(ring[index], previous)) {
      firstIndex = index;
      previous = ring[index];
    }
  }

  let run = [previous];
  let isForward = true;
  const runs = [run];
  for (let offset = 1; offset <= pointCount; offset++) {
    const point = ring[(firstIndex + offset) % pointCount];
    const advance = point.x - previous.x || point.y - previous.y;
    if (advance === 0) continue;
    if (advance > 0 === isForward) {
      run.push(point);
    } else {
      isForward = !isForward;
      run = [previous, point];
      runs.push(run);
    }
    previous = point;
  }
  // An explicit closing point is another object, and neighbouring edges are known by identity.
  run[run.length - 1] = ring[firstIndex];
  return runs.length > 1 ? runs : [];
}
