import type { KeyValueStorage } from '../services/storage';
import { KeyIndex } from './keyIndex';
import { FORMAT_VERSION, FORMAT_VERSION_KEY } from './keys';
import { readValues } from './readValues';

const MAX_REMOVED_KEY_COUNT = 900;

export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`The stored format version is ${version}; this release reads ${FORMAT_VERSION}.`);
  }
}

/** A storage whose format version has been checked and whose keys have been indexed. */
export interface RecordStore {
  readonly storage: KeyValueStorage;
  readonly index: KeyIndex;
  versionState: 'missing' | 'stored' | 'damaged';
}

/** Writes nothing. Rejects with `NewerFormatError` for the store of a later release. */
export async function openRecordStore(storage: KeyValueStorage): Promise<RecordStore> {
  const keys = await storage.getAllKeys();
  const versionState = keys.includes(FORMAT_VERSION_KEY) ? await checkVersion(storage) : 'missing';
  return { storage, index: new KeyIndex(keys), versionState };
}

async function checkVersion(storage: KeyValueStorage): Promise<'stored' | 'damaged'> {
  const [version] = await readValues(storage, [FORMAT_VERSION_KEY]);
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new NewerFormatError(version);
  }
  return version === FORMAT_VERSION ? 'stored' : 'damaged';
}

/** Stores all `entries` or none. The first write to a new store also records the format version. */
export async function writeEntries(
  store: RecordStore,
  entries: Record<string, string>,
): Promise<void> {
  if (store.versionState === 'missing') {
    await store.storage.setMany({ ...entries, [FORMAT_VERSION_KEY]: String(FORMAT_VERSION) });
    store.versionState = 'stored';
  } else {
    await store.storage.setMany(entries);
  }
}

export async function removeGarbage({ storage, index }: RecordStore): Promise<void> {
  while (index.garbageKeys.length > 0) {
    const keys = index.garbageKeys.slice(0, MAX_REMOVED_KEY_COUNT);
    await storage.removeMany(keys);
    index.garbageKeys.splice(0, keys.length);
  }
}
