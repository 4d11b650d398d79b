import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { getUnpaddedCamera } from '../../../geometry/camera';
import { completeDraft } from '../../../stores/editor/draftActions';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { closeSheet } from '../../../stores/editor/selectionActions';

/** Opens Export. A draft looks finished but would be left out, so it asks about one first. */
export function ExportButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useEditor();
  const hasDraft = useEditorState((state) => state.draftShape !== null);
  const [isAsking, setIsAsking] = useState(false);

  function openExport(): void {
    setIsAsking(false);
    closeSheet(editor);
    navigation.navigate('Export', {
      projectId: editor.document.projectId,
      camera: getUnpaddedCamera(editor.camera.getViewport()),
    });
  }

  function saveAndOpenExport(): void {
    completeDraft(editor);
    openExport();
  }

  return (
    <>
      <IconButton
        icon={Share}
        variant="floating"
        accessibilityLabel={t('imageExport.title')}
        onPress={hasDraft ? () => setIsAsking(true) : openExport}
      />
      {isAsking && (
        <Dialog
          title={t('editor.exportDraft.title')}
          message={t('editor.exportDraft.message')}
          actions={[
            { label: t('editor.exportDraft.save'), variant: 'primary', onPress: saveAndOpenExport },
            { label: t('editor.exportDraft.skip'), onPress: openExport },
            { label: t('common.cancel'), variant: 'text', onPress: () => setIsAsking(false) },
          ]}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
