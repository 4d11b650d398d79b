import {
  createDamageFlagKey,
  createPendingFlagKey,
  createRecordKey,
  createTombstoneKey,
  FLAG_VALUE,
  type RecordAddress,
} from './keys';
import { writeEntries, type RecordStore } from './recordStore';

/** A change writes at most two keys, and a storage call takes fewer than 999. */
const MAX_BATCH_CHANGE_COUNT = 400;
const MAX_BATCH_TEXT_LENGTH = 1_000_000;

export interface RecordChange extends RecordAddress {
  /** Serialized later, so it must not be mutated. Undefined deletes the record. */
  value: unknown;
}

interface SerializedChange {
  address: RecordAddress;
  text: string | null;
}

/**
 * An atomic write of any size. Changes that fit in one batch are one `setMany`. More are staged
 * under new keys beside a pending flag, and removing that flag commits them.
 */
export class Transaction {
  private readonly store: RecordStore;
  private readonly revision: number;
  private readonly stagedKeys: string[] = [];
  private batch: SerializedChange[] = [];
  private batchTextLength = 0;

  constructor(store: RecordStore) {
    this.store = store;
    this.revision = store.index.allocateRevision();
  }

  async add(changes: RecordChange[]): Promise<void> {
    for (const { value, ...address } of changes) {
      if (
        this.batch.length >= MAX_BATCH_CHANGE_COUNT ||
        this.batchTextLength >= MAX_BATCH_TEXT_LENGTH
      ) {
        await this.stageBatch();
      }
      const text = value === undefined ? null : JSON.stringify(value);
      this.batch.push({ address, text });
      this.batchTextLength += text?.length ?? 0;
    }
  }

  async commit(): Promise<void> {
    if (this.stagedKeys.length > 0) {
      await this.stageBatch();
      await this.store.storage.removeMany([createPendingFlagKey(this.revision)]);
      this.store.index.addCommittedKeys(this.stagedKeys);
      return;
    }
    const entries = this.createEntries({ overwritesInPlace: true });
    await writeEntries(this.store, entries);
    this.store.index.addCommittedKeys(Object.keys(entries));
  }

  /** Call after a failure, to hand the staged keys to garbage collection. */
  abort(): void {
    if (this.stagedKeys.length > 0) {
      this.store.index.addGarbageKeys([...this.stagedKeys, createPendingFlagKey(this.revision)]);
    }
  }

  private async stageBatch(): Promise<void> {
    const entries = this.createEntries({ overwritesInPlace: false });
    await writeEntries(this.store, {
      ...entries,
      [createPendingFlagKey(this.revision)]: FLAG_VALUE,
    });
    this.stagedKeys.push(...Object.keys(entries));
    this.batch = [];
    this.batchTextLength = 0;
  }

  private createEntries({ overwritesInPlace }: { overwritesInPlace: boolean }) {
    const entries: Record<string, string> = {};
    for (const { address, text } of this.batch) {
      const currentKey = this.store.index.getKey(address);
      const newKey = createRecordKey(address, this.revision);
      if (text === null) {
        entries[createTombstoneKey(address, this.revision)] = FLAG_VALUE;
      } else if (currentKey && this.store.index.isDamaged(currentKey)) {
        entries[createDamageFlagKey(currentKey, this.revision)] = FLAG_VALUE;
        entries[newKey] = text;
      } else {
        entries[currentKey && overwritesInPlace ? currentKey : newKey] = text;
      }
    }
    return entries;
  }
}
