import type { Draft } from '../model/draft';
import type { Marker } from '../model/marker';
import type { ProjectEdit } from '../model/projectDocument';
import { createThumbnail, type ProjectSummary } from '../model/projectSummary';
import type { Shape } from '../model/shape';
import {
  createDraftChange,
  createFeatureChanges,
  readContentRecords,
  type ContentRecords,
} from './contentRecords';
import type { Database } from './database';
import { isDraft, isMarker, isShape } from './featureGuards';
import { MarkerTable } from './markerTable';
import { ShapeTable } from './shapeTable';
import type { RecordChange } from './transaction';

const NO_RECORDS: ContentRecords = {
  shapes: [],
  markerChunks: [],
  draft: null,
  unreadableRecordCount: 0,
};

interface FeatureTable<Feature> {
  readonly features: ReadonlyMap<string, Feature>;
  put(feature: Feature): void;
  delete(feature: Feature): void;
}

/** A project's content in memory. Each mutation returns the record changes that store it. */
export class ProjectContent {
  readonly projectId: string;
  readonly shapes: ReadonlyMap<string, Shape>;
  readonly markers: ReadonlyMap<string, Marker>;
  readonly unreadableRecordCount: number;
  private readonly shapeTable: ShapeTable;
  private readonly markerTable: MarkerTable;
  private draft: Draft | null;

  constructor(projectId: string, records = NO_RECORDS) {
    this.projectId = projectId;
    this.shapeTable = new ShapeTable(records.shapes);
    this.markerTable = new MarkerTable(records.markerChunks);
    this.shapes = this.shapeTable.features;
    this.markers = this.markerTable.features;
    this.draft = records.draft;
    this.unreadableRecordCount = records.unreadableRecordCount;
  }

  /** Deletes first, then puts. Throws, and changes nothing, if a feature would not read back. */
  applyEdit(edit: ProjectEdit): { inverse: ProjectEdit; changes: RecordChange[] } {
    const { putShapes = [], deleteShapeIds = [], putMarkers = [], deleteMarkerIds = [] } = edit;
    if (!putShapes.every(isShape) || !putMarkers.every(isMarker)) {
      throw new TypeError('edit.putShapes or edit.putMarkers holds an invalid feature.');
    }
    const shapeEdit = editTable(this.shapeTable, putShapes, deleteShapeIds);
    const markerEdit = editTable(this.markerTable, putMarkers, deleteMarkerIds);
    return {
      inverse: {
        putShapes: shapeEdit.previousFeatures,
        deleteShapeIds: shapeEdit.addedIds,
        putMarkers: markerEdit.previousFeatures,
        deleteMarkerIds: markerEdit.addedIds,
      },
      changes: [
        ...createFeatureChanges(this.projectId, 'shape', this.shapeTable.finishEdit()),
        ...createFeatureChanges(this.projectId, 'markers', this.markerTable.finishEdit()),
      ],
    };
  }

  getDraft(): Draft | null {
    return this.draft;
  }

  setDraft(draft: Draft | null): RecordChange[] {
    if (draft === this.draft) {
      return [];
    }
    if (draft !== null && !isDraft(draft)) {
      throw new TypeError('draft is invalid.');
    }
    this.draft = draft;
    return [createDraftChange(this.projectId, draft)];
  }

  getSummary(): ProjectSummary {
    return {
      shapeCount: this.shapes.size,
      markerCount: this.markers.size,
      ...this.shapeTable.getSums(),
      thumbnail: createThumbnail(this.shapes.values(), this.markers.values()),
    };
  }
}

export async function loadProjectContent(
  database: Database,
  projectId: string,
): Promise<ProjectContent> {
  return new ProjectContent(projectId, await readContentRecords(database, projectId));
}

function editTable<Feature extends { id: string }>(
  table: FeatureTable<Feature>,
  putFeatures: readonly Feature[],
  deleteIds: readonly string[],
): { previousFeatures: Feature[]; addedIds: string[] } {
  const previousFeatures: Feature[] = [];
  const addedIds: string[] = [];
  const changedIds = new Set<string>();

  function recordPreviousState(id: string) {
    if (changedIds.has(id)) {
      return;
    }
    changedIds.add(id);
    const previousFeature = table.features.get(id);
    if (previousFeature) {
      previousFeatures.push(previousFeature);
    } else {
      addedIds.push(id);
    }
  }

  for (const id of deleteIds) {
    const feature = table.features.get(id);
    if (feature) {
      recordPreviousState(id);
      table.delete(feature);
    }
  }
  for (const feature of putFeatures) {
    recordPreviousState(feature.id);
    table.put(feature);
  }
  return { previousFeatures, addedIds };
}
