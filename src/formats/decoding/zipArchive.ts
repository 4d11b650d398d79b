import { crc32 } from '@exodus/bytes/crc.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Inflate } from 'fflate';
import { FileError } from '../fileError';
import type { Task } from '../task';

// fflate inflates the entries, but its own readers do not fit. `unzipSync` blocks until an entry is
// complete, `Unzip` can mistake compressed data for a header, and neither verifies the checksum.
// Field offsets are those of the ZIP specification (APPNOTE), sections 4.3.7, 4.3.12 and 4.3.16.
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const STORED_METHOD = 0;

/** Deflate expands at most about 1,000 times, which bounds the output of one step. */
const INFLATE_STEP_BYTE_COUNT = 8 * 1024;

export interface ZipEntry {
  name: string;
  unpackedByteCount: number;
  checksum: number;
  isCompressed: boolean;
  data: Uint8Array;
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

/** Reads the central directory. Nothing is unpacked. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const readUint16 = (offset: number) => view.getUint16(offset, true);
  const readUint32 = (offset: number) => view.getUint32(offset, true);
  const endOffset = findEndRecord(view);
  const entries: ZipEntry[] = [];
  try {
    let offset = readUint32(endOffset + 16);
    while (entries.length < readUint16(endOffset + 10)) {
      const nameEnd = offset + 46 + readUint16(offset + 28);
      const header = readUint32(offset + 42);
      const dataStart = header + 30 + readUint16(header + 26) + readUint16(header + 28);
      entries.push({
        name: utf8toStringLoose(bytes.subarray(offset + 46, nameEnd)),
        unpackedByteCount: readUint32(offset + 24),
        checksum: readUint32(offset + 16),
        isCompressed: readUint16(offset + 10) !== STORED_METHOD,
        data: bytes.subarray(dataStart, dataStart + readUint32(offset + 20)),
      });
      offset = nameEnd + readUint16(offset + 30) + readUint16(offset + 32);
    }
  } catch (error) {
    throw new FileError('damagedFile', `Invalid ZIP central directory: ${String(error)}`);
  }
  return entries;
}

function findEndRecord(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_BYTE_COUNT;
  const firstOffset = Math.max(0, lastOffset - MAX_COMMENT_BYTE_COUNT);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return offset;
    }
  }
  throw new FileError('truncatedFile', 'The ZIP end of central directory record is missing.');
}

/** Allocates `entry.unpackedByteCount` bytes, so the caller checks that against its limit first. */
export async function unpackZipEntry(entry: ZipEntry, task: Task): Promise<Uint8Array> {
  const bytes = entry.isCompressed ? await inflateEntry(entry, task) : entry.data;
  if (bytes.length !== entry.unpackedByteCount || crc32(bytes) !== entry.checksum) {
    throw new FileError('damagedFile', `ZIP entry ${entry.name} does not match its checksum.`);
  }
  return bytes;
}

async function inflateEntry(entry: ZipEntry, task: Task): Promise<Uint8Array> {
  const output = new Uint8Array(entry.unpackedByteCount);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    // Throws when the entry is larger than it declares.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  for (let start = 0; start < entry.data.length; start += INFLATE_STEP_BYTE_COUNT) {
    const end = start + INFLATE_STEP_BYTE_COUNT;
    try {
      inflate.push(entry.data.subarray(start, end), end >= entry.data.length);
    } catch (error) {
      throw new FileError('damagedFile', `Cannot inflate ${entry.name}: ${String(error)}`);
    }
    await task.reportProgress(start / entry.data.length);
  }
  return output;
}
