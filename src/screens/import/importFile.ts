import { MAX_BACKUP_MB, MAX_MAP_FILE_MB } from '../../formats/limits';
import type { MapFile } from '../../formats/mapFile';
import { readExternalFile } from '../../formats/readExternalFile';
import { createTask, type Task, type TaskOptions } from '../../formats/task';
import { createFeature } from '../../model/feature';
import { createId } from '../../model/id';
import { MAX_PROJECT_NAME_LENGTH } from '../../model/limits';
import type { Marker } from '../../model/marker';
import { normalizeName } from '../../model/names';
import { WORLD_CAMERA, type Project } from '../../model/project';
import type { Language } from '../../model/settings';
import type { Shape } from '../../model/shape';
import type { ExternalFile, FileService } from '../../services/files';
import type { Stores } from '../../stores/createStores';

export interface ImportResult extends Pick<MapFile, 'skippedItems' | 'adjustmentCounts'> {
  /** Null where the file held nothing usable, and nothing was changed. */
  projectId: string | null;
  shapes: Shape[];
  markers: Marker[];
}

interface ImportContext extends Required<TaskOptions> {
  files: FileService;
  stores: Stores;
  language: Language;
  untitledName: string;
}

/** The share of the progress bar that parsing takes. Saving takes the rest. */
const PARSE_FRACTION = 0.85;

/** Adds all of `file` to the project with `targetProjectId` or to a new one, or changes nothing. */
export async function importFile(
  file: ExternalFile,
  targetProjectId: string | undefined,
  { files, stores, language, untitledName, signal, onProgress }: ImportContext,
): Promise<ImportResult> {
  // A backup may be larger than a map file, and must still be recognised as a backup.
  const limitMb = file.name?.endsWith('.zip') ? MAX_BACKUP_MB : MAX_MAP_FILE_MB;
  const bytes = await readExternalFile(files, file, limitMb);
  const { parseMapFile } = await import('../../formats');
  const mapFile = await parseMapFile(bytes, {
    language,
    signal,
    onProgress: (fraction) => onProgress(fraction * PARSE_FRACTION),
  });

  const { skippedItems, adjustmentCounts } = mapFile;
  const projectId = targetProjectId ?? createId();
  const task = createTask({ signal, onProgress }).createSubtask(PARSE_FRACTION, 1);
  const shapes = await createFeatures(mapFile.shapes, projectId, task.createSubtask(0, 0.1));
  const markers = await createFeatures(mapFile.markers, projectId, task.createSubtask(0.1, 0.5));
  const result = { skippedItems, adjustmentCounts, shapes, markers };
  if (shapes.length + markers.length === 0) {
    return { ...result, projectId: null };
  }

  if (targetProjectId) {
    const handle = stores.openDocument(targetProjectId);
    try {
      const document = await handle.document;
      await task.reportProgress(0.5);
      document.applyEdit({ putShapes: shapes, putMarkers: markers });
    } finally {
      handle.release();
    }
  } else {
    const baseName = file.name?.replace(/\.[a-z]{3,7}$/i, '') || mapFile.name;
    const name = normalizeName(baseName, MAX_PROJECT_NAME_LENGTH, untitledName);
    async function* yieldProject() {
      yield { project: createProject(projectId, name), shapes, markers };
      // Runs after the records are staged and before the commit, so Cancel works until the end.
      await task.reportProgress(1);
    }
    await stores.libraryActions.addProjects({ folders: [], projects: yieldProject() });
  }
  return { ...result, projectId };
}

async function createFeatures<Content extends object>(
  contents: Content[],
  projectId: string,
  task: Task,
) {
  const updatedAt = new Date().toISOString();
  const features: ReturnType<typeof createFeature<Content>>[] = [];
  await task.forEach(contents, (item) => features.push(createFeature(item, projectId, updatedAt)));
  return features;
}

/** The editor replaces `WORLD_CAMERA` with the bounds of the features. */
function createProject(id: string, name: string): Project {
  const now = new Date().toISOString();
  const view = { camera: WORLD_CAMERA, mapType: 'standard' } as const;
  return { id, name, folderId: null, ...view, createdAt: now, updatedAt: now };
}
