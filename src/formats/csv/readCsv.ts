import Papa from 'papaparse';
import type { LatLng } from '../../geometry/types';
import { checkLimit, FileError } from '../fileError';
import { MAX_IMPORT_ITEM_COUNT } from '../limits';
import type { SourceDocument } from '../mapFile';
import type { Task } from '../task';
import { parseAngleCell, parsePositionCell, readTextCell } from './csvCells';
import { CSV_DELIMITERS, findCsvHeader, type CsvHeader } from './csvHeader';

/** Binary data, a PDF, or JSON that is not one object. */
const NON_TABLE_PATTERN = /\0|^%PDF|^[[{]\s*[[{"]/m;

const CHUNK_LENGTH = 64 * 1024;
/** Papa Parse rescans an unfinished row with each chunk, which is quadratic in the row's length. */
const MAX_ROW_LENGTH = 4 * 1024 * 1024;

export async function readCsv(text: string, task: Task): Promise<SourceDocument> {
  const head = text.slice(0, CHUNK_LENGTH);
  const header = findCsvHeader(head);
  if (!header) {
    const isTable =
      CSV_DELIMITERS.some((delimiter) => head.includes(delimiter)) && !NON_TABLE_PATTERN.test(head);
    throw new FileError(
      isTable ? 'noCoordinateColumns' : 'unknownFormat',
      'No row names a latitude column and a longitude column.',
    );
  }

  const document: SourceDocument = { name: '', features: [], skippedItems: [] };
  let rowIndex = 0;
  await readRows(text, header, task, (cells) => {
    if (rowIndex++ > header.rowIndex && cells.some(hasText)) {
      addRow(document, header, cells);
    }
  });
  return document;
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function addRow({ features, skippedItems }: SourceDocument, header: CsvHeader, cells: string[]) {
  const name = readTextCell(cells[header.nameIndex]);
  // An unquoted delimiter shifts the columns: "47,12,11,56" would be read as 47° N, 12° E.
  if (cells.slice(header.columnCount).some(hasText)) {
    skippedItems.push({ reason: 'extraColumns', name });
  } else {
    features.push({
      name,
      note: readTextCell(cells[header.noteIndex]),
      style: {},
      geometries: [{ kind: 'point', paths: [[readPosition(header, cells)]] }],
    });
  }
  checkLimit('tooManyItems', features.length + skippedItems.length, MAX_IMPORT_ITEM_COUNT);
}

function readPosition({ latitudeIndex, longitudeIndex }: CsvHeader, cells: string[]): LatLng {
  if (latitudeIndex === longitudeIndex) {
    return parsePositionCell(cells[latitudeIndex]) ?? { lat: NaN, lng: NaN };
  }
  return {
    lat: parseAngleCell(cells[latitudeIndex], 'lat'),
    lng: parseAngleCell(cells[longitudeIndex], 'lng'),
  };
}

function readRows(
  text: string,
  { delimiter, newline }: CsvHeader,
  task: Task,
  onRow: (cells: string[]) => void,
): Promise<void> {
  let readLength = 0;

  async function readChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    readLength += CHUNK_LENGTH;
    // An unclosed quote would otherwise merge all later rows into one cell.
    if (
      errors.some(({ code }) => code === 'MissingQuotes') ||
      readLength - meta.cursor > MAX_ROW_LENGTH
    ) {
      throw new FileError('unclosedQuote', `A quoted cell before offset ${readLength} has no end.`);
    }
    data.forEach(onRow);
    await task.reportProgress(Math.min(1, readLength / text.length));
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        readChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    });
  });
}
