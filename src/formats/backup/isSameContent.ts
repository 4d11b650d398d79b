import { isObject } from '../../storage/valueGuards';
import type { BackupContent } from './backupFormat';

/** A restored copy has another `projectId`, and a reverted edit leaves another `updatedAt`. */
const IGNORED_KEYS = new Set(['projectId', 'updatedAt']);

/** A draft that exists only locally is no reason to add a copy without it. */
export function isSameContent(backup: BackupContent, local: BackupContent): boolean {
  return (
    areSameFeatures(backup.shapes, local.shapes) &&
    areSameFeatures(backup.markers, local.markers) &&
    (backup.draft === null || isDeepEqual(backup.draft, local.draft))
  );
}

/** Ignores the order, which deleting a feature and undoing that can change. */
function areSameFeatures<Feature extends { id: string }>(first: Feature[], second: Feature[]) {
  const featuresById = new Map(second.map((feature) => [feature.id, feature]));
  return (
    first.length === second.length &&
    first.every((feature) => isDeepEqual(feature, featuresById.get(feature.id)))
  );
}

function isDeepEqual(first: unknown, second: unknown): boolean {
  if (!isObject(first) || !isObject(second)) {
    return first === second;
  }
  const keys = Object.keys(first);
  return (
    keys.length === Object.keys(second).length &&
    keys.every((key) => IGNORED_KEYS.has(key) || isDeepEqual(first[key], second[key]))
  );
}
