import { useEffect, useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapFrame } from '../../geometry/viewport';
import { applyFocus } from '../../stores/editor/cameraActions';
import { useEditor, useEditorState } from '../../stores/editor/editorContext';
import { getDrawingKind, getSelectedId, type EditorState } from '../../stores/editor/editorState';
import { createMapPadding, getDockHeight } from './layout';

/** Identifies the sheet or tool panel that replaces the dock, if any. */
function getPanelKey(state: EditorState): string | null {
  return getSelectedId(state) ?? state.sheet?.type ?? state.tool?.type ?? null;
}

interface MapFrameState {
  frame: MapFrame;
  panelKey: string | null;
  reportPanelHeight(height: number): void;
}

/** Pads the map by whatever covers its bottom, and brings the editor's focus into the rest. */
export function useMapFrame(): MapFrameState {
  const editor = useEditor();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const panelKey = useEditorState(getPanelKey);
  const focus = useEditorState((state) => state.focus);
  const isDrawingMode = useEditorState((state) => getDrawingKind(state) !== null);
  const [measuredPanel, setMeasuredPanel] = useState({ key: panelKey, height: 0 });

  const panelHeight =
    panelKey !== null && measuredPanel.key === panelKey ? measuredPanel.height : 0;
  const isLayoutKnown = panelKey === null || panelHeight > 0;
  const { top, bottom } = createMapPadding(
    insets,
    panelHeight || getDockHeight(insets, isDrawingMode),
  );
  const frame = useMemo(
    () => ({ width, height, padding: { top, bottom } }),
    [width, height, top, bottom],
  );

  useEffect(() => editor.camera.setFrame(frame), [editor, frame]);

  useEffect(() => {
    if (focus && isLayoutKnown) {
      applyFocus(editor, focus);
    }
  }, [editor, focus, frame, isLayoutKnown]);

  return {
    frame,
    panelKey,
    reportPanelHeight: (measuredHeight) =>
      setMeasuredPanel({ key: panelKey, height: measuredHeight }),
  };
}
