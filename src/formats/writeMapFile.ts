import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { writeCsv, type CsvOptions } from './csv/writeCsv';
import { writeGeoJson } from './geoJson/writeGeoJson';
import { writeGpx } from './gpx/writeGpx';
import { writeKml } from './kml/writeKml';
import type { MapContent } from './mapFile';
import { createTask, type TaskOptions } from './task';

/** Each writer yields its header, one string per feature, and its footer. */
const WRITERS = { kml: writeKml, gpx: writeGpx, geojson: writeGeoJson, csv: writeCsv };

export type ExportFormat = keyof typeof WRITERS;

const CHUNK_LENGTH = 256 * 1024;

/** Yields the file as UTF-8 in chunks, so that it is never in memory as a whole. */
export async function* writeMapFile(
  format: ExportFormat,
  content: MapContent,
  options: CsvOptions & TaskOptions,
): AsyncGenerator<Uint8Array> {
  const task = createTask(options);
  const partCount = content.shapes.length + content.markers.length + 2;
  let writtenPartCount = 0;
  let text = '';
  for (const part of WRITERS[format](content, options)) {
    text += part;
    writtenPartCount++;
    if (text.length >= CHUNK_LENGTH) {
      yield utf8fromStringLoose(text);
      text = '';
      await task.reportProgress(writtenPartCount / partCount);
    }
  }
  yield utf8fromStringLoose(text);
}
