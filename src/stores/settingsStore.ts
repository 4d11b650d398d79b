import { useStore, type StoreApi } from 'zustand';
import type { Settings } from '../model/settings';
import { useLibrary } from './libraryStore';
import { useStores } from './StoresProvider';

/** For reading the settings outside a render. Changes go through `useUpdateSettings`. */
export function useSettingsStore(): StoreApi<Settings> {
  return useStores().settings;
}

export function useSettings<Selection>(selector: (settings: Settings) => Selection): Selection {
  return useStore(useSettingsStore(), selector);
}

export function useUpdateSettings(): (patch: Partial<Settings>) => void {
  return useStores().updateSettings;
}

/** Also true when loading has failed, in which case the defaults apply. */
export function useAreSettingsLoaded(): boolean {
  return useLibrary(({ status }) => status !== 'loading');
}
