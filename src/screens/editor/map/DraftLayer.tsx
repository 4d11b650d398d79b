import { StyleSheet, View } from 'react-native';
import { getDraftEnd } from '../../../editor/draft';
import { isInFrame } from '../../../editor/screenGeometry';
import { projectToScreen, type Viewport } from '../../../geometry/viewport';
import type { Draft } from '../../../model/draft';
import { PALETTE } from '../../../model/palette';
import { POINT_DIAMETERS } from '../../../model/settings';
import { useCameraState, useEditorState } from '../../../stores/editor/editorContext';
import { getShownCrossing, getShownDraft } from '../../../stores/editor/editorState';
import { RADII } from '../../../theme/tokens';
import { useDraftStyle } from './draftMapShapes';
import { getAnchoredStyle, OverlayLayer } from './OverlayParts';
import { SideLengths } from './SideLengths';
import { VertexDot } from './VertexDot';

const DOT_BOX_SIZE = { width: POINT_DIAMETERS.large, height: POINT_DIAMETERS.large };
const CROSSING_RING_SIZE = { width: 30, height: 30 };

function DraftMarks({ draft, viewport }: { draft: Draft; viewport: Viewport }) {
  const draftShape = useEditorState((state) => state.draftShape);
  const crossing = useEditorState(getShownCrossing);
  const { strokeColor } = useDraftStyle(draft.kind);
  const corners = draft.segments.flatMap(({ method, points }) =>
    method === 'vertex' ? points : [],
  );
  // The draft's end is where the next stroke continues it.
  const dots = [...new Set([...corners, getDraftEnd(draft)])]
    .map((position) => projectToScreen(viewport, position))
    .filter((point) => isInFrame(point, viewport.frame));
  return (
    <OverlayLayer>
      {corners.length > 0 && (
        <SideLengths
          shape={draftShape ?? { kind: 'polyline', points: corners }}
          viewport={viewport}
        />
      )}
      {dots.map((point, index) => (
        <VertexDot key={index} color={strokeColor} style={getAnchoredStyle(point, DOT_BOX_SIZE)} />
      ))}
      {crossing && (
        <View
          style={[
            styles.crossingRing,
            getAnchoredStyle(projectToScreen(viewport, crossing), CROSSING_RING_SIZE),
          ]}
        />
      )}
    </OverlayLayer>
  );
}

/** The draft's corners, side lengths and crossing. They would lag behind a moving map. */
export function DraftLayer() {
  const draft = useEditorState(getShownDraft);
  const viewport = useCameraState((state) => state.settledViewport);
  const isSheetOpen = useEditorState((state) => state.sheet !== null);
  const isMoving = useCameraState((state) => state.isMoving);
  return draft && !isMoving && !isSheetOpen && <DraftMarks draft={draft} viewport={viewport} />;
}

const styles = StyleSheet.create({
  crossingRing: {
    borderWidth: 3,
    borderRadius: RADII.pill,
    borderColor: PALETTE.yellow,
    boxShadow: '0 0 0 1px rgba(15, 21, 18, 0.55)',
  },
});
