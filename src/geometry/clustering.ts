import { isInBounds, mergeBounds } from './bounds';
import { addToCell, createCell, getCellMarkers, removeFromCell } from './clusterCell';
import type { Clusterable, ClusterCell } from './clusterCell';
import { projectToWorld } from './mercator';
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
  /** `marker` must have the position with which it was added. */
  remove(marker: T): void;
  getItems(): { markers: T[]; clusters: MarkerCluster[] };
  getMembers(clusterKey: string): T[];
}

/** A cell and the smaller neighbouring cells that would overlap it on screen. */
interface CellGroup<T extends Clusterable> {
  cells: ClusterCell<T>[];
  position: LatLng;
  screenPoint: Point;
}

/**
 * Sorts the `markers` within `marginDp` of the viewport into square cells that are fixed to the
 * world. An edit touches one cell, and `getItems` reads cell totals only.
 */
export function createClusterGrid<T extends Clusterable>(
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
  const gridBounds = getVisibleBounds(viewport, marginDp + worldSize / cellsPerWorld);
  const wrapColumn = (column: number) => ((column % cellsPerWorld) + cellsPerWorld) % cellsPerWorld;
  const cells = new Array<ClusterCell<T> | undefined>(columnCount * rowCount).fill(undefined);

  function findCell(marker: T): ClusterCell<T> | null {
    if (!isInBounds(gridBounds, marker)) return null;
    const { x, y } = projectToWorld(marker);
    const worldColumn = Math.floor(x * cellsPerWorld);
    const worldRow = Math.floor(y * cellsPerWorld);
    const column = wrapColumn(worldColumn - firstColumn);
    const row = worldRow - firstRow;
    if (column >= columnCount || row < 0 || row >= rowCount) return null;
    return (cells[row * columnCount + column] ??= createCell(
      `${cellsPerWorld}/${wrapColumn(worldColumn)}/${worldRow}`,
      column,
      row,
    ));
  }

  function add(marker: T): void {
    const cell = findCell(marker);
    if (cell) addToCell(cell, marker, isInBounds(screenBounds, marker));
  }

  const getOccupiedCells = () => cells.filter((cell): cell is ClusterCell<T> => !!cell?.count);

  for (const marker of markers) add(marker);

  return {
    add,
    remove(marker) {
      const cell = findCell(marker);
      if (cell) removeFromCell(cell, marker);
    },
    getItems() {
      const occupiedCells = getOccupiedCells();
      const onScreenCount = occupiedCells.reduce((sum, cell) => sum + cell.onScreenMarkers.size, 0);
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
function listUnclusteredMarkers<T extends Clusterable>(cells: ClusterCell<T>[]): T[] {
  const markers: T[] = [];
  let offScreenCount = 0;
  for (const cell of cells) {
    markers.push(...cell.onScreenMarkers.values());
    for (const marker of cell.offScreenMarkers.values()) {
      if (++offScreenCount > MAX_UNCLUSTERED_COUNT) break;
      markers.push(marker);
    }
  }
  return markers;
}

/** A group stays at the centroid of its fullest cell, so no two groups are closer than the radius. */
function groupCells<T extends Clusterable>(
  cells: ClusterCell<T>[],
  viewport: Viewport,
): CellGroup<T>[] {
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

function createItems<T extends Clusterable>(groups: CellGroup<T>[]) {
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
