/**
 * The keys of format version 1. Each key but the version's ends in the revision number of the
 * transaction that created it, so the key list alone tells which records are current.
 * See docs/storage.md.
 */

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';

/** The value of the keys whose presence is their whole meaning. */
export const FLAG_VALUE = 'true';

const TOMBSTONE_PREFIX = 'deleted:';
const DAMAGE_FLAG_PREFIX = 'damaged:';
const PENDING_FLAG_PREFIX = 'pending@';

/** Neither part contains "/" or "@". */
export interface RecordAddress {
  collection: string;
  name: string;
}

export function createRecordKey({ collection, name }: RecordAddress, revision: number): string {
  return `${collection}/${name}@${revision}`;
}

/** The key that deletes earlier revisions of the record at `address`. */
export function createTombstoneKey(address: RecordAddress, revision: number): string {
  return TOMBSTONE_PREFIX + createRecordKey(address, revision);
}

/** The key that excludes `damagedKey` from reading and from garbage collection. */
export function createDamageFlagKey(damagedKey: string, revision: number): string {
  return `${DAMAGE_FLAG_PREFIX}${damagedKey}@${revision}`;
}

/** The key that marks all keys of `revision` as uncommitted. */
export function createPendingFlagKey(revision: number): string {
  return PENDING_FLAG_PREFIX + revision;
}

export function isTombstoneKey(key: string): boolean {
  return key.startsWith(TOMBSTONE_PREFIX);
}

export function isDamageFlagKey(key: string): boolean {
  return key.startsWith(DAMAGE_FLAG_PREFIX);
}

export function isPendingFlagKey(key: string): boolean {
  return key.startsWith(PENDING_FLAG_PREFIX);
}

export function parseDamagedKey(damageFlagKey: string): string {
  return damageFlagKey.slice(DAMAGE_FLAG_PREFIX.length, damageFlagKey.lastIndexOf('@'));
}

/** Returns 0 for a key without a revision. */
export function parseRevision(key: string): number {
  return Number(key.slice(key.lastIndexOf('@') + 1)) || 0;
}

/** Returns null unless `key` is a record key or a tombstone key. */
export function parseAddress(key: string): RecordAddress | null {
  const slashIndex = key.indexOf('/');
  const revisionIndex = key.lastIndexOf('@');
  if (slashIndex < 0 || revisionIndex < slashIndex || isDamageFlagKey(key)) {
    return null;
  }
  return {
    collection: key.slice(isTombstoneKey(key) ? TOMBSTONE_PREFIX.length : 0, slashIndex),
    name: key.slice(slashIndex + 1, revisionIndex),
  };
}
