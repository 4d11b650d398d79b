import type { Language } from '../model/settings';
import { unpackZipEntry, type ZipEntry } from './decoding/zipArchive';
import { checkLimit, FileError } from './fileError';
import { BYTES_PER_MB, MAX_IMPORT_ITEM_COUNT, MAX_UNPACKED_MB } from './limits';
import type { SourceDocument } from './mapFile';
import { readTextFile } from './readTextFile';
import type { Task } from './task';

/** Merges the map files of a KMZ or ZIP into one document. */
export async function readArchive(
  entries: ZipEntry[],
  language: Language,
  task: Task,
): Promise<SourceDocument> {
  const mapEntries = selectMapEntries(entries);
  const totalByteCount = mapEntries.reduce((sum, entry) => sum + entry.unpackedByteCount, 0);
  checkLimit('unpackedTooLarge', totalByteCount / BYTES_PER_MB, MAX_UNPACKED_MB);

  const context = { language, archivePaths: mapEntries.map(({ name }) => name) };
  const documents: SourceDocument[] = [];
  let itemCount = 0;
  for (const [index, entry] of mapEntries.entries()) {
    const entryTask = task.createSubtask(
      index / mapEntries.length,
      (index + 1) / mapEntries.length,
    );
    const bytes = await unpackZipEntry(entry, entryTask.createSubtask(0, 0.2));
    const document = await readTextFile(bytes, context, entryTask.createSubtask(0.2, 1));
    itemCount += document.features.length + document.skippedItems.length;
    checkLimit('tooManyItems', itemCount, MAX_IMPORT_ITEM_COUNT);
    documents.push(document);
  }
  return {
    name: documents[0].name,
    features: documents.flatMap(({ features }) => features),
    skippedItems: documents.flatMap(({ skippedItems }) => skippedItems),
  };
}

/** GDAL and other writers put each layer of a KMZ in a KML file of its own. */
function selectMapEntries(entries: ZipEntry[]): ZipEntry[] {
  const filterEntries = (pattern: RegExp) =>
    entries.filter(({ name }) => pattern.test(name) && !name.startsWith('__MACOSX/'));
  // One format only: an archive with several usually holds the same data in each.
  for (const pattern of [/\.kml$/i, /\.geojson$/i, /\.gpx$/i]) {
    const mapEntries = filterEntries(pattern);
    if (mapEntries.length > 0) {
      return mapEntries;
    }
  }
  if (filterEntries(/\.shp$/i).length > 0) {
    throw new FileError('shapefile', 'The archive contains a shapefile.');
  }
  if (filterEntries(/^(xl\/workbook|content)\.xml$/).length > 0) {
    throw new FileError('spreadsheetFile', 'The archive is a spreadsheet workbook.');
  }
  throw new FileError('unknownFormat', 'The archive contains no KML, GeoJSON or GPX file.');
}
