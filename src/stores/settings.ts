import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import type { Database } from '../storage/database';
import { createSettingsChange } from '../storage/libraryRecords';

export function createSettings(database: Database) {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  /** Holds updates until the stored settings are known, so that defaults never replace them. */
  let deferredPatch: Partial<Settings> | null = {};

  function update(patch: Partial<Settings>) {
    store.setState(patch);
    if (deferredPatch) {
      deferredPatch = { ...deferredPatch, ...patch };
    } else {
      database.write([createSettingsChange(store.getState())]);
    }
  }

  function setStoredSettings(settings: Settings) {
    const patch = deferredPatch ?? {};
    deferredPatch = null;
    store.setState(settings);
    if (Object.keys(patch).length > 0) {
      update(patch);
    }
  }

  return { store, update, setStoredSettings };
}
