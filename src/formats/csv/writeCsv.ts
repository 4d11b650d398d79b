import Papa from 'papaparse';
import type { DefaultUnits } from '../../model/quantity';
import { convertToUnit, type Unit } from '../../model/units';
import type { MapContent } from '../mapFile';

const COLUMNS = [
  'name',
  'type',
  'area',
  'perimeter',
  'length',
  'latitude',
  'longitude',
  'note',
] as const;

type Column = (typeof COLUMNS)[number];

export interface CsvOptions {
  /** The header of each column, and the values of the type column. */
  labels: Record<Column | 'polygon' | 'polyline' | 'marker', string>;
  /** One unit per column, so that a spreadsheet can sum it. */
  units: DefaultUnits;
}

const SIGNIFICANT_DIGIT_COUNT = 8;

/** Excel reads a CSV file as UTF-8 only after a byte order mark. */
export function* writeCsv(
  { shapes, markers }: MapContent,
  { labels, units }: CsvOptions,
): Generator<string> {
  yield Papa.BYTE_ORDER_MARK + formatRow(labels);
  for (const { name, note, kind, areaM2, lengthM } of shapes) {
    const length = convertMeasurement(lengthM, units.lengthUnit);
    const measurements =
      areaM2 === null
        ? { length }
        : { area: convertMeasurement(areaM2, units.areaUnit), perimeter: length };
    yield formatRow({ name, type: labels[kind], ...measurements, note });
  }
  for (const { title, note, lat, lng } of markers) {
    yield formatRow({ name: title, type: labels.marker, latitude: lat, longitude: lng, note });
  }
}

function convertMeasurement(baseValue: number, unit: Unit): number {
  return Number(convertToUnit(baseValue, unit).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

function formatRow(row: Partial<Record<Column, string | number>>): string {
  const line = Papa.unparse([COLUMNS.map((column) => row[column])], {
    escapeFormulae: /^[=+\-@\t\r]/,
    // A spreadsheet that splits at semicolons or tabs would otherwise start a cell inside the text.
    quotes: (value) => typeof value === 'string' && /[;\t]/.test(value),
  });
  return `${line}\r\n`;
}
