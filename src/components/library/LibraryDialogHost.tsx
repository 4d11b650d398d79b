import { useTranslation } from 'react-i18next';
import { useLibraryActions } from '../../stores/libraryStore';
import { DeleteFolderDialog } from './DeleteFolderDialog';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { FolderMenu } from './FolderMenu';
import type { LibraryDialog } from './libraryDialog';
import { MoveProjectMenu } from './MoveProjectMenu';
import { NameDialog } from './NameDialog';
import { NewProjectDialog } from './NewProjectDialog';
import { ProjectMenu } from './ProjectMenu';
import { useMoveProject } from './useMoveProject';

interface LibraryDialogHostProps {
  dialog: LibraryDialog;
  /** Receives the dialog that follows, or null. */
  onChange(dialog: LibraryDialog | null): void;
}

export function LibraryDialogHost({ dialog, onChange }: LibraryDialogHostProps) {
  const { t } = useTranslation();
  const { createFolder, renameFolder, renameProject } = useLibraryActions();
  const moveProject = useMoveProject();
  const close = () => onChange(null);

  switch (dialog.type) {
    case 'newProject':
      return <NewProjectDialog initialFolderId={dialog.folderId} onClose={close} />;
    case 'projectMenu':
      return <ProjectMenu project={dialog.project} onOpenDialog={onChange} onClose={close} />;
    case 'renameProject':
      return (
        <NameDialog
          title={t('library.renameProject')}
          subject="project"
          currentName={dialog.project.name}
          onSubmit={(name) => renameProject(dialog.project.id, name)}
          onClose={close}
        />
      );
    case 'moveProject':
      return <MoveProjectMenu project={dialog.project} onOpenDialog={onChange} onClose={close} />;
    case 'deleteProject':
      return <DeleteProjectDialog project={dialog.project} onClose={close} />;
    case 'newFolder':
      return (
        <NameDialog
          title={t('library.newFolder')}
          subject="folder"
          onSubmit={(name) => {
            const folder = createFolder(name);
            if (dialog.project) {
              moveProject(dialog.project, folder);
            }
          }}
          onClose={close}
        />
      );
    case 'folderMenu':
      return <FolderMenu folder={dialog.folder} onOpenDialog={onChange} onClose={close} />;
    case 'renameFolder':
      return (
        <NameDialog
          title={t('library.renameFolder')}
          subject="folder"
          currentName={dialog.folder.name}
          onSubmit={(name) => renameFolder(dialog.folder.id, name)}
          onClose={close}
        />
      );
    case 'deleteFolder':
      return <DeleteFolderDialog folder={dialog.folder} onClose={close} />;
  }
}
