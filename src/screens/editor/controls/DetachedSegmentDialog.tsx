import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import {
  resolveDetachedSegment,
  type DetachedSegmentChoice,
} from '../../../stores/editor/draftActions';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';

/** Asks what a stroke that does not continue the draft is meant to be. */
export function DetachedSegmentDialog() {
  const { t } = useTranslation();
  const editor = useEditor();
  const isOpen = useEditorState((state) => state.detachedSegment !== null);
  const canSaveDraft = useEditorState((state) => state.draftShape !== null);
  const createHandler = (choice: DetachedSegmentChoice) => () =>
    resolveDetachedSegment(editor, choice);
  return (
    isOpen && (
      <Dialog
        title={t('editor.detached.title')}
        message={t('editor.detached.message')}
        actions={[
          {
            label: t(canSaveDraft ? 'editor.detached.saveAndStart' : 'editor.detached.startAgain'),
            variant: 'primary',
            onPress: createHandler('startNewShape'),
          },
          { label: t('editor.detached.continue'), onPress: createHandler('continueDraft') },
          { label: t('common.cancel'), variant: 'text', onPress: createHandler('discardSegment') },
        ]}
        onClose={createHandler('discardSegment')}
      />
    )
  );
}
