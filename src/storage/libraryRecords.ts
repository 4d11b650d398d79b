import { WORLD_CAMERA, type Folder } from '../model/project';
import type { ProjectEntry } from '../model/projectSummary';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import type { Database } from './database';
import { isFolder, isProjectEntry, SETTING_GUARDS } from './libraryGuards';
import { loadProjectContent } from './projectContent';
import type { RecordChange } from './transaction';
import { isObject } from './valueGuards';

const LIBRARY_COLLECTION = 'library';
const SETTINGS_RECORD_NAME = 'settings';

export interface LibraryRecords {
  settings: Settings;
  folders: Folder[];
  projects: ProjectEntry[];
  unreadableRecordCount: number;
}

export function createSettingsChange(settings: Settings): RecordChange {
  return { collection: LIBRARY_COLLECTION, name: SETTINGS_RECORD_NAME, value: settings };
}

/** An undefined `folder` deletes the record. */
export function createFolderChange(id: string, folder: Folder | undefined): RecordChange {
  return { collection: LIBRARY_COLLECTION, name: `folder:${id}`, value: folder };
}

/** An undefined `project` deletes the record. */
export function createProjectChange(id: string, project: ProjectEntry | undefined): RecordChange {
  return { collection: LIBRARY_COLLECTION, name: `project:${id}`, value: project };
}

/** Reads the content of no project, unless that project's own record is damaged. */
export async function readLibraryRecords(database: Database): Promise<LibraryRecords> {
  const settings = { ...DEFAULT_SETTINGS };
  const folders: Folder[] = [];
  const projects: ProjectEntry[] = [];
  const damagedProjectIds: string[] = [];

  function readRecord(name: string, value: unknown): boolean {
    const [recordType, id] = name.split(':');
    if (name === SETTINGS_RECORD_NAME) {
      return copyValidSettings(value, settings);
    }
    if (recordType === 'folder' && isFolder(value) && value.id === id) {
      folders.push(value);
      return true;
    }
    if (recordType === 'project' && isProjectEntry(value) && value.id === id) {
      projects.push(value);
      return true;
    }
    if (recordType === 'project') {
      damagedProjectIds.push(id);
    }
    return false;
  }

  const isVersionDamaged = await database.checkVersionDamage();
  const damagedCount = await database.readCollection(LIBRARY_COLLECTION, readRecord);
  for (const projectId of damagedProjectIds) {
    projects.push(await recoverProject(database, projectId));
  }
  const unreadableRecordCount = damagedCount + (isVersionDamaged ? 1 : 0);
  return { settings, folders, projects, unreadableRecordCount };
}

/** Copies the valid fields of `value` to `settings`. Returns false if a field is invalid. */
function copyValidSettings(value: unknown, settings: Settings): boolean {
  if (!isObject(value)) {
    return false;
  }
  let isValid = true;
  for (const [field, isValidField] of Object.entries(SETTING_GUARDS)) {
    if (isValidField(value[field])) {
      Object.assign(settings, { [field]: value[field] });
    } else {
      isValid = false;
    }
  }
  return isValid;
}

/** Keeps the content of a project reachable when its name, folder and camera are lost. */
async function recoverProject(database: Database, projectId: string): Promise<ProjectEntry> {
  const content = await loadProjectContent(database, projectId);
  const now = new Date().toISOString();
  return {
    id: projectId,
    name: `#${projectId.slice(0, 6)}`,
    folderId: null,
    camera: WORLD_CAMERA,
    mapType: 'standard',
    createdAt: now,
    updatedAt: now,
    summary: content.getSummary(),
  };
}
