import { convertToPolygons, createClippingGrid } from './clipping';
import { isSamePosition } from './sphere';
import { splitByLine } from './splitByLine';
import { createStripCutter } from './splitIntoStrips';
import type { LatLng, Polygon } from './types';

type Direction = [LatLng, LatLng];

type SplitRequest =
  | { method: 'line'; line: LatLng[] }
  | { method: 'equalShares'; direction: Direction; shareCount: number }
  | { method: 'targetArea'; direction: Direction; areaM2: number };

/**
 * Divides `polygon` into connected pieces that together cover it. Vertices keep their exact
 * coordinates, and neighbouring pieces share the vertices of a cut.
 *
 * A line gives its pieces largest first. The other methods cut parallel to `direction` and list
 * their shares from its left to its right; a share of a concave polygon can be several pieces.
 *
 * Returns null when the request does not divide the polygon.
 */
export function splitPolygon(polygon: Polygon, request: SplitRequest): Polygon[] | null {
  const pieces = splitIntoShares(polygon, request).flat();
  return pieces.length > 1 ? pieces : null;
}

function splitIntoShares(polygon: Polygon, request: SplitRequest): Polygon[][] {
  if (request.method === 'line') {
    const grid = createClippingGrid(polygon, [request.line]);
    return [convertToPolygons(grid, splitByLine(grid.region, grid.cutters[0]))];
  }

  if (isSamePosition(...request.direction)) return [];
  const grid = createClippingGrid(polygon, [request.direction], { alignToCutter: true });
  const { totalAreaM2, cutAtAreas } = createStripCutter(grid);
  const cumulativeAreasM2 =
    request.method === 'targetArea'
      ? [request.areaM2]
      : Array.from(
          { length: request.shareCount - 1 },
          (_, index) => (totalAreaM2 * (index + 1)) / request.shareCount,
        );
  const isInRange = (areaM2: number) => areaM2 > 0 && areaM2 < totalAreaM2 * (1 - 1e-7);
  if (cumulativeAreasM2.length === 0 || !cumulativeAreasM2.every(isInRange)) return [];
  return cutAtAreas(cumulativeAreasM2).map((parts) => convertToPolygons(grid, parts));
}
