import { useMemo } from 'react';
import { createMapShape } from '../../../components/map/createMapShape';
import { useSceneAnnotations } from '../../../components/map/useSceneAnnotations';
import { limitShapeCount } from '../../../editor/scene';
import type { MapAnnotation, MapShape } from '../../../services/map';
import {
  useCameraState,
  useEditorState,
  useGestureState,
  useScene,
} from '../../../stores/editor/editorContext';
import {
  getSelectedMarker,
  getSelectedShape,
  getShownDraft,
} from '../../../stores/editor/editorState';
import { usePreviewPieces } from '../tools/usePreviewPieces';
import { createDraftMapShapes, useDraftStyle } from './draftMapShapes';
import { createDotAnnotation } from './PositionDot';

/** The native map slows down beyond this. The shapes left out are the smallest in view. */
const MAX_MOUNTED_SHAPE_COUNT = 2_000;

function useDraftMapShapes(): MapShape[] {
  const draft = useEditorState(getShownDraft);
  const draftShape = useEditorState((state) => state.draftShape);
  const detachedSegment = useEditorState((state) => state.detachedSegment);
  const style = useDraftStyle(draft?.kind ?? 'polygon');
  return useMemo(
    () => [
      ...(draft ? createDraftMapShapes(draft, draftShape, style) : []),
      ...(detachedSegment
        ? createDraftMapShapes({ kind: 'polyline', segments: [detachedSegment] }, null, style)
        : []),
    ],
    [draft, draftShape, detachedSegment, style],
  );
}

/** Returns what the map shows. A feature that is being dragged is left to the overlay. */
export function useMapContent(): { shapes: MapShape[]; annotations: MapAnnotation[] } {
  const scene = useScene();
  const viewport = useCameraState((state) => state.settledViewport);
  const isShapeSelected = useEditorState((state) => getSelectedShape(state) !== null);
  const selectedMarker = useEditorState(getSelectedMarker);
  const locationFix = useEditorState((state) => state.locationFix);
  const searchedPosition = useEditorState((state) => state.searchedPosition);
  const previewShapeId = useGestureState((state) => state.previewShape?.id);
  const previewMarkerId = useGestureState((state) => state.previewMarker?.id);
  const pieces = usePreviewPieces();
  const draftMapShapes = useDraftMapShapes();

  const sceneShapes = useMemo(() => {
    const shapes = limitShapeCount(scene.shapes, MAX_MOUNTED_SHAPE_COUNT);
    return pieces ? [...shapes.filter(({ id }) => id !== pieces[0].id), ...pieces] : shapes;
  }, [scene.shapes, pieces]);

  const annotatedScene = useMemo(() => {
    // A selected marker shows even when it belongs to a cluster.
    const markers = scene.markers
      .filter(({ id }) => id !== selectedMarker?.id)
      .concat(selectedMarker && !previewMarkerId ? [selectedMarker] : []);
    return { shapes: sceneShapes, markers, clusters: scene.clusters };
  }, [scene, sceneShapes, selectedMarker, previewMarkerId]);

  const featureAnnotations = useSceneAnnotations(
    annotatedScene,
    viewport,
    selectedMarker?.id ?? null,
    // Labels would collide with the side lengths of a selected shape.
    !isShapeSelected,
  );

  return {
    shapes: useMemo(
      () =>
        sceneShapes
          .filter(({ id }) => id !== previewShapeId)
          .map(createMapShape)
          .concat(draftMapShapes),
      [sceneShapes, previewShapeId, draftMapShapes],
    ),
    annotations: useMemo(
      () =>
        featureAnnotations.concat(
          locationFix ? createDotAnnotation('device', locationFix) : [],
          searchedPosition ? createDotAnnotation('searched', searchedPosition) : [],
        ),
      [featureAnnotations, locationFix, searchedPosition],
    ),
  };
}
