import { createId } from './id';

/** The fields that a shape or marker gains when it joins a project. */
export interface FeatureMetadata {
  id: string;
  projectId: string;
  updatedAt: string;
}

export function createFeature<Content extends object>(
  content: Content,
  projectId: string,
  updatedAt = new Date().toISOString(),
): Content & FeatureMetadata {
  return { ...content, id: createId(), projectId, updatedAt };
}
