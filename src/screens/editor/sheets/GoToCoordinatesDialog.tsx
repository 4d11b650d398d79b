import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toast';
import { parseCoordinates } from '../../../geometry/parseCoordinates';
import type { LatLng } from '../../../geometry/types';
import { goToPosition } from '../../../stores/editor/cameraActions';
import { useEditor } from '../../../stores/editor/editorContext';
import { addMarker } from '../../../stores/editor/featureActions';
import { PromptDialog } from '../PromptDialog';
import { formatCoordinates } from './formatCoordinates';

const EXAMPLE_COORDINATES = '46.28391, 13.85920';

export function GoToCoordinatesDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const editor = useEditor();

  function goTo(position: LatLng): void {
    goToPosition(editor, position);
    showToast({
      message: formatCoordinates(position),
      action: { label: t('editor.goTo.addMarker'), onPress: () => addMarker(editor, position) },
    });
  }

  return (
    <PromptDialog
      title={t('editor.goTo.title')}
      label={t('editor.goTo.label')}
      placeholder={EXAMPLE_COORDINATES}
      submitLabel={t('editor.goTo.submit')}
      errorMessage={t('editor.goTo.invalid', { example: EXAMPLE_COORDINATES })}
      parse={parseCoordinates}
      onSubmit={goTo}
      onClose={onClose}
    />
  );
}
