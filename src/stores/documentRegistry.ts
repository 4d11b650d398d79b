import type { ProjectDocument } from '../model/projectDocument';
import type { Database } from '../storage/database';
import { loadProjectContent } from '../storage/projectContent';
import { createProjectDocument } from './createProjectDocument';
import type { Library } from './library';

export interface DocumentHandle {
  /** Rejects if the project does not exist or the storage fails. */
  document: Promise<ProjectDocument>;
  /** Call once. The document leaves memory when its last handle is released. */
  release(): void;
}

interface OpenProject {
  document: Promise<ProjectDocument>;
  handleCount: number;
}

/** Keeps at most one open document per project, because each one allocates record numbers. */
export function createDocumentRegistry(database: Database, library: Library) {
  const openProjects = new Map<string, OpenProject>();

  library.store.subscribe(({ projects }) => {
    for (const projectId of openProjects.keys()) {
      if (!projects.has(projectId)) {
        openProjects.delete(projectId);
      }
    }
  });

  function open(projectId: string): DocumentHandle {
    const project = openProjects.get(projectId) ?? startLoading(projectId);
    project.handleCount += 1;
    return {
      document: project.document,
      release() {
        // Deferred, so that components can still save in the tick in which they unmount.
        void Promise.resolve().then(() => {
          project.handleCount -= 1;
          if (project.handleCount === 0) {
            close(projectId, project);
          }
        });
      },
    };
  }

  /** Opens the project for the duration of `operation`. */
  async function withDocument<Result>(
    projectId: string,
    operation: (document: ProjectDocument) => Result,
  ): Promise<Result> {
    const handle = open(projectId);
    try {
      return operation(await handle.document);
    } finally {
      handle.release();
    }
  }

  function startLoading(projectId: string): OpenProject {
    const project: OpenProject = {
      document: loadDocument(projectId, () => openProjects.get(projectId) === project),
      handleCount: 0,
    };
    project.document.catch(() => close(projectId, project));
    openProjects.set(projectId, project);
    return project;
  }

  function close(projectId: string, project: OpenProject) {
    if (openProjects.get(projectId) === project) {
      openProjects.delete(projectId);
    }
  }

  async function loadDocument(projectId: string, isOpen: () => boolean): Promise<ProjectDocument> {
    if (!library.store.getState().projects.has(projectId)) {
      throw new Error(`No project has id ${projectId}.`);
    }
    const content = await loadProjectContent(database, projectId);
    return createProjectDocument(content, {
      writeEdit(changes, edit) {
        if (isOpen()) {
          database.write(changes);
          library.updateProject(projectId, {
            summary: content.getSummary(),
            updatedAt: new Date().toISOString(),
          });
        } else {
          replayChange(projectId, (document) => document.applyEdit(edit));
        }
      },
      writeDraft(changes, draft) {
        if (isOpen()) {
          database.write(changes);
        } else {
          replayChange(projectId, (document) => document.setDraft(draft));
        }
      },
    });
  }

  /**
   * A closed document can still be changed, by Undo in a toast for example. Its record numbers may
   * be out of date by then, so the change goes to the project's current document.
   */
  function replayChange(projectId: string, change: (document: ProjectDocument) => void) {
    // This rejects when the project has been deleted or cannot be read, and nothing can be changed.
    withDocument(projectId, change).catch(() => {});
  }

  return { open, withDocument };
}
