import { useTranslation } from 'react-i18next';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { StatusPill } from './StatusPill';

/** Says how the current mode works, until the first touch on the map. */
export function ModeHint() {
  const { t } = useTranslation();
  const { document } = useEditor();
  const hintKey = useEditorState((state) => {
    const { mode, inputMethod, isHintDismissed, draft, sheet, tool, walkStatus } = state;
    if (isHintDismissed || draft || sheet || tool || walkStatus === 'recording') {
      return null;
    }
    if (mode === 'polygon' || mode === 'polyline') {
      return `${mode}.${inputMethod}` as const;
    }
    const isProjectEmpty = document.shapes.size + document.markers.size === 0;
    return mode === 'pan' && !isProjectEmpty ? null : mode;
  });
  return hintKey && <StatusPill message={t(`editor.hints.${hintKey}`)} />;
}
