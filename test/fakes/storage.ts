import type { KeyValueStorage } from '../../src/services/storage';

/** Android's CursorWindow limit. */
const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;
/** Below SQLite's limit on bound variables. */
const MAX_KEY_COUNT = 998;

interface StorageCall {
  method: keyof KeyValueStorage;
  keys: string[];
  /** UTF-8 size of the keys and values of a `setMany`, otherwise 0. */
  byteCount: number;
}

export interface FakeStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** Every call, including those that failed. */
  readonly calls: StorageCall[];
  /** `getMany` and `getAllKeys` reject. */
  failsReads: boolean;
  /** `setMany` and `removeMany` reject. */
  failsWrites: boolean;
  /** Rejects the calls for which it returns true. */
  shouldFail: (call: StorageCall) => boolean;
  /** Lets `callCount` more calls succeed and rejects all later ones, as if the process had ended. */
  interruptAfter(callCount: number): void;
}

/** In-memory storage with Android's limits. Pass another fake's `values` to start from a copy. */
export function createFakeStorage(initialValues: Iterable<[string, string]> = []): FakeStorage {
  const values = new Map(initialValues);
  let remainingCallCount = Infinity;

  async function startCall(method: StorageCall['method'], keys: string[], byteCount = 0) {
    const call = { method, keys, byteCount };
    storage.calls.push(call);
    remainingCallCount -= 1;
    const isRead = method === 'getMany' || method === 'getAllKeys';
    const isDisabled = isRead ? storage.failsReads : storage.failsWrites;
    if (remainingCallCount < 0 || isDisabled || storage.shouldFail(call)) {
      throw new Error(`Injected ${method} failure.`);
    }
    if (keys.length > MAX_KEY_COUNT) {
      throw new Error(`${method} received ${keys.length} keys; the limit is ${MAX_KEY_COUNT}.`);
    }
  }

  const storage: FakeStorage = {
    values,
    calls: [],
    failsReads: false,
    failsWrites: false,
    shouldFail: () => false,
    interruptAfter(callCount) {
      remainingCallCount = callCount;
    },
    async getMany(keys) {
      await startCall('getMany', keys);
      keys.forEach((key) => assertValueSize(key, values.get(key) ?? ''));
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      const pairs = Object.entries(entries);
      const byteCount = pairs.reduce(
        (sum, [key, value]) => sum + Buffer.byteLength(key) + Buffer.byteLength(value),
        0,
      );
      await startCall('setMany', Object.keys(entries), byteCount);
      pairs.forEach(([key, value]) => assertValueSize(key, value));
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      await startCall('removeMany', keys);
      keys.forEach((key) => values.delete(key));
    },
    async getAllKeys() {
      await startCall('getAllKeys', []);
      // SQLite returns keys in index order, not in insertion order.
      return [...values.keys()].sort();
    },
  };
  return storage;
}

function assertValueSize(key: string, value: string) {
  if (Buffer.byteLength(value) > MAX_VALUE_BYTE_COUNT) {
    throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTE_COUNT} bytes.`);
  }
}
