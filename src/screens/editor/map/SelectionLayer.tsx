import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { createHandles, HANDLE_HIT_RADIUS_DP, type Handle } from '../../../editor/handles';
import { getPinBodyCenter } from '../../../editor/hitTesting';
import type { Point } from '../../../geometry/types';
import { projectToScreen, type Viewport } from '../../../geometry/viewport';
import type { Shape } from '../../../model/shape';
import {
  useCameraState,
  useEditorState,
  useGestureState,
} from '../../../stores/editor/editorContext';
import { getSelectedMarker, getSelectedShape } from '../../../stores/editor/editorState';
import { SELECTED_PIN_HIT_RADIUS_DP } from '../../../stores/editor/selectionInput';
import { getAnchoredStyle } from './OverlayParts';
import { SideLengths } from './SideLengths';
import { VertexDot } from './VertexDot';

function getTargetStyle(center: Point, radius: number) {
  return getAnchoredStyle(center, { width: 2 * radius, height: 2 * radius });
}

function ShapeHandles({ shape, viewport }: { shape: Shape; viewport: Viewport }) {
  const selectedVertex = useEditorState((state) => state.selectedVertex);
  const handles = useMemo(() => createHandles(shape, viewport), [shape, viewport]);
  const isSelected = ({ type, ringIndex, vertexIndex }: Handle) =>
    type === 'vertex' &&
    ringIndex === selectedVertex?.ringIndex &&
    vertexIndex === selectedVertex.vertexIndex;
  return (
    <>
      <SideLengths shape={shape} viewport={viewport} />
      {handles.map((handle, index) => (
        <VertexDot
          key={index}
          color={shape.strokeColor}
          variant={isSelected(handle) ? 'selectedVertex' : handle.type}
          style={[getTargetStyle(handle.point, HANDLE_HIT_RADIUS_DP), styles.target]}
        />
      ))}
    </>
  );
}

/**
 * The touch targets of the selected feature. They would lag behind a moving map, so they hide, but
 * they stay mounted: a touch is lost when the view that it started on is removed.
 */
export function SelectionLayer() {
  const shape = useEditorState(getSelectedShape);
  const marker = useEditorState(getSelectedMarker);
  const viewport = useCameraState((state) => state.settledViewport);
  const isMoving = useCameraState((state) => state.isMoving);
  const isDraggingVertex = useGestureState((state) => state.draggedVertex !== null);
  const pinCenter = marker && getPinBodyCenter(projectToScreen(viewport, marker));
  return (
    <View
      testID="selection-layer"
      collapsable={false}
      style={[styles.layer, (isMoving || isDraggingVertex) && styles.hidden]}
    >
      {shape && <ShapeHandles shape={shape} viewport={viewport} />}
      {pinCenter && (
        <View style={[getTargetStyle(pinCenter, SELECTED_PIN_HIT_RADIUS_DP), styles.target]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { opacity: 0 },
  // This value also stops Fabric from flattening the otherwise empty view.
  target: { pointerEvents: 'box-only' },
});
