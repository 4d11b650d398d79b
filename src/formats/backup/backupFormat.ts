/** The backup format. See docs/file-formats.md. */

import type { Draft } from '../../model/draft';
import type { Marker } from '../../model/marker';
import type { Project } from '../../model/project';
import type { Shape } from '../../model/shape';

export const BACKUP_VERSION = 1;
export const MANIFEST_PATH = 'acreline-backup.json';

export interface BackupManifest {
  version: number;
  createdAt: string;
  partCounts: Record<PartDirectory, number>;
}

export type PartDirectory = 'folders' | 'projects';

/** `partNumber` starts at 1. */
export function createPartPath(directory: PartDirectory, partNumber: number): string {
  return `${directory}/${partNumber}.json`;
}

export interface BackupContent {
  shapes: Shape[];
  markers: Marker[];
  draft: Draft | null;
}

export interface BackupProject extends BackupContent {
  project: Project;
}
