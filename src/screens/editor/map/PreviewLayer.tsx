import { Path } from 'react-native-svg';
import { createPinAnnotation } from '../../../components/map/annotations';
import { createMapShape } from '../../../components/map/createMapShape';
import type { Point } from '../../../geometry/types';
import { PALETTE } from '../../../model/palette';
import { useCameraState, useGestureState } from '../../../stores/editor/editorContext';
import { createCirclePath } from '../../../theme/mapFeatures/svgPath';
import { OverlayAnnotation, OverlayCanvas, OverlayLayer, OverlayShape } from './OverlayParts';
import { SideLengths } from './SideLengths';

const CROSSHAIR_RING_RADIUS = 40;
const CROSSHAIR_ARM_LENGTH = 64;
const CROSSHAIR_CENTER_RADIUS = 5;

/** Reaches past a fingertip, so that the vertex can be located even under the finger. */
function Crosshair({ center }: { center: Point }) {
  const { x, y } = center;
  const path = [
    createCirclePath(center, CROSSHAIR_RING_RADIUS),
    createCirclePath(center, CROSSHAIR_CENTER_RADIUS),
    ...[-1, 1].flatMap((sign) => [
      `M${x + sign * CROSSHAIR_CENTER_RADIUS} ${y}H${x + sign * CROSSHAIR_ARM_LENGTH}`,
      `M${x} ${y + sign * CROSSHAIR_CENTER_RADIUS}V${y + sign * CROSSHAIR_ARM_LENGTH}`,
    ]),
  ].join('');
  return (
    <>
      <Path d={path} fill="none" stroke={PALETTE.white} strokeWidth={3.5} strokeLinecap="round" />
      <Path d={path} fill="none" stroke={PALETTE.black} strokeWidth={1.5} strokeLinecap="round" />
    </>
  );
}

/** Draws the selected feature during a drag, so that the native map does not re-render. */
export function PreviewLayer() {
  const shape = useGestureState((state) => state.previewShape);
  const marker = useGestureState((state) => state.previewMarker);
  const draggedVertex = useGestureState((state) => state.draggedVertex);
  const viewport = useCameraState((state) => state.settledViewport);
  return (
    <>
      {shape && (
        <OverlayCanvas>
          <OverlayShape shape={createMapShape(shape)} viewport={viewport} />
          {draggedVertex && <Crosshair center={draggedVertex} />}
        </OverlayCanvas>
      )}
      {shape && draggedVertex && <SideLengths shape={shape} viewport={viewport} />}
      {marker && (
        <OverlayLayer>
          <OverlayAnnotation annotation={createPinAnnotation(marker, true)} viewport={viewport} />
        </OverlayLayer>
      )}
    </>
  );
}
