import type { Draft } from '../model/draft';
import type { Marker } from '../model/marker';
import type { Folder, Project } from '../model/project';
import type { ProjectEntry } from '../model/projectSummary';
import type { Shape } from '../model/shape';
import type { Database } from '../storage/database';
import { isFolder, isProject } from '../storage/libraryGuards';
import { createFolderChange, createProjectChange } from '../storage/libraryRecords';
import { ProjectContent } from '../storage/projectContent';
import type { Library } from './library';

interface NewProject {
  project: Project;
  shapes: readonly Shape[];
  markers: readonly Marker[];
  draft?: Draft | null;
}

export interface LibraryAddition {
  /** A folder whose id already exists is skipped. */
  folders: readonly Folder[];
  /** Ids must be new. Only one project of an async iterable is in memory at a time. */
  projects: Iterable<NewProject> | AsyncIterable<NewProject>;
}

/** Stores all of `addition` and then shows it, or rejects and changes nothing. */
export async function addProjects(
  database: Database,
  library: Library,
  addition: LibraryAddition,
): Promise<void> {
  const { status, folders, projects } = library.store.getState();
  if (status !== 'ready') {
    throw new Error(`Cannot add projects while the library status is ${status}.`);
  }
  if (!addition.folders.every(isFolder)) {
    throw new TypeError('addition.folders holds an invalid folder.');
  }
  const folderIds = new Set(folders.map(({ id }) => id));
  const addedFolders = addition.folders.filter(({ id }) => !folderIds.has(id));
  const addedProjects = new Map<string, ProjectEntry>();

  await database.writeInBulk(async (addChanges) => {
    await addChanges(addedFolders.map((folder) => createFolderChange(folder.id, folder)));
    for await (const { project, shapes, markers, draft = null } of addition.projects) {
      if (!isProject(project)) {
        throw new TypeError('addition.projects holds an invalid project.');
      }
      if (projects.has(project.id) || addedProjects.has(project.id)) {
        throw new Error(`A project with id ${project.id} already exists.`);
      }
      const content = new ProjectContent(project.id);
      const { changes } = content.applyEdit({ putShapes: shapes, putMarkers: markers });
      const entry = { ...project, summary: content.getSummary() };
      addedProjects.set(entry.id, entry);
      await addChanges([
        ...changes,
        ...content.setDraft(draft),
        createProjectChange(entry.id, entry),
      ]);
    }
  });
  library.addStoredRecords(addedFolders, [...addedProjects.values()]);
}
