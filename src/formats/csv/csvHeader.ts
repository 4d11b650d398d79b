import Papa from 'papaparse';
import { findFieldIndex } from '../fieldNames';
import { parsePositionCell } from './csvCells';

export const CSV_DELIMITERS = [',', ';', '\t', '|'];

/** Titles, notes and empty rows may precede the header. */
const MAX_HEADER_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 200;
const MAX_HEADER_WORD_COUNT = 4;

/** Column indexes are -1 where the column is absent. */
export interface CsvHeader {
  delimiter: string;
  newline: '\n' | '\r';
  rowIndex: number;
  columnCount: number;
  /** Equal where one cell holds both coordinates. */
  latitudeIndex: number;
  longitudeIndex: number;
  nameIndex: number;
  noteIndex: number;
}

/** Finds the delimiter and the first row that names coordinate columns. */
export function findCsvHeader(head: string): CsvHeader | null {
  // With "\n", the "\r" of a Windows line ending is trimmed from the last cell.
  const newline = head.includes('\n') ? '\n' : '\r';
  const tables = CSV_DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: Papa.parse<string[]>(head, { delimiter, newline, preview: MAX_HEADER_ROW_COUNT }).data,
  }));

  // Separate columns take precedence, because a title such as "GPS points" also names a position.
  for (const findColumns of [findSeparateColumns, findCombinedColumn]) {
    for (let rowIndex = 0; rowIndex < MAX_HEADER_ROW_COUNT; rowIndex++) {
      for (const { delimiter, rows } of tables) {
        const cells = rows[rowIndex] ?? [];
        const headers = cells.slice(0, MAX_COLUMN_COUNT);
        const columns = findColumns(headers, rows.slice(rowIndex + 1));
        if (columns) {
          const [latitudeIndex, longitudeIndex] = columns;
          const noteIndex = findFieldIndex(headers, 'note');
          const nameIndex = findFieldIndex(headers, 'name');
          const columnCount = cells.length;
          const indexes = { latitudeIndex, longitudeIndex, nameIndex, noteIndex };
          return { delimiter, newline, rowIndex, columnCount, ...indexes };
        }
      }
    }
  }
  return null;
}

/** A title such as "Latitude, longitude and name of each well" also has both words. */
function findSeparateColumns(headers: string[]): [number, number] | null {
  const shortHeaders = headers.map((header) =>
    header.trim().split(' ').length > MAX_HEADER_WORD_COUNT ? '' : header,
  );
  const latitudeIndex = findFieldIndex(shortHeaders, 'latitude');
  const longitudeIndex = latitudeIndex < 0 ? -1 : findFieldIndex(shortHeaders, 'longitude');
  return longitudeIndex >= 0 && longitudeIndex !== latitudeIndex
    ? [latitudeIndex, longitudeIndex]
    : null;
}

function findCombinedColumn(headers: string[], dataRows: string[][]): [number, number] | null {
  const index = findFieldIndex(headers, 'position');
  const hasPositions =
    index >= 0 &&
    dataRows.some((cells) => cells.length === headers.length && parsePositionCell(cells[index]));
  return hasPositions ? [index, index] : null;
}
