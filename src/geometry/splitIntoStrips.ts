import { GRID_EXTENT, type ClippingGrid } from './clipping';
import { interpolatePoint } from './planar';
import { intersectRegions, type Region } from './region';
import { computeSignedRingArea } from './sphericalExcess';
import type { Point } from './types';

const GRID_LIMIT = GRID_EXTENT + 1;

interface StripCutter {
  totalAreaM2: number;
  /** Cuts where the area to the left reaches each value. Returns the parts of each strip. */
  cutAtAreas(cumulativeAreasM2: number[]): Region[][];
}

/** Cuts the region of `grid` along lines of constant x, which it finds by bisection. */
export function createStripCutter({ region, unproject }: ClippingGrid): StripCutter {
  // The region's area is the sum of the signed areas between each edge and the x axis. An edge
  // along a cut has none, so the area left of a cut needs no clipping.
  const computeAreaToAxis = (start: Point, end: Point) =>
    computeSignedRingArea([start, end, { x: end.x, y: 0 }, { x: start.x, y: 0 }].map(unproject));

  const edges = region.flatMap((ring) =>
    ring.map((start, index) => {
      const end = ring[(index + 1) % ring.length];
      return { start, end, areaM2: computeAreaToAxis(start, end) };
    }),
  );

  function computeAreaLeftOf(x: number): number {
    let sumM2 = 0;
    for (let index = 0; index < edges.length; index++) {
      const { start, end, areaM2 } = edges[index];
      if (start.x <= x && end.x <= x) {
        sumM2 += areaM2;
      } else if (start.x < x || end.x < x) {
        const crossing = interpolatePoint(start, end, (x - start.x) / (end.x - start.x));
        sumM2 +=
          start.x < x ? computeAreaToAxis(start, crossing) : computeAreaToAxis(crossing, end);
      }
    }
    return sumM2;
  }

  function findCut(areaM2: number): number {
    let low = -GRID_LIMIT;
    let high = GRID_LIMIT;
    while (high - low > 1) {
      const middle = Math.round((low + high) / 2);
      if (computeAreaLeftOf(middle) < areaM2) low = middle;
      else high = middle;
    }
    return high;
  }

  return {
    totalAreaM2: computeAreaLeftOf(GRID_LIMIT),
    cutAtAreas(cumulativeAreasM2) {
      const cuts = [-GRID_LIMIT, ...cumulativeAreasM2.map(findCut), GRID_LIMIT];
      return cuts
        .slice(1)
        .map((right, index) => intersectRegions(region, [createStrip(cuts[index], right)]));
    },
  };
}

function createStrip(left: number, right: number): Point[] {
  return [
    { x: left, y: -GRID_LIMIT },
    { x: right, y: -GRID_LIMIT },
    { x: right, y: GRID_LIMIT },
    { x: left, y: GRID_LIMIT },
  ];
}
