import { useStore } from 'zustand';
import type { SaveStatus } from './createStores';
import { useStores } from './StoresProvider';

export function useSaveStatus<Selection>(selector: (status: SaveStatus) => Selection): Selection {
  return useStore(useStores().saveStatus, selector);
}

export function useRetrySave(): () => Promise<void> {
  return useStores().save;
}
