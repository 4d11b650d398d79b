import type { Draft } from '../model/draft';
import type { Marker } from '../model/marker';
import type { Shape } from '../model/shape';
import type { Database } from './database';
import { isDraft, isMarker, isShape } from './featureGuards';
import type { RecordChange } from './transaction';
import { isArrayOf } from './valueGuards';

const DRAFT_RECORD_NAME = 'draft';

/** Numbered records in ascending order. The value of a damaged one is null. */
export interface ContentRecords {
  shapes: [number, Shape | null][];
  markerChunks: [number, Marker[] | null][];
  draft: Draft | null;
  unreadableRecordCount: number;
}

export function getContentCollection(projectId: string): string {
  return `content:${projectId}`;
}

export function createFeatureChanges(
  projectId: string,
  recordType: 'shape' | 'markers',
  records: [number, unknown][],
): RecordChange[] {
  const collection = getContentCollection(projectId);
  return records.map(([recordNumber, value]) => ({
    collection,
    name: `${recordType}:${recordNumber}`,
    value,
  }));
}

export function createDraftChange(projectId: string, draft: Draft | null): RecordChange {
  return { collection: getContentCollection(projectId), name: DRAFT_RECORD_NAME, value: draft };
}

export async function readContentRecords(
  database: Database,
  projectId: string,
): Promise<ContentRecords> {
  const shapes: ContentRecords['shapes'] = [];
  const markerChunks: ContentRecords['markerChunks'] = [];
  let draft: Draft | null = null;

  function readRecord(name: string, value: unknown): boolean {
    const [recordType, recordNumber] = name.split(':');
    if (recordType === 'shape') {
      const shape = isShape(value) ? value : null;
      shapes.push([Number(recordNumber), shape]);
      return shape !== null;
    }
    if (recordType === 'markers') {
      const markers = isArrayOf(value, isMarker) ? value : null;
      markerChunks.push([Number(recordNumber), markers]);
      return markers !== null;
    }
    if (name === DRAFT_RECORD_NAME && (value === null || isDraft(value))) {
      draft = value;
      return true;
    }
    return false;
  }

  const unreadableRecordCount = await database.readCollection(
    getContentCollection(projectId),
    readRecord,
  );
  shapes.sort(compareRecordNumbers);
  markerChunks.sort(compareRecordNumbers);
  return { shapes, markerChunks, draft, unreadableRecordCount };
}

function compareRecordNumbers(first: [number, unknown], second: [number, unknown]): number {
  return first[0] - second[0];
}
