import { parseMapFile } from '../src/formats/parseMapFile';
import { writeMapFile } from '../src/formats/writeMapFile';
import { DEFAULT_SETTINGS } from '../src/model/settings';
import { CSV_LABELS } from './fixtures/mapFiles';

export const toBytes = (content) => new Uint8Array(Buffer.from(content));

/** `content` is a string or bytes. */
export const parseContent = (content, options?) => parseMapFile(toBytes(content), options);

export async function collectBytes(chunks) {
  const collectedChunks = [];
  for await (const chunk of chunks) {
    collectedChunks.push(chunk);
  }
  return toBytes(Buffer.concat(collectedChunks));
}

export async function writeText(format, content, options = {}) {
  const chunks = writeMapFile(
    format,
    { name: 'Farm', shapes: [], markers: [], ...content },
    { labels: CSV_LABELS, units: DEFAULT_SETTINGS, ...options },
  );
  return Buffer.from(await collectBytes(chunks)).toString();
}

/** Makes each reading of the clock end a time slice, so that a small task reports progress. */
export function expireTimeSlices() {
  let nowMs = Date.now();
  return jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
}
