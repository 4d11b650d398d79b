import { memo, useDeferredValue, useRef, useState } from 'react';
import type { LatLng } from '../../../geometry/types';
import { projectToScreen, type MapPadding } from '../../../geometry/viewport';
import type { MapType } from '../../../model/project';
import type { MapHandle } from '../../../services/map';
import { useServices } from '../../../services/services';
import { useCameraState, useEditor } from '../../../stores/editor/editorContext';
import { handleTap } from '../../../stores/editor/touchDelegate';
import { useTheme } from '../../../theme/theme';
import { DraftLayer } from './DraftLayer';
import { LiveStroke } from './LiveStroke';
import { MapSubstitute } from './MapSubstitute';
import { PreviewLayer } from './PreviewLayer';
import { SelectionLayer } from './SelectionLayer';
import { TouchOverlay } from './TouchOverlay';
import { useMapContent } from './useMapContent';

const NO_ITEMS: never[] = [];

interface EditorMapProps {
  mapType: MapType;
  padding: MapPadding;
  haveTilesFailed: boolean;
  onTilesLoad(): void;
}

/** The native map with the project's features, under the overlay that edits them. */
export const EditorMap = memo(function EditorMap({
  mapType,
  padding,
  haveTilesFailed,
  onTilesLoad,
}: EditorMapProps) {
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const editor = useEditor();
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => editor.camera.getViewport().camera);
  const isMapUsable = useCameraState((state) => state.isMapReady) && !haveTilesFailed;
  const { shapes, annotations } = useMapContent();
  // Hundreds of pins render in slices. The substitute's are dropped if the map is ready first.
  const mapAnnotations = useDeferredValue(isMapUsable ? annotations : NO_ITEMS);
  const substituteAnnotations = useDeferredValue(isMapUsable ? NO_ITEMS : annotations, NO_ITEMS);

  function handleReady(): void {
    if (mapRef.current) {
      editor.camera.attachMap(mapRef.current);
    }
  }

  function handleGestureStart(): void {
    editor.store.setState({ focus: null });
    editor.camera.handleMapGestureStart();
  }

  function handlePress(position: LatLng): void {
    handleTap(editor, projectToScreen(editor.camera.getViewport(), position));
  }

  return (
    <>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        mapType={mapType}
        colorScheme={isDark ? 'dark' : 'light'}
        padding={padding}
        shapes={isMapUsable ? shapes : NO_ITEMS}
        annotations={mapAnnotations}
        onReady={handleReady}
        onTilesLoad={onTilesLoad}
        onGestureStart={handleGestureStart}
        onRegionSettle={editor.camera.handleRegionSettle}
        onPress={handlePress}
      />
      {!isMapUsable && <MapSubstitute shapes={shapes} annotations={substituteAnnotations} />}
      <PreviewLayer />
      <DraftLayer />
      <LiveStroke />
      <TouchOverlay isMapUsable={isMapUsable}>
        <SelectionLayer />
      </TouchOverlay>
    </>
  );
});
