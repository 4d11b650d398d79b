import { hasOverlappingPolygons } from '../geometry/overlap';
import { getShapeName } from '../i18n/featureNames';
import { sumMeasurements } from '../model/projectSummary';
import { getShapeQuantity, getSumUnit } from '../model/quantity';
import type { Shape } from '../model/shape';
import type { ImageRequest } from './imageRequest';

export interface LegendRow {
  label: string;
  value?: string;
  /** Gives the colour swatch. */
  shape?: Shape;
}

export interface LegendContent {
  title: string;
  shapeRows: LegendRow[];
  sumRows: LegendRow[];
}

type Localization = Pick<ImageRequest, 'units' | 'formatter' | 't'>;

/** Lists `shapes` in at most `maxRowCount` rows. The sums also count the shapes left unlisted. */
export function createLegendContent(
  title: string,
  shapes: Shape[],
  maxRowCount: number,
  localization: Localization,
): LegendContent {
  const { units, formatter, t } = localization;
  const listedShapes = shapes.length > maxRowCount ? shapes.slice(0, maxRowCount - 1) : shapes;
  const shapeRows = listedShapes.map((shape): LegendRow => ({
    label: getShapeName(shape, t),
    value: formatter.formatQuantity(getShapeQuantity(shape, units)),
    shape,
  }));
  const unlistedCount = shapes.length - listedShapes.length;
  if (unlistedCount > 0) {
    shapeRows.push({ label: t('imageExport.moreShapes', { unlistedCount }) });
  }
  return { title, shapeRows, sumRows: createSumRows(shapes, listedShapes, localization) };
}

function createSumRows(
  shapes: Shape[],
  listedShapes: Shape[],
  { units, formatter, t }: Localization,
): LegendRow[] {
  const polygons = shapes.filter(({ kind }) => kind === 'polygon');
  const polylines = shapes.filter(({ kind }) => kind === 'polyline');
  const { areaSumM2, lengthSumM } = sumMeasurements(shapes);
  // The sum of one listed shape would repeat its row.
  const needsSum = (group: Shape[]) =>
    group.length > 1 || group.some((shape) => !listedShapes.includes(shape));

  const rows: LegendRow[] = [];
  if (needsSum(polygons)) {
    const unit = getSumUnit(polygons, units.areaUnit);
    const value = formatter.formatQuantity({ baseValue: areaSumM2, unit });
    rows.push({ label: t('features.sumOfAreas'), value });
    if (hasOverlappingPolygons(polygons)) {
      rows.push({ label: t('features.someAreasOverlap') });
    }
  }
  if (needsSum(polylines)) {
    const unit = getSumUnit(polylines, units.lengthUnit);
    const value = formatter.formatQuantity({ baseValue: lengthSumM, unit });
    rows.push({ label: t('features.sumOfLengths'), value });
  }
  return rows;
}
