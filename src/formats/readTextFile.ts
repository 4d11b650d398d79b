import type { Language } from '../model/settings';
import { findCsvHeader } from './csv/csvHeader';
import { readCsv } from './csv/readCsv';
import {
  decodeHead,
  decodeText,
  findDeclaredEncoding,
  WINDOWS_ENCODINGS,
} from './decoding/decodeText';
import { findRootElementName } from './decoding/readXml';
import { FileError } from './fileError';
import { readGeoJson } from './geoJson/readGeoJson';
import { readGpx } from './gpx/readGpx';
import { readKml } from './kml/readKml';
import type { SourceDocument } from './mapFile';
import type { Task } from './task';

interface ReadContext {
  language: Language;
  /** The files that are imported together with this one. */
  archivePaths: string[];
}

/** The signature of Excel's binary workbooks and other OLE compound files. */
const XLS_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const SHAPEFILE_SIGNATURE = [0x00, 0x00, 0x27, 0x0a];

/** Recognises the format and the encoding by content, and calls the reader. */
export async function readTextFile(
  bytes: Uint8Array,
  { language, archivePaths }: ReadContext,
  task: Task,
): Promise<SourceDocument> {
  const head = decodeHead(bytes).trimStart();
  const format = detectTextFormat(bytes, head);
  const getLegacyEncoding = () =>
    (format === 'csv' ? findCsvEncoding(bytes, language) : findDeclaredEncoding(head)) ??
    WINDOWS_ENCODINGS[language];
  const chunks = await decodeText(bytes, getLegacyEncoding, task.createSubtask(0, 0.1));
  const readTask = task.createSubtask(0.1, 1);
  switch (format) {
    case 'kml':
      return readKml(chunks, archivePaths, readTask);
    case 'gpx':
      return readGpx(chunks, readTask);
    case 'geojson':
      return readGeoJson(chunks.join(''), readTask);
    case 'csv':
      return readCsv(chunks.join(''), readTask);
  }
}

function detectTextFormat(bytes: Uint8Array, head: string): 'kml' | 'gpx' | 'geojson' | 'csv' {
  const hasSignature = (signature: number[]) =>
    signature.every((byte, index) => bytes[index] === byte);
  if (head === '') {
    throw new FileError('emptyFile', 'The file is empty or holds only whitespace.');
  }
  if (hasSignature(XLS_SIGNATURE)) {
    throw new FileError('spreadsheetFile', 'The file is a binary workbook.');
  }
  if (hasSignature(SHAPEFILE_SIGNATURE)) {
    throw new FileError('shapefile', 'The file is a shapefile.');
  }
  if (head.startsWith('{')) {
    return 'geojson';
  }
  if (head.startsWith('<')) {
    const rootName = findRootElementName(head);
    if (rootName === 'kml' || rootName === 'gpx') {
      return rootName;
    }
    const code = rootName === undefined ? 'truncatedFile' : 'unknownFormat';
    throw new FileError(code, `The XML root element is ${rootName ?? 'missing'}.`);
  }
  return 'csv';
}

/** A header such as "Широта;Долгота" is readable in one code page only. */
function findCsvEncoding(bytes: Uint8Array, language: Language): string | undefined {
  const encodings = new Set([WINDOWS_ENCODINGS[language], ...Object.values(WINDOWS_ENCODINGS)]);
  return [...encodings].find((encoding) => findCsvHeader(decodeHead(bytes, encoding)));
}
