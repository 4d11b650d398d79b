import { createStore } from 'zustand/vanilla';
import { createId } from '../model/id';
import { WORLD_CAMERA, type Folder, type Project } from '../model/project';
import { EMPTY_SUMMARY, type ProjectEntry } from '../model/projectSummary';
import { getContentCollection } from '../storage/contentRecords';
import type { Database } from '../storage/database';
import { isCamera } from '../storage/libraryGuards';
import { createFolderChange, createProjectChange } from '../storage/libraryRecords';

export interface LibraryState {
  status: 'loading' | 'ready' | 'unreadable' | 'newerVersion';
  /** Oldest first. */
  folders: Folder[];
  projects: ReadonlyMap<string, ProjectEntry>;
  unreadableRecordCount: number;
}

export type Library = ReturnType<typeof createLibrary>;

/** The folders and projects. An action changes the state at once and saves in the background. */
export function createLibrary(database: Database) {
  const store = createStore<LibraryState>(() => ({
    status: 'loading',
    folders: [],
    projects: new Map(),
    unreadableRecordCount: 0,
  }));

  /** Shows records that are already stored. A project whose folder is unknown is at the top level. */
  function addStoredRecords(addedFolders: Folder[], addedProjects: ProjectEntry[]) {
    const state = store.getState();
    const foldersById = new Map(
      [...state.folders, ...addedFolders].map((folder) => [folder.id, folder]),
    );
    const projects = new Map(state.projects);
    for (const project of addedProjects) {
      const isReachable = project.folderId === null || foldersById.has(project.folderId);
      projects.set(project.id, isReachable ? project : { ...project, folderId: null });
    }
    store.setState({ folders: [...foldersById.values()].sort(compareCreationTimes), projects });
  }

  function putProjects(changedProjects: ProjectEntry[]) {
    const projects = new Map(store.getState().projects);
    changedProjects.forEach((project) => projects.set(project.id, project));
    database.write(changedProjects.map((project) => createProjectChange(project.id, project)));
    store.setState({ projects });
  }

  function updateProject(id: string, patch: Partial<ProjectEntry>) {
    const project = store.getState().projects.get(id);
    if (project) {
      putProjects([{ ...project, ...patch }]);
    }
  }

  function deleteProjects(ids: string[]) {
    const projects = new Map(store.getState().projects);
    for (const id of ids) {
      projects.delete(id);
      database.deleteCollection(getContentCollection(id));
    }
    database.write(ids.map((id) => createProjectChange(id, undefined)));
    store.setState({ projects });
  }

  const actions = {
    createProject({ name, folderId }: Pick<Project, 'name' | 'folderId'>): Project {
      const project: Project = {
        ...createRecordMetadata(),
        name,
        folderId,
        camera: WORLD_CAMERA,
        mapType: 'standard',
      };
      putProjects([{ ...project, summary: EMPTY_SUMMARY }]);
      return project;
    },
    renameProject(id: string, name: string) {
      updateProject(id, { name, updatedAt: new Date().toISOString() });
    },
    moveProject(id: string, folderId: string | null) {
      updateProject(id, { folderId });
    },
    /** Keeps `updatedAt`. Ignores a camera that is not a valid position. */
    setProjectView(id: string, { camera, mapType }: Partial<Pick<Project, 'camera' | 'mapType'>>) {
      updateProject(id, { ...(isCamera(camera) && { camera }), ...(mapType && { mapType }) });
    },
    deleteProject(id: string) {
      deleteProjects([id]);
    },
    createFolder(name: string): Folder {
      const folder = { ...createRecordMetadata(), name };
      database.write([createFolderChange(folder.id, folder)]);
      store.setState(({ folders }) => ({ folders: [...folders, folder] }));
      return folder;
    },
    renameFolder(id: string, name: string) {
      const { folders } = store.getState();
      const previousFolder = folders.find((folder) => folder.id === id);
      if (previousFolder) {
        const renamedFolder = { ...previousFolder, name, updatedAt: new Date().toISOString() };
        database.write([createFolderChange(id, renamedFolder)]);
        store.setState({
          folders: folders.map((folder) => (folder.id === id ? renamedFolder : folder)),
        });
      }
    },
    deleteFolder(id: string, projectAction: 'moveProjects' | 'deleteProjects') {
      const { folders, projects } = store.getState();
      const folderProjects = [...projects.values()].filter(({ folderId }) => folderId === id);
      if (projectAction === 'moveProjects') {
        putProjects(folderProjects.map((project) => ({ ...project, folderId: null })));
      } else {
        deleteProjects(folderProjects.map((project) => project.id));
      }
      database.write([createFolderChange(id, undefined)]);
      store.setState({ folders: folders.filter((folder) => folder.id !== id) });
    },
  };

  return { store, actions, addStoredRecords, updateProject };
}

export function createRecordMetadata(): Pick<Project, 'id' | 'createdAt' | 'updatedAt'> {
  const now = new Date().toISOString();
  return { id: createId(), createdAt: now, updatedAt: now };
}

function compareCreationTimes(first: Folder, second: Folder): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}
