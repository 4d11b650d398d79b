import { createStore } from 'zustand/vanilla';
import { createFeature } from '../model/feature';
import type { KeyValueStorage } from '../services/storage';
import { Database } from '../storage/database';
import { readLibraryRecords } from '../storage/libraryRecords';
import { NewerFormatError } from '../storage/recordStore';
import { addProjects, type LibraryAddition } from './addProjects';
import { createDocumentRegistry } from './documentRegistry';
import { createLibrary, createRecordMetadata } from './library';
import { createSettings } from './settings';

export interface SaveStatus {
  /** True from a failed write until the next successful one. */
  hasUnsavedChanges: boolean;
  failureCount: number;
}

export type Stores = ReturnType<typeof createStores>;

/** Creates the stores and starts loading the library and the settings from `storage`. */
export function createStores(storage: KeyValueStorage) {
  const saveStatus = createStore<SaveStatus>(() => ({ hasUnsavedChanges: false, failureCount: 0 }));
  const database = new Database(storage, (isSaved) =>
    saveStatus.setState(({ failureCount }) => ({
      hasUnsavedChanges: !isSaved,
      failureCount: isSaved ? failureCount : failureCount + 1,
    })),
  );
  const settings = createSettings(database);
  const library = createLibrary(database);
  const documents = createDocumentRegistry(database, library);

  async function load(): Promise<void> {
    try {
      const records = await readLibraryRecords(database);
      settings.setStoredSettings(records.settings);
      library.addStoredRecords(records.folders, records.projects);
      library.store.setState({
        status: 'ready',
        unreadableRecordCount: records.unreadableRecordCount,
      });
    } catch (error) {
      const status = error instanceof NewerFormatError ? 'newerVersion' : 'unreadable';
      library.store.setState({ status });
      return;
    }
    // Resumes the clean-up of an interrupted write.
    await database.save();
  }

  /** Includes unsaved changes. */
  function readProjectContent(id: string) {
    return documents.withDocument(id, (document) => ({
      shapes: [...document.shapes.values()],
      markers: [...document.markers.values()],
      draft: document.getDraft(),
      unreadableRecordCount: document.unreadableRecordCount,
    }));
  }

  async function duplicateProject(id: string, name: string): Promise<void> {
    const { shapes, markers, draft } = await readProjectContent(id);
    const original = library.store.getState().projects.get(id);
    if (!original) {
      throw new Error(`No project has id ${id}.`);
    }
    const project = { ...original, ...createRecordMetadata(), name };
    const copy = {
      project,
      shapes: shapes.map((shape) => createFeature(shape, project.id, shape.updatedAt)),
      markers: markers.map((marker) => createFeature(marker, project.id, marker.updatedAt)),
      draft,
    };
    await addProjects(database, library, { folders: [], projects: [copy] });
  }

  const loaded = load();

  return {
    /** Resolves when the first load has succeeded or failed. */
    loaded,
    library: library.store,
    libraryActions: {
      ...library.actions,
      reload: load,
      readProjectContent,
      duplicateProject,
      async addProjects(addition: LibraryAddition): Promise<void> {
        await loaded;
        await addProjects(database, library, addition);
      },
    },
    settings: settings.store,
    updateSettings: settings.update,
    saveStatus,
    /** Resolves when all changes so far have been saved, or the attempt has failed. */
    save: () => database.save(),
    openDocument: documents.open,
  };
}
