import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Zip, ZipDeflate } from 'fflate';
import type { Folder, Project } from '../../model/project';
import { FileError } from '../fileError';
import { BYTES_PER_MB, MAX_BACKUP_MB } from '../limits';
import { createTask, type TaskOptions } from '../task';
import {
  BACKUP_VERSION,
  createPartPath,
  MANIFEST_PATH,
  type BackupContent,
  type BackupManifest,
  type PartDirectory,
} from './backupFormat';

/** A part ends with the record that reaches this length. */
const PART_LENGTH = 128 * 1024;
/** The limit of a ZIP without the ZIP64 extension. */
const MAX_ENTRY_COUNT = 0xffff;

interface BackupSource {
  folders: readonly Folder[];
  projects: readonly Project[];
  /** Resolves to null for a project that is to be left out. */
  readContent(projectId: string): Promise<BackupContent | null>;
}

/** Yields a ZIP in chunks. Holds the content of one project at a time. */
export async function* writeBackup(
  { folders, projects, readContent }: BackupSource,
  options?: TaskOptions,
): AsyncGenerator<Uint8Array> {
  const task = createTask(options);
  const archive = createArchiveWriter();
  const partCounts = { folders: 0, projects: 0 };
  let records: string[] = [];
  let recordsLength = 0;

  /** Returns whether the part is full. */
  function addRecord(record: object): boolean {
    const text = JSON.stringify(record);
    records.push(text);
    recordsLength += text.length;
    return recordsLength >= PART_LENGTH;
  }

  function finishPart(directory: PartDirectory): Uint8Array[] {
    const text = `[${records.join(',\n')}]`;
    records = [];
    recordsLength = 0;
    return archive.addEntry(createPartPath(directory, ++partCounts[directory]), text);
  }

  for (const folder of folders) {
    if (addRecord({ folder })) {
      yield* finishPart('folders');
    }
  }
  yield* finishPart('folders');

  for (const [projectIndex, project] of projects.entries()) {
    await task.reportProgress(projectIndex / projects.length);
    const content = await readContent(project.id);
    const projectRecords = content ? listProjectRecords(project, content) : [];
    for (const [recordIndex, record] of projectRecords.entries()) {
      if (addRecord(record)) {
        yield* finishPart('projects');
        const writtenProjectCount = projectIndex + recordIndex / projectRecords.length;
        await task.reportProgress(writtenProjectCount / projects.length);
      }
    }
  }
  yield* finishPart('projects');

  const createdAt = new Date().toISOString();
  const manifest: BackupManifest = { version: BACKUP_VERSION, createdAt, partCounts };
  yield* archive.addEntry(MANIFEST_PATH, JSON.stringify(manifest));
  yield* archive.finish();
}

/** Copies the fields of `Project` only, because a library entry also has a derived summary. */
function listProjectRecords(
  { id, name, folderId, camera, mapType, createdAt, updatedAt }: Project,
  { shapes, markers, draft }: BackupContent,
): object[] {
  return [
    { project: { id, name, folderId, camera, mapType, createdAt, updatedAt } },
    ...shapes.map((shape) => ({ shape })),
    ...markers.map((marker) => ({ marker })),
    ...(draft ? [{ draft }] : []),
  ];
}

/** Each method returns the bytes that it has added to the archive. */
function createArchiveWriter() {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
    byteCount += chunk.length;
  });

  function takeChunks(): Uint8Array[] {
    if (byteCount > MAX_BACKUP_MB * BYTES_PER_MB || entryCount > MAX_ENTRY_COUNT) {
      const message = `The backup has ${byteCount} bytes in ${entryCount} entries.`;
      throw new FileError('backupTooLarge', message, { limit: MAX_BACKUP_MB });
    }
    return chunks.splice(0);
  }

  return {
    addEntry(path: string, text: string): Uint8Array[] {
      const entry = new ZipDeflate(path, { level: 1 });
      zip.add(entry);
      entry.push(utf8fromStringLoose(text), true);
      entryCount++;
      return takeChunks();
    },
    finish(): Uint8Array[] {
      zip.end();
      return takeChunks();
    },
  };
}
