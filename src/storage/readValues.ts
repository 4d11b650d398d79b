import type { KeyValueStorage } from '../services/storage';

const MAX_READ_KEY_COUNT = 200;

/** Never stored. Reading it tells a failing storage from a single unreadable value. */
const PROBE_KEY = 'probe';

/**
 * Returns the parsed JSON value of each key, or undefined where that value is unreadable. Rejects
 * when the storage as a whole fails.
 */
export async function readValues(storage: KeyValueStorage, keys: string[]): Promise<unknown[]> {
  const values: unknown[] = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += MAX_READ_KEY_COUNT) {
    const batchKeys = keys.slice(startIndex, startIndex + MAX_READ_KEY_COUNT);
    values.push(...(await readBatch(storage, batchKeys)));
  }
  return values;
}

async function readBatch(storage: KeyValueStorage, keys: string[]): Promise<unknown[]> {
  try {
    return await getValues(storage, keys);
  } catch {
    // One oversized value or corrupt database page rejects the whole call.
    const values: unknown[] = [];
    for (const key of keys) {
      values.push(await readSingleValue(storage, key));
    }
    return values;
  }
}

async function readSingleValue(storage: KeyValueStorage, key: string): Promise<unknown> {
  try {
    const [value] = await getValues(storage, [key]);
    return value;
  } catch {
    await storage.getMany([PROBE_KEY]);
    return undefined;
  }
}

async function getValues(storage: KeyValueStorage, keys: string[]): Promise<unknown[]> {
  const texts = await storage.getMany(keys);
  return keys.map((key) => parseJson(texts[key]));
}

function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
