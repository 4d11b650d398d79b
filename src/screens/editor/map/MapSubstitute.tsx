import { Path, Rect } from 'react-native-svg';
import type { Viewport } from '../../../geometry/viewport';
import type { MapAnnotation, MapShape } from '../../../services/map';
import { useCameraState } from '../../../stores/editor/editorContext';
import { useTheme } from '../../../theme/theme';
import { OverlayAnnotation, OverlayCanvas, OverlayLayer, OverlayShape } from './OverlayParts';

const MIN_GRID_SPACING_DP = 32;

/** The grid is fixed to the ground, so that panning and zooming stay visible without imagery. */
function createGridPath({ camera, frame, origin, worldSize }: Viewport): string {
  const spacing = MIN_GRID_SPACING_DP * 2 ** (camera.zoom % 1);
  let path = '';
  for (let x = -((origin.x * worldSize) % spacing); x < frame.width; x += spacing) {
    path += `M${x} 0V${frame.height}`;
  }
  for (let y = -((origin.y * worldSize) % spacing); y < frame.height; y += spacing) {
    path += `M0 ${y}H${frame.width}`;
  }
  return path;
}

interface MapSubstituteProps {
  shapes: MapShape[];
  annotations: MapAnnotation[];
}

/** Draws the features while the native map is not ready or shows nothing. */
export function MapSubstitute({ shapes, annotations }: MapSubstituteProps) {
  const { colors } = useTheme();
  const viewport = useCameraState((state) => state.viewport);
  const isMapReady = useCameraState((state) => state.isMapReady);
  return (
    <>
      <OverlayCanvas>
        {!isMapReady && <Rect width="100%" height="100%" fill={colors.background} />}
        <Path d={createGridPath(viewport)} stroke={colors.textSecondary} strokeOpacity={0.14} />
        {shapes.map((shape) => (
          <OverlayShape key={shape.key} shape={shape} viewport={viewport} />
        ))}
      </OverlayCanvas>
      <OverlayLayer>
        {annotations.map((annotation) => (
          <OverlayAnnotation key={annotation.key} annotation={annotation} viewport={viewport} />
        ))}
      </OverlayLayer>
    </>
  );
}
