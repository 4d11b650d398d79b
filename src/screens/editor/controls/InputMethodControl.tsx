import Footprints from 'lucide-react-native/icons/footprints';
import LineSquiggle from 'lucide-react-native/icons/line-squiggle';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { InputMethod } from '../../../model/draft';
import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { setInputMethod } from '../../../stores/editor/modeActions';

const METHOD_ICONS = { freehand: LineSquiggle, vertex: Waypoints, gpsTrack: Footprints };

export function InputMethodControl({ methods }: { methods: readonly InputMethod[] }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const inputMethod = useEditorState((state) => state.inputMethod);
  return (
    <SegmentedControl
      accessibilityLabel={t('editor.inputMethod')}
      options={methods.map((method) => ({
        value: method,
        label: t(`editor.inputMethods.${method}`),
        icon: METHOD_ICONS[method],
      }))}
      value={inputMethod}
      onChange={(method) => setInputMethod(editor, method)}
    />
  );
}
