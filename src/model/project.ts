import type { Camera } from '../geometry/types';

export interface Folder {
  id: string;
  name: string;
  createdAt: string;
  updatedAt: string;
}

export type MapType = 'standard' | 'satellite';

export interface Project {
  id: string;
  name: string;
  folderId: string | null;
  camera: Camera;
  mapType: MapType;
  createdAt: string;
  updatedAt: string;
}

/**
 * The camera of a new project. The editor replaces it with the bounds of the project's features
 * or, in an empty project, with the device location.
 */
export const WORLD_CAMERA: Camera = { lat: 30, lng: 10, zoom: 3 };
