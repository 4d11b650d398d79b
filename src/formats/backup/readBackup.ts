import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Folder } from '../../model/project';
import { isDraft, isMarker, isShape } from '../../storage/featureGuards';
import { isFolder, isProject } from '../../storage/libraryGuards';
import { isArrayOf, isNonNegativeNumber, isObject } from '../../storage/valueGuards';
import { parseJson } from '../decoding/splitJson';
import { isZipArchive, listZipEntries, unpackZipEntry } from '../decoding/zipArchive';
import { FileError } from '../fileError';
import { BYTES_PER_MB } from '../limits';
import { createTask, type Task, type TaskOptions } from '../task';
import {
  BACKUP_VERSION,
  createPartPath,
  MANIFEST_PATH,
  type BackupManifest,
  type BackupProject,
  type PartDirectory,
} from './backupFormat';

/** Above a full part plus the largest value that the storage holds. */
const MAX_ENTRY_BYTE_COUNT = 4 * BYTES_PER_MB;

type BackupRecord = Record<string, unknown>;

export interface Backup {
  folders: Folder[];
  /** Unpacks one project at a time. Throws a FileError at the first damaged part. */
  projects: AsyncIterable<BackupProject>;
}

/** Rejects with a FileError. */
export async function readBackup(bytes: Uint8Array, options?: TaskOptions): Promise<Backup> {
  const task = createTask(options);
  if (bytes.length === 0) {
    throw new FileError('emptyFile', 'The file is empty.');
  }
  const entries = isZipArchive(bytes) ? listZipEntries(bytes) : [];
  const entriesByPath = new Map(entries.map((entry) => [entry.name, entry]));
  if (!entriesByPath.has(MANIFEST_PATH)) {
    throw new FileError('notBackupFile', `The file is not a ZIP that contains ${MANIFEST_PATH}.`);
  }

  async function readEntry(path: string, entryTask: Task): Promise<unknown> {
    const entry = entriesByPath.get(path);
    if (!entry || entry.unpackedByteCount > MAX_ENTRY_BYTE_COUNT) {
      throw new FileError('damagedFile', `${path} is missing or too large.`);
    }
    return parseJson(utf8toStringLoose(await unpackZipEntry(entry, entryTask)));
  }

  const startTask = task.createSubtask(0, 0);
  const { partCounts } = parseManifest(await readEntry(MANIFEST_PATH, startTask));

  async function* readParts(directory: PartDirectory, partsTask: Task) {
    const partCount = partCounts[directory];
    for (let partNumber = 1; partNumber <= partCount; partNumber++) {
      const path = createPartPath(directory, partNumber);
      const partTask = partsTask.createSubtask(
        (partNumber - 1) / partCount,
        partNumber / partCount,
      );
      const records = await readEntry(path, partTask);
      if (!isArrayOf(records, isObject)) {
        throw new FileError('damagedFile', `${path} is not an array of records.`);
      }
      yield records;
    }
  }

  return {
    folders: await collectFolders(readParts('folders', startTask)),
    projects: groupProjects(readParts('projects', task)),
  };
}

function parseManifest(value: unknown): Pick<BackupManifest, 'partCounts'> {
  const { version, partCounts } = isObject(value) ? value : ({} as BackupRecord);
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new FileError('newerBackup', `Backup version ${version} is above ${BACKUP_VERSION}.`);
  }
  if (
    version !== BACKUP_VERSION ||
    !isObject(partCounts) ||
    !isNonNegativeNumber(partCounts.folders) ||
    !isNonNegativeNumber(partCounts.projects)
  ) {
    throw new FileError('damagedFile', `${MANIFEST_PATH} has an invalid version or partCounts.`);
  }
  return { partCounts: { folders: partCounts.folders, projects: partCounts.projects } };
}

async function collectFolders(parts: AsyncIterable<BackupRecord[]>): Promise<Folder[]> {
  const folders: Folder[] = [];
  for await (const records of parts) {
    for (const { folder } of records) {
      if (!isFolder(folder)) {
        throw new FileError('damagedFile', `Folder record ${folders.length} is invalid.`);
      }
      folders.push(folder);
    }
  }
  return folders;
}

/** A project record is followed by the records of its content. */
async function* groupProjects(parts: AsyncIterable<BackupRecord[]>): AsyncGenerator<BackupProject> {
  let current: BackupProject | null = null;
  for await (const records of parts) {
    for (const { project, shape, marker, draft } of records) {
      if (isProject(project)) {
        if (current) {
          yield current;
        }
        current = { project, shapes: [], markers: [], draft: null };
      } else if (current && isMarker(marker)) {
        current.markers.push(marker);
      } else if (current && isShape(shape)) {
        current.shapes.push(shape);
      } else if (current && isDraft(draft)) {
        current.draft = draft;
      } else {
        throw new FileError(
          'damagedFile',
          `A record of project ${current?.project.id} is invalid.`,
        );
      }
    }
  }
  if (current) {
    yield current;
  }
}
