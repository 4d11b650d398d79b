import type { Folder, Project } from '../../model/project';

/** The menu or dialog that is open on Home or in a folder. */
export type LibraryDialog =
  | { type: 'newProject'; folderId: string | null }
  /** `project` is moved into the new folder. */
  | { type: 'newFolder'; project?: Project }
  | { type: 'projectMenu' | 'renameProject' | 'moveProject' | 'deleteProject'; project: Project }
  | { type: 'folderMenu' | 'renameFolder' | 'deleteFolder'; folder: Folder };
