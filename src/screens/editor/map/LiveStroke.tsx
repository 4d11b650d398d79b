import { memo } from 'react';
import { G, Line, Path } from 'react-native-svg';
import type { Stroke } from '../../../editor/stroke';
import { projectToScreen } from '../../../geometry/viewport';
import {
  useCameraState,
  useEditorState,
  useGestureState,
} from '../../../stores/editor/editorContext';
import { getDrawingKind } from '../../../stores/editor/editorState';
import { createSvgPath } from '../../../theme/mapFeatures/svgPath';
import { useDraftStyle } from './draftMapShapes';
import { getDashPattern, OverlayCanvas } from './OverlayParts';

/** A sample redraws only its own chunk, so its cost does not grow with the stroke. */
const CHUNK_SIZE = 48;

interface ChunkProps {
  stroke: Stroke;
  startIndex: number;
  endIndex: number;
}

const Chunk = memo(function Chunk({ stroke, startIndex, endIndex }: ChunkProps) {
  return <Path d={createSvgPath(stroke.screenPoints.slice(startIndex, endIndex + 1), false)} />;
});

const FullChunks = memo(function FullChunks({ stroke, count }: { stroke: Stroke; count: number }) {
  return Array.from({ length: count }, (_, index) => (
    <Chunk
      key={index}
      stroke={stroke}
      startIndex={index * CHUNK_SIZE}
      endIndex={(index + 1) * CHUNK_SIZE}
    />
  ));
});

/** The stroke under the finger and, for a polygon, the dashed edge that will close it. */
export function LiveStroke() {
  const stroke = useGestureState((state) => state.stroke);
  const lastIndex = useGestureState((state) => state.sampleCount - 1);
  const viewport = useCameraState((state) => state.settledViewport);
  const kind = useEditorState((state) => getDrawingKind(state) ?? 'polyline');
  const { strokeColor, strokeWidth } = useDraftStyle(kind);
  if (!stroke) {
    return null;
  }

  const fullChunkCount = Math.floor(lastIndex / CHUNK_SIZE);
  const origin = projectToScreen(viewport, stroke.origin);
  const end = stroke.screenPoints[lastIndex];
  return (
    <OverlayCanvas>
      <G
        testID="live-stroke"
        fill="none"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <FullChunks stroke={stroke} count={fullChunkCount} />
        <Chunk stroke={stroke} startIndex={fullChunkCount * CHUNK_SIZE} endIndex={lastIndex} />
        {kind === 'polygon' && (
          <Line
            x1={origin.x}
            y1={origin.y}
            x2={end.x}
            y2={end.y}
            strokeWidth={2}
            strokeDasharray={getDashPattern(2)}
          />
        )}
      </G>
    </OverlayCanvas>
  );
}
