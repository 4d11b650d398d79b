import type { Folder } from '../../model/project';
import type { ProjectEntry } from '../../model/projectSummary';
import { normalizeSearchText } from '../../model/search';

interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type LibraryItem =
  | { type: 'heading'; key: 'folders' | 'projects' }
  | ({ type: 'folder'; key: string; folder: Folder; projectCount: number } & CardPosition)
  | ({ type: 'project'; key: string; project: ProjectEntry; folderName?: string } & CardPosition);

type Projects = ReadonlyMap<string, ProjectEntry>;

// One instance: constructing a collator is slow on Android.
let nameCollator: Intl.Collator | undefined;

export function sortFolders(folders: readonly Folder[]): Folder[] {
  return [...folders].sort((a, b) =>
    (nameCollator ??= new Intl.Collator(undefined, { numeric: true })).compare(a.name, b.name),
  );
}

export function countProjectsByFolder(projects: Projects): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  projects.forEach(({ folderId }) => counts.set(folderId, (counts.get(folderId) ?? 0) + 1));
  return counts;
}

function getCardPosition(index: number, rowCount: number): CardPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** ISO timestamps sort as text. Ties keep their order. */
function compareLastEditedFirst(a: ProjectEntry, b: ProjectEntry): number {
  return Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);
}

function listProjects(
  projects: Projects,
  isListed: (project: ProjectEntry) => boolean,
  folderNames?: ReadonlyMap<string | null, string>,
): LibraryItem[] {
  return Array.from(projects.values())
    .filter(isListed)
    .sort(compareLastEditedFirst)
    .map((project, index, { length }) => ({
      type: 'project',
      key: project.id,
      project,
      folderName: folderNames?.get(project.folderId),
      ...getCardPosition(index, length),
    }));
}

function listFolders(folders: readonly Folder[], projects: Projects): LibraryItem[] {
  const projectCounts = countProjectsByFolder(projects);
  return sortFolders(folders).map((folder, index) => ({
    type: 'folder',
    key: folder.id,
    folder,
    projectCount: projectCounts.get(folder.id) ?? 0,
    ...getCardPosition(index, folders.length),
  }));
}

function addHeading(key: 'folders' | 'projects', items: LibraryItem[]): LibraryItem[] {
  return items.length > 0 ? [{ type: 'heading', key }, ...items] : [];
}

const searchNames = new WeakMap<Folder | ProjectEntry, string>();

function getSearchName(entry: Folder | ProjectEntry): string {
  const searchName = searchNames.get(entry) ?? normalizeSearchText(entry.name);
  searchNames.set(entry, searchName);
  return searchName;
}

/**
 * Lists the folders, then the top-level projects. With a `query`, lists the folders and the
 * projects, from any folder, whose name contains each of its words.
 */
export function getHomeItems(
  folders: readonly Folder[],
  projects: Projects,
  query: string,
): LibraryItem[] {
  const folderNames = new Map<string | null, string>(folders.map(({ id, name }) => [id, name]));
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const isMatch = (entry: Folder | ProjectEntry) =>
    words.every((word) => getSearchName(entry).includes(word));
  const isTopLevel = ({ folderId }: ProjectEntry) => folderId === null;

  return [
    ...addHeading('folders', listFolders(folders.filter(isMatch), projects)),
    ...addHeading(
      'projects',
      listProjects(projects, words.length > 0 ? isMatch : isTopLevel, folderNames),
    ),
  ];
}

export function getFolderItems(projects: Projects, folderId: string): LibraryItem[] {
  return listProjects(projects, (project) => project.folderId === folderId);
}
