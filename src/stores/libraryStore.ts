import { useStore } from 'zustand';
import type { ProjectEntry } from '../model/projectSummary';
import type { Stores } from './createStores';
import type { LibraryState } from './library';
import { useStores } from './StoresProvider';

export function useLibrary<Selection>(selector: (state: LibraryState) => Selection): Selection {
  return useStore(useStores().library, selector);
}

export function useProject(projectId: string): ProjectEntry | undefined {
  return useLibrary(({ projects }) => projects.get(projectId));
}

export function useLibraryActions(): Stores['libraryActions'] {
  return useStores().libraryActions;
}
