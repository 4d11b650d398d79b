import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/toast';
import { parseCoordinates } from '../../../geometry/parseCoordinates';
import { goToPosition } from '../../../stores/editor/cameraActions';
import { useEditor } from '../../../stores/editor/editorContext';
import { addMarker } from '../../../stores/editor/featureActions';
import { formatCoordinates } from './formatCoordinates';

const EXAMPLE_COORDINATES = '46.28391, 13.85920';

export function GoToCoordinatesDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submit(): void {
    const position = parseCoordinates(text);
    if (!position) {
      setIsInvalid(true);
      return;
    }
    goToPosition(editor, position);
    showToast({
      message: formatCoordinates(position),
      action: { label: t('editor.goTo.addMarker'), onPress: () => addMarker(editor, position) },
    });
  }

  return (
    <Dialog
      title={t('editor.goTo.title')}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('editor.goTo.submit'), onPress: submit },
      ]}
      onClose={onClose}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        label={t('editor.goTo.label')}
        placeholder={EXAMPLE_COORDINATES}
        error={isInvalid ? t('editor.goTo.invalid', { example: EXAMPLE_COORDINATES }) : null}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
