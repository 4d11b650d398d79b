import type { KeyValueStorage } from '../services/storage';
import { readValues } from './readValues';
import { openRecordStore, removeGarbage, type RecordStore } from './recordStore';
import { Transaction, type RecordChange } from './transaction';

/** Takes a record's parsed value, or undefined if it has none. Returns false if it is damaged. */
export type RecordReader = (name: string, value: unknown) => boolean;

export type BulkWriter = (addChanges: (changes: RecordChange[]) => Promise<void>) => Promise<void>;

/**
 * JSON records in named collections. Storage access is serialized. A change stays in memory, and
 * visible to reads, until it has been saved.
 */
export class Database {
  private readonly storage: KeyValueStorage;
  private readonly onSaveResult: (isSaved: boolean) => void;
  private readonly unsavedChanges = new Map<string, RecordChange>();
  private store: RecordStore | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();
  private queuedSave: Promise<void> | null = null;

  constructor(storage: KeyValueStorage, onSaveResult: (isSaved: boolean) => void) {
    this.storage = storage;
    this.onSaveResult = onSaveResult;
  }

  /** Returns whether the format version record is damaged. Rejects as `openRecordStore` does. */
  checkVersionDamage(): Promise<boolean> {
    return this.enqueue(async (store) => store.versionState === 'damaged');
  }

  /** Passes each record of `collection` to `readRecord`. Returns the number of damaged ones. */
  readCollection(collection: string, readRecord: RecordReader): Promise<number> {
    return this.enqueue(async ({ index }) => {
      const keysByName = index.getKeysByName(collection);
      const storedValues = await readValues(this.storage, [...keysByName.values()]);
      const valuesByName = new Map(
        [...keysByName.keys()].map((name, nameIndex) => [name, storedValues[nameIndex]]),
      );
      for (const { name, value } of this.getUnsavedChanges(collection)) {
        if (value === undefined) {
          valuesByName.delete(name);
        } else {
          valuesByName.set(name, value);
        }
      }
      let damagedCount = 0;
      valuesByName.forEach((value, name) => {
        if (!readRecord(name, value)) {
          index.markDamaged({ collection, name });
          damagedCount += 1;
        }
      });
      return damagedCount;
    });
  }

  /** Saves `changes` in one transaction with the other changes of this tick. */
  write(changes: RecordChange[]): void {
    for (const change of changes) {
      this.unsavedChanges.set(getChangeId(change), change);
    }
    void this.save();
  }

  deleteCollection(collection: string): void {
    const storedNames = this.store?.index.getKeysByName(collection).keys() ?? [];
    const unsavedNames = this.getUnsavedChanges(collection).map(({ name }) => name);
    const names = [...storedNames, ...unsavedNames];
    this.write(names.map((name) => ({ collection, name, value: undefined })));
  }

  /** Tries to save all unsaved changes and to remove garbage. Never rejects. */
  save(): Promise<void> {
    this.queuedSave ??= this.enqueueTask(async () => {
      this.queuedSave = null;
      await this.saveUnsavedChanges().catch(() => this.onSaveResult(false));
      if (this.store) {
        // Garbage is invisible, and the next write or start-up removes what is left.
        await removeGarbage(this.store).catch(() => {});
      }
    });
    return this.queuedSave;
  }

  /**
   * Stores all the new records that `writeChanges` adds, or none. They are not kept in memory.
   * Other reads and writes proceed while `writeChanges` waits.
   */
  async writeInBulk(writeChanges: BulkWriter): Promise<void> {
    const transaction = await this.enqueue(async (store) => {
      // An unsaved deletion must not outrank a record that this transaction adds again.
      await this.saveUnsavedChanges();
      return new Transaction(store);
    });
    try {
      await writeChanges((changes) => this.enqueue(() => transaction.add(changes)));
      await this.enqueue(() => transaction.commit());
    } catch (error) {
      transaction.abort();
      throw error;
    } finally {
      await this.save();
    }
  }

  private async saveUnsavedChanges(): Promise<void> {
    if (this.unsavedChanges.size === 0) {
      return;
    }
    const transaction = new Transaction(await this.openStore());
    const changes = [...this.unsavedChanges.values()];
    try {
      await transaction.add(changes);
      await transaction.commit();
    } catch (error) {
      transaction.abort();
      throw error;
    }
    for (const change of changes) {
      // A record that changed again during the write stays unsaved.
      if (this.unsavedChanges.get(getChangeId(change)) === change) {
        this.unsavedChanges.delete(getChangeId(change));
      }
    }
    this.onSaveResult(true);
  }

  private getUnsavedChanges(collection: string): RecordChange[] {
    return [...this.unsavedChanges.values()].filter((change) => change.collection === collection);
  }

  private async openStore(): Promise<RecordStore> {
    this.store ??= await openRecordStore(this.storage);
    return this.store;
  }

  private enqueue<Result>(task: (store: RecordStore) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => task(await this.openStore()));
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.then(
      () => {},
      () => {},
    );
    return result;
  }
}

function getChangeId({ collection, name }: RecordChange): string {
  return `${collection}/${name}`;
}
