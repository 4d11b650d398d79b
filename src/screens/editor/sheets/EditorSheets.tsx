import { useEditor, useEditorState } from '../../../stores/editor/editorContext';
import { closeSheet } from '../../../stores/editor/selectionActions';
import { FeatureListSheet } from './FeatureListSheet';
import { MarkerSheet } from './MarkerSheet';
import { ShapeSheet } from './ShapeSheet';
import { StackedMarkersSheet } from './StackedMarkersSheet';

interface EditorSheetsProps {
  projectName: string;
  onHeightChange(height: number): void;
}

export function EditorSheets({ projectName, onHeightChange }: EditorSheetsProps) {
  const editor = useEditor();
  const sheet = useEditorState((state) => state.sheet);
  const sheetProps = { onHeightChange, onClose: () => closeSheet(editor) };
  switch (sheet?.type) {
    case 'shape':
      return <ShapeSheet shape={sheet.shape} {...sheetProps} />;
    case 'marker':
      return <MarkerSheet marker={sheet.marker} {...sheetProps} />;
    case 'stackedMarkers':
      return <StackedMarkersSheet markers={sheet.markers} {...sheetProps} />;
    case 'contents':
      return <FeatureListSheet projectName={projectName} {...sheetProps} />;
    default:
      return null;
  }
}
