import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/storage';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '../../src/storage/keys';
import { createStores } from '../../src/stores/createStores';
import { SAMPLES } from '../samples/samples';
import { getScenario } from '../scenario';

const SLOW_READ_MS = 4_000;

/** Matches one folder and one shape of the `projects` sample. */
const DAMAGED_RECORD_PATTERN = /"(Summer trip|Orchard)"/;

function openIndexedDb(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: (entries) => setMany(Object.entries(entries), store),
    removeMany: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys<string>(store),
  };
}

function injectFaults(storage: KeyValueStorage, hasDamagedRecords: boolean): KeyValueStorage {
  async function beginRead() {
    if (getScenario().storage === 'unreadable') {
      throw new Error('Simulated read failure.');
    }
    if (getScenario().storage === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
    }
  }

  async function beginWrite() {
    if (getScenario().storage === 'failingWrites') {
      throw new Error('Simulated write failure.');
    }
  }

  function alterValue(key: string, value: string | null) {
    if (key === FORMAT_VERSION_KEY && getScenario().storage === 'newerVersion') {
      return String(FORMAT_VERSION + 1);
    }
    return hasDamagedRecords && value?.match(DAMAGED_RECORD_PATTERN) ? value.slice(0, -9) : value;
  }

  return {
    async getMany(requestedKeys) {
      await beginRead();
      const entries = Object.entries(await storage.getMany(requestedKeys));
      return Object.fromEntries(entries.map(([key, value]) => [key, alterValue(key, value)]));
    },
    getAllKeys: () => beginRead().then(storage.getAllKeys),
    setMany: (entries) => beginWrite().then(() => storage.setMany(entries)),
    removeMany: (removedKeys) => beginWrite().then(() => storage.removeMany(removedKeys)),
  };
}

/** Each sample has its own database, so neither samples nor damage touch a developer's projects. */
export async function openStorage(): Promise<KeyValueStorage> {
  const state = getScenario().storage;
  const isDamaged = state === 'damaged';
  const needsRecords = isDamaged || state === 'newerVersion';
  const sample = getScenario().sample ?? (needsRecords ? 'projects' : undefined);
  const storage = openIndexedDb(`acreline-${sample ?? 'own'}${isDamaged ? '-damaged' : ''}`);
  if (sample && (await storage.getAllKeys()).length === 0) {
    await createStores(storage).libraryActions.addProjects(SAMPLES[sample]());
  }
  return injectFaults(storage, isDamaged);
}
