import type { LatLng, Point } from '../src/geometry/types';
import { PALETTE } from '../src/model/palette';
import type { decodePng } from './decodedImage';
import { buildMarker, buildShape } from './seed';

const LINE_START = { lat: 46.0012, lng: 14 };
const LINE_END = { lat: 46.0012, lng: 14.001 };
const MARKER_POSITION = { lat: 46.0005, lng: 13.9998 };

/** A red polygon, a green line of 3 dp and a blue marker, around Plot A. */
export const COLOR_FEATURES = {
  shapes: [
    buildShape({ fillColor: PALETTE.red, opacity: 1 }),
    buildShape({ kind: 'polyline', points: [LINE_START, LINE_END], strokeColor: PALETTE.green }),
  ],
  markers: [buildMarker({ ...MARKER_POSITION, color: PALETTE.blue })],
};

export const EXPECTED_FEATURE_COLORS = {
  polygon: PALETTE.red,
  line: PALETTE.green,
  pin: PALETTE.blue,
};

/** Reads the pixels of `image` at which `project` puts each of `COLOR_FEATURES`. */
export function readFeatureColors(
  image: ReturnType<typeof decodePng>,
  project: (position: LatLng) => Point,
  pixelsPerDp: number,
) {
  const pinTip = project(MARKER_POSITION);
  return {
    polygon: image.getColor(project({ lat: 46.0009, lng: 14.0001 }), pixelsPerDp),
    line: image.getColor(project({ ...LINE_START, lng: 14.0001 }), pixelsPerDp),
    pin: image.getColor({ x: pinTip.x, y: pinTip.y - 8 }, pixelsPerDp),
  };
}
