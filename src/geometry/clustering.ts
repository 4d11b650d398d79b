import { isInBounds, mergeBounds } from './bounds';
import {
  addToCell,
  createCell,
  filterCell,
  getCellMarkers,
  removeInnerMarker,
  type ClusterCell,
} from './clusterCell';
import { projectLatitude } from './mercator';
import { getPointDistance } from './planar';
import type { Bounds, LatLng, Point } from './types';
import { getVisibleBounds, projectToScreen, type Viewport } from './viewport';

const MAX_UNCLUSTERED_COUNT = 200;
const CLUSTER_RADIUS_DP = 40;

/** A cell is 64 dp wide at a whole zoom level, and between 45 and 91 dp at any other. */
const CELLS_PER_TILE = 4;

export interface MarkerCluster {
  /** Stays the same while the map pans. */
  key: string;
  position: LatLng;
  bounds: Bounds;
  count: number;
}

interface ClusterGrid<T> {
  add(marker: T): void;
  /** Takes the objects that were added. */
  remove(markers: readonly T[]): void;
  getItems(): { markers: T[]; clusters: MarkerCluster[] };
  getMembers(clusterKey: string): T[];
}

/** A cell and the smaller neighbouring cells that would overlap it on screen. */
interface CellGroup<T extends LatLng> {
  cells: ClusterCell<T>[];
  position: LatLng;
  screenPoint: Point;
}

/**
 * Sorts the `markers` within `marginDp` of the viewport into square cells that are fixed to the
 * world. An edit touches only its markers' cells, and `getItems` reads cell totals only.
 */
export function createClusterGrid<T extends LatLng>(
  viewport: Viewport,
  marginDp: number,
  markers: Iterable<T>,
): ClusterGrid<T> {
  const { camera, frame, origin, worldSize } = viewport;
  const cellsPerWorld = CELLS_PER_TILE * 2 ** Math.round(camera.zoom);
  const getCellIndex = (worldOffset: number, screenOffset: number) =>
    Math.floor((worldOffset + screenOffset / worldSize) * cellsPerWorld);
  const firstColumn = getCellIndex(origin.x, -marginDp);
  const firstRow = getCellIndex(origin.y, -marginDp);
  const columnCount = getCellIndex(origin.x, frame.width + marginDp) - firstColumn + 1;
  const rowCount = getCellIndex(origin.y, frame.height + marginDp) - firstRow + 1;
  const screenBounds = getVisibleBounds(viewport);
  const { south, north } = getVisibleBounds(viewport, marginDp + worldSize / cellsPerWorld);
  const wrapColumn = (column: number) => ((column % cellsPerWorld) + cellsPerWorld) % cellsPerWorld;
  const cells = new Array<ClusterCell<T> | undefined>(columnCount * rowCount).fill(undefined);

  /** Returns -1 outside the grid. Runs for every marker on each camera move. */
  function findCellIndex({ lat, lng }: T): number {
    if (lat < south || lat > north) return -1;
    const column = wrapColumn(Math.floor((lng / 360 + 0.5) * cellsPerWorld) - firstColumn);
    if (column >= columnCount) return -1;
    const row = Math.floor(projectLatitude(lat) * cellsPerWorld) - firstRow;
    return row >= 0 && row < rowCount ? row * columnCount + column : -1;
  }

  function createCellAt(index: number): ClusterCell<T> {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    const key = `${cellsPerWorld}/${wrapColumn(firstColumn + column)}/${firstRow + row}`;
    return createCell(key, column, row);
  }

  function add(marker: T): void {
    const index = findCellIndex(marker);
    if (index >= 0) {
      addToCell((cells[index] ??= createCellAt(index)), marker, isInBounds(screenBounds, marker));
    }
  }

  /** Rebuilds each cell at most once, however many of its markers are removed. */
  function remove(removedMarkers: readonly T[]): void {
    const removedSet = new Set(removedMarkers);
    for (const index of new Set(removedMarkers.map(findCellIndex))) {
      const cell = cells[index];
      if (!cell || (removedSet.size === 1 && removeInnerMarker(cell, removedMarkers[0]))) continue;
      cells[index] = filterCell(cell, (marker) => !removedSet.has(marker));
    }
  }

  const getOccupiedCells = () => cells.filter((cell): cell is ClusterCell<T> => !!cell?.count);

  for (const marker of markers) add(marker);

  return {
    add,
    remove,
    getItems() {
      const occupiedCells = getOccupiedCells();
      const onScreenCount = occupiedCells.reduce(
        (sum, cell) => sum + cell.onScreenMarkers.length,
        0,
      );
      return onScreenCount > MAX_UNCLUSTERED_COUNT
        ? createItems(groupCells(occupiedCells, viewport))
        : { markers: listUnclusteredMarkers(occupiedCells), clusters: [] };
    },
    getMembers(clusterKey) {
      const groups = groupCells(getOccupiedCells(), viewport);
      const group = groups.find((candidate) => candidate.cells[0].key === clusterKey);
      return group?.cells.flatMap(getCellMarkers) ?? [];
    },
  };
}

/** Lists every marker on screen, and a bounded number of those in the margin. */
function listUnclusteredMarkers<T extends LatLng>(cells: ClusterCell<T>[]): T[] {
  const markers: T[] = [];
  let offScreenBudget = MAX_UNCLUSTERED_COUNT;
  for (const cell of cells) {
    const offScreenMarkers = cell.offScreenMarkers.slice(0, offScreenBudget);
    offScreenBudget -= offScreenMarkers.length;
    markers.push(...cell.onScreenMarkers, ...offScreenMarkers);
  }
  return markers;
}

/** A group stays at the centroid of its fullest cell, so no two groups are closer than the radius. */
function groupCells<T extends LatLng>(cells: ClusterCell<T>[], viewport: Viewport): CellGroup<T>[] {
  const groups: CellGroup<T>[] = [];
  const groupsByRow: CellGroup<T>[][] = [];
  cells.sort((a, b) => b.count - a.count || a.row - b.row || a.column - b.column);
  for (const cell of cells) {
    const position = { lat: cell.latSum / cell.count, lng: cell.lngSum / cell.count };
    const screenPoint = projectToScreen(viewport, position);
    let nearGroup: CellGroup<T> | undefined;
    for (let row = cell.row - 1; row <= cell.row + 1 && !nearGroup; row++) {
      for (let column = cell.column - 1; column <= cell.column + 1 && !nearGroup; column++) {
        const group = groupsByRow[row]?.[column];
        if (group && getPointDistance(group.screenPoint, screenPoint) < CLUSTER_RADIUS_DP) {
          nearGroup = group;
        }
      }
    }
    if (nearGroup) {
      nearGroup.cells.push(cell);
    } else {
      const group = { cells: [cell], position, screenPoint };
      (groupsByRow[cell.row] ??= [])[cell.column] = group;
      groups.push(group);
    }
  }
  return groups;
}

function createItems<T extends LatLng>(groups: CellGroup<T>[]) {
  const markers: T[] = [];
  const clusters: MarkerCluster[] = [];
  for (const { cells, position } of groups) {
    const count = cells.reduce((sum, cell) => sum + cell.count, 0);
    if (count === 1) {
      markers.push(getCellMarkers(cells[0])[0]);
    } else {
      const bounds = cells.map((cell) => ({ ...cell.bounds })).reduce(mergeBounds);
      clusters.push({ key: cells[0].key, position, bounds, count });
    }
  }
  return { markers, clusters };
}
