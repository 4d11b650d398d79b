import {
  isDamageFlagKey,
  isPendingFlagKey,
  isTombstoneKey,
  parseAddress,
  parseDamagedKey,
  parseRevision,
  type RecordAddress,
} from './keys';

/** Tracks the current key of each record, and the stored keys that are no longer needed. */
export class KeyIndex {
  /** In removal order: a tombstone or pending flag follows the keys that it hides. */
  readonly garbageKeys: string[] = [];
  private readonly damagedKeys = new Set<string>();
  private readonly collections = new Map<string, Map<string, string>>();
  private lastRevision = 0;

  constructor(storedKeys: string[]) {
    const pendingFlagKeys = storedKeys.filter(isPendingFlagKey);
    const pendingRevisions = new Set(pendingFlagKeys.map(parseRevision));
    const committedKeys: string[] = [];
    for (const key of storedKeys) {
      const revision = parseRevision(key);
      this.lastRevision = Math.max(this.lastRevision, revision);
      if (!pendingRevisions.has(revision)) {
        committedKeys.push(key);
      } else if (!isPendingFlagKey(key)) {
        this.garbageKeys.push(key);
      }
    }
    this.addGarbageKeys(pendingFlagKeys);
    this.addCommittedKeys(committedKeys);
  }

  allocateRevision(): number {
    this.lastRevision += 1;
    return this.lastRevision;
  }

  getKey({ collection, name }: RecordAddress): string | undefined {
    return this.collections.get(collection)?.get(name);
  }

  getKeysByName(collection: string): ReadonlyMap<string, string> {
    return this.collections.get(collection) ?? new Map();
  }

  /** Notes that the record's current value could not be read and must not be overwritten. */
  markDamaged(address: RecordAddress): void {
    const key = this.getKey(address);
    if (key) {
      this.damagedKeys.add(key);
    }
  }

  isDamaged(key: string): boolean {
    return this.damagedKeys.has(key);
  }

  addGarbageKeys(keys: string[]): void {
    keys.forEach((key) => this.garbageKeys.push(key));
  }

  /** `keys` may be in any order. */
  addCommittedKeys(keys: string[]): void {
    const retainedKeys = new Set(keys.filter(isDamageFlagKey).map(parseDamagedKey));
    for (const key of keys) {
      const supersededKey = retainedKeys.has(key) ? undefined : this.addKey(key);
      if (supersededKey && !retainedKeys.has(supersededKey)) {
        this.garbageKeys.push(supersededKey);
      }
    }
    keys.filter(isTombstoneKey).forEach((key) => this.applyTombstone(key));
  }

  /** Keeps the later of `key` and the record's current key, and returns the other. */
  private addKey(key: string): string | undefined {
    const address = parseAddress(key);
    if (!address) {
      return undefined;
    }
    const keysByName = this.collections.get(address.collection) ?? new Map<string, string>();
    const currentKey = keysByName.get(address.name);
    if (currentKey === key) {
      return undefined;
    }
    if (currentKey && parseRevision(currentKey) > parseRevision(key)) {
      return key;
    }
    this.collections.set(address.collection, keysByName.set(address.name, key));
    return currentKey;
  }

  private applyTombstone(key: string): void {
    const address = parseAddress(key);
    if (address && this.getKey(address) === key) {
      this.collections.get(address.collection)?.delete(address.name);
      this.garbageKeys.push(key);
    }
  }
}
