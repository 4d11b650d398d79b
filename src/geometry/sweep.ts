import { createChains, isBefore, type Chain, type Reversal } from './monotoneChains';
import { findSegmentIntersection, getOrientation } from './planar';
import type { Point } from './types';

interface Sweep {
  chains: Chain[];
  /**
   * Indices of the chains under the sweep line, from bottom to top. A typed array, because Hermes
   * shifts its elements far faster than those of a plain one.
   */
  activeIndices: Uint32Array;
  activeCount: number;
}

/**
 * Returns a point at which `rings` cross or touch themselves or each other.
 *
 * This is the Shamos-Hoey sweep over monotone chains instead of edges. Only the vertices where a
 * ring reverses are sorted, and two chains are compared in one pass when they stop being
 * neighbours. The cost does not depend on how the edges' bounding boxes overlap.
 */
export function findRingIntersection(rings: readonly (readonly Point[])[]): Point | null {
  const { chains, reversals } = createChains(rings);
  const sweep = { chains, activeIndices: new Uint32Array(chains.length), activeCount: 0 };
  for (let index = 0; index < reversals.length; index++) {
    const reversal = reversals[index];
    // The rings visit this vertex twice.
    if (index > 0 && !isBefore(reversals[index - 1], reversal)) return reversal;
    const intersection = (reversal.isStart ? insertChains : removeChains)(sweep, reversal);
    if (intersection) return intersection;
  }
  return null;
}

function insertChains(sweep: Sweep, reversal: Reversal): Point | null {
  const { chains, activeIndices } = sweep;
  const { incoming, outgoing } = reversal;
  const side = getOrientation(reversal, chains[incoming].points[1], chains[outgoing].points[1]);
  // The ring doubles back along its own edge.
  if (side === 0) return reversal;
  const rank = countChainsBelow(sweep, reversal);
  const intersection = compareNeighbors(sweep, rank, reversal);
  activeIndices.copyWithin(rank + 2, rank, sweep.activeCount);
  activeIndices[rank] = side > 0 ? incoming : outgoing;
  activeIndices[rank + 1] = side > 0 ? outgoing : incoming;
  sweep.activeCount += 2;
  return intersection;
}

function removeChains(sweep: Sweep, reversal: Reversal): Point | null {
  const { activeIndices } = sweep;
  const incomingRank = activeIndices.indexOf(reversal.incoming);
  const rank =
    activeIndices[incomingRank - 1] === reversal.outgoing ? incomingRank - 1 : incomingRank;
  const isPairAdjacent =
    rank < incomingRank ||
    (rank + 1 < sweep.activeCount && activeIndices[rank + 1] === reversal.outgoing);
  // Chains that meet are neighbours unless some have crossed, which any pair may have done.
  const firstRank = isPairAdjacent ? rank : 1;
  const lastRank = isPairAdjacent ? rank + 2 : sweep.activeCount - 1;
  for (let upperRank = firstRank; upperRank <= lastRank; upperRank++) {
    const intersection = compareNeighbors(sweep, upperRank, reversal);
    if (intersection) return intersection;
  }
  if (!isPairAdjacent) return reversal;
  activeIndices.copyWithin(rank, rank + 2, sweep.activeCount);
  sweep.activeCount -= 2;
  return null;
}

function countChainsBelow({ chains, activeIndices, activeCount }: Sweep, point: Point): number {
  let low = 0;
  let high = activeCount;
  while (low < high) {
    const middle = (low + high) >> 1;
    const chain = chains[activeIndices[middle]];
    const { points } = chain;
    while (isBefore(points[chain.searchCursor], point)) chain.searchCursor++;
    const side = getOrientation(points[chain.searchCursor - 1], points[chain.searchCursor], point);
    if (side > 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Tests the chain at `upperRank` against the one below, from their cursors up to `sweepPoint`. */
function compareNeighbors(sweep: Sweep, upperRank: number, sweepPoint: Point): Point | null {
  if (upperRank === 0 || upperRank === sweep.activeCount) return null;
  const lower = sweep.chains[sweep.activeIndices[upperRank - 1]];
  const upper = sweep.chains[sweep.activeIndices[upperRank]];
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
