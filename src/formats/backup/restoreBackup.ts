import { createId } from '../../model/id';
import type { Folder, Project } from '../../model/project';
import type { TaskOptions } from '../task';
import type { BackupContent, BackupProject } from './backupFormat';
import { isSameContent } from './isSameContent';
import { readBackup, type Backup } from './readBackup';

/** A restored copy's id starts with its original's, by which a later restore finds the copy. */
const COPY_ID_SEPARATOR = '-copy-';
const MAX_ORIGINAL_ID_LENGTH = 40;

interface RestoreTarget {
  folders: readonly Folder[];
  projects: Iterable<Project>;
  readProjectContent(projectId: string): Promise<BackupContent>;
  /** Must add everything or nothing. */
  addProjects(addition: Backup): Promise<void>;
  createCopyName(name: string): string;
}

export interface RestoreCounts {
  addedProjects: number;
  copiedProjects: number;
  skippedProjects: number;
  addedFolders: number;
}

/** Adds what `target` lacks. A project that differs from the one in `target` is added as a copy. */
export async function restoreBackup(
  bytes: Uint8Array,
  target: RestoreTarget,
  options?: TaskOptions,
): Promise<RestoreCounts> {
  const backup = await readBackup(bytes, options);
  const folderIds = new Set(target.folders.map(({ id }) => id));
  const folders = backup.folders.filter(({ id }) => !folderIds.has(id));
  const versionsByOriginalId = groupByOriginalId(target.projects);
  const counts = {
    addedProjects: 0,
    copiedProjects: 0,
    skippedProjects: 0,
    addedFolders: folders.length,
  };

  async function hasIdenticalVersion(item: BackupProject, versions: Project[]): Promise<boolean> {
    for (const { id, name } of versions) {
      // A copy has a name of its own.
      const isRenamed = id === item.project.id && name !== item.project.name;
      if (!isRenamed && isSameContent(item, await target.readProjectContent(id))) {
        return true;
      }
    }
    return false;
  }

  async function* selectProjects(): AsyncGenerator<BackupProject> {
    for await (const item of backup.projects) {
      const { id, name } = item.project;
      const versions = versionsByOriginalId.get(getOriginalId(id)) ?? [];
      if (await hasIdenticalVersion(item, versions)) {
        counts.skippedProjects++;
      } else if (versions.some((version) => version.id === id)) {
        counts.copiedProjects++;
        yield assignProject(item, createCopyId(id), target.createCopyName(name));
      } else {
        counts.addedProjects++;
        yield assignProject(item, id, name);
      }
    }
  }

  await target.addProjects({ folders, projects: selectProjects() });
  return counts;
}

function getOriginalId(projectId: string): string {
  return projectId.split(COPY_ID_SEPARATOR)[0].slice(0, MAX_ORIGINAL_ID_LENGTH);
}

function createCopyId(projectId: string): string {
  return getOriginalId(projectId) + COPY_ID_SEPARATOR + createId();
}

function groupByOriginalId(projects: Iterable<Project>): Map<string, Project[]> {
  const groups = new Map<string, Project[]>();
  for (const project of projects) {
    const originalId = getOriginalId(project.id);
    groups.set(originalId, [...(groups.get(originalId) ?? []), project]);
  }
  return groups;
}

function assignProject(item: BackupProject, projectId: string, name: string): BackupProject {
  const assignProjectId = <Feature extends { projectId: string }>(feature: Feature) =>
    feature.projectId === projectId ? feature : { ...feature, projectId };
  return {
    project: { ...item.project, id: projectId, name },
    shapes: item.shapes.map(assignProjectId),
    markers: item.markers.map(assignProjectId),
    draft: item.draft,
  };
}
