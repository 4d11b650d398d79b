import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import type { Stroke } from '../../../editor/stroke';
import { getPointDistance } from '../../../geometry/planar';
import type { Point } from '../../../geometry/types';
import { projectToScreen } from '../../../geometry/viewport';
import type { ShapeStyle } from '../../../model/shape';
import {
  useCameraState,
  useEditorState,
  useGestureState,
} from '../../../stores/editor/editorContext';
import { getDrawingKind } from '../../../stores/editor/editorState';
import { createSvgPath } from '../../../theme/mapFeatures/svgPath';
import { useDraftStyle } from './draftMapShapes';
import { getDashPattern, OverlayCanvas, OverlayLayer } from './OverlayParts';

/**
 * Android redraws a whole `Svg` on each change. The stroke is therefore cut into chunks: the full
 * ones share a canvas that seldom changes, and a sample redraws only a small one of its own.
 */
const CHUNK_SIZE = 32;

const CLOSING_EDGE_WIDTH = 2;

interface ChunkProps {
  stroke: Stroke;
  style: ShapeStyle;
  chunkIndex: number;
}

function getChunkPoints({ screenPoints }: Stroke, chunkIndex: number): Point[] {
  return screenPoints.slice(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE + 1);
}

function ChunkPath({ stroke, style, chunkIndex }: ChunkProps) {
  return (
    <Path
      d={createSvgPath(getChunkPoints(stroke, chunkIndex), false)}
      fill="none"
      stroke={style.strokeColor}
      strokeWidth={style.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const FullChunkPath = memo(ChunkPath);

/** Draws the chunks before `chunkIndex`. */
const FullChunks = memo(function FullChunks({ chunkIndex, ...props }: ChunkProps) {
  return (
    <OverlayCanvas>
      {Array.from({ length: chunkIndex }, (_, index) => (
        <FullChunkPath key={index} chunkIndex={index} {...props} />
      ))}
    </OverlayCanvas>
  );
});

function GrowingChunk(props: ChunkProps) {
  const points = getChunkPoints(props.stroke, props.chunkIndex);
  const margin = Math.ceil(props.style.strokeWidth);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const left = Math.floor(Math.min(...xs)) - margin;
  const top = Math.floor(Math.min(...ys)) - margin;
  const width = Math.ceil(Math.max(...xs)) + margin - left;
  const height = Math.ceil(Math.max(...ys)) + margin - top;
  return (
    <View style={[styles.part, { left, top }]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <ChunkPath {...props} />
      </Svg>
    </View>
  );
}

const DashedLine = memo(function DashedLine({ length, color }: { length: number; color: string }) {
  const y = CLOSING_EDGE_WIDTH / 2;
  return (
    <Svg width={length} height={CLOSING_EDGE_WIDTH} style={styles.part}>
      <Line
        x1={0}
        y1={y}
        x2={length}
        y2={y}
        stroke={color}
        strokeWidth={CLOSING_EDGE_WIDTH}
        strokeDasharray={getDashPattern(CLOSING_EDGE_WIDTH)}
        strokeLinecap="round"
      />
    </Svg>
  );
});

/** Rotates and clips one unchanging line from the finger towards the polygon's first point. */
function ClosingEdge({ stroke, color }: { stroke: Stroke; color: string }) {
  const viewport = useCameraState((state) => state.settledViewport);
  const maxLength = Math.ceil(Math.hypot(viewport.frame.width, viewport.frame.height));
  const start = stroke.screenPoints[stroke.screenPoints.length - 1];
  const end = projectToScreen(viewport, stroke.origin);
  const placement = {
    left: start.x,
    top: start.y - CLOSING_EDGE_WIDTH / 2,
    width: Math.min(maxLength, getPointDistance(start, end)),
    transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(4)}rad` }],
  };
  return (
    <View style={[styles.part, styles.closingEdge, placement]}>
      <DashedLine length={maxLength} color={color} />
    </View>
  );
}

/** The stroke under the finger and, for a polygon, the dashed edge that will close it. */
export function LiveStroke() {
  const stroke = useGestureState((state) => state.stroke);
  const sampleCount = useGestureState((state) => state.sampleCount);
  const kind = useEditorState((state) => getDrawingKind(state) ?? 'polyline');
  const style = useDraftStyle(kind);
  if (!stroke) {
    return null;
  }
  const chunkProps = { stroke, style, chunkIndex: Math.floor((sampleCount - 1) / CHUNK_SIZE) };
  return (
    <OverlayLayer>
      <FullChunks {...chunkProps} />
      <GrowingChunk {...chunkProps} />
      {kind === 'polygon' && <ClosingEdge stroke={stroke} color={style.strokeColor} />}
    </OverlayLayer>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute' },
  closingEdge: { height: CLOSING_EDGE_WIDTH, overflow: 'hidden', transformOrigin: '0% 50%' },
});
