import type { Draft } from '../model/draft';
import type { EditListener, ProjectDocument, ProjectEdit } from '../model/projectDocument';
import type { ProjectContent } from '../storage/projectContent';
import type { RecordChange } from '../storage/transaction';

export interface DocumentWriter {
  writeEdit(changes: RecordChange[], edit: ProjectEdit): void;
  writeDraft(changes: RecordChange[], draft: Draft | null): void;
}

export function createProjectDocument(
  content: ProjectContent,
  writer: DocumentWriter,
): ProjectDocument {
  const listeners = new Set<EditListener>();
  return {
    projectId: content.projectId,
    shapes: content.shapes,
    markers: content.markers,
    unreadableRecordCount: content.unreadableRecordCount,
    applyEdit(edit) {
      const { inverse, changes } = content.applyEdit(edit);
      if (changes.length > 0) {
        writer.writeEdit(changes, edit);
        listeners.forEach((listener) => listener(edit, inverse));
      }
      return inverse;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getDraft: () => content.getDraft(),
    setDraft(draft) {
      const changes = content.setDraft(draft);
      if (changes.length > 0) {
        writer.writeDraft(changes, draft);
      }
    },
  };
}
