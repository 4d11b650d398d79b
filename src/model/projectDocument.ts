import type { Draft } from './draft';
import type { Marker } from './marker';
import type { Shape } from './shape';

/** One atomic change. A `put` adds a feature, or replaces the one with the same id. */
export interface ProjectEdit {
  putShapes?: readonly Shape[];
  deleteShapeIds?: readonly string[];
  putMarkers?: readonly Marker[];
  deleteMarkerIds?: readonly string[];
}

/** The `put` lists of `inverse` hold the previous values of replaced and deleted features. */
export type EditListener = (edit: ProjectEdit, inverse: ProjectEdit) => void;

/**
 * The content of an open project. Features are immutable. The maps are updated in place, so that
 * the cost of an edit does not depend on the project's size. Changes are saved automatically, and
 * those made in one tick are committed together.
 */
export interface ProjectDocument {
  readonly projectId: string;
  /** In drawing order. */
  readonly shapes: ReadonlyMap<string, Shape>;
  readonly markers: ReadonlyMap<string, Marker>;
  /** Stored records of this project that could not be read and were left untouched. */
  readonly unreadableRecordCount: number;
  /** Applies `edit` and sets the project's `updatedAt`. Returns the edit that reverts it. */
  applyEdit(edit: ProjectEdit): ProjectEdit;
  /** Calls `listener` synchronously after each edit. Returns the unsubscribe function. */
  subscribe(listener: EditListener): () => void;
  getDraft(): Draft | null;
  setDraft(draft: Draft | null): void;
}
