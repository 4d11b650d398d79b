import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import { computePathLength } from '../../geometry/length';
import type { MapShape } from '../../services/map';
import { toNativeLatLng } from './coordinates';

const ANDROID_DASH_LENGTH_DP = 8;
/** Dashes plus gaps. An odd count ends the line with a dash. */
const IOS_DASH_SEGMENT_COUNT = 15;

/** Android measures the pattern in physical pixels, and iOS in metres on the ground. */
function getDashPattern({ points }: MapShape): number[] {
  const dashLength =
    Platform.OS === 'android'
      ? PixelRatio.getPixelSizeForLayoutSize(ANDROID_DASH_LENGTH_DP)
      : Math.max(1, computePathLength(points) / IOS_DASH_SEGMENT_COUNT);
  return [dashLength, dashLength];
}

/**
 * Never updates while mounted: iOS ignores some changes, and Android restores a shape's first
 * props after a pushed screen. A changed shape has a new key and replaces the native object.
 */
export const ShapeOverlay = memo(
  function ShapeOverlay({ shape }: { shape: MapShape }) {
    const outline = {
      coordinates: shape.points.map(toNativeLatLng),
      strokeColor: shape.strokeColor,
      strokeWidth: shape.strokeWidth,
    };
    if (shape.kind === 'polygon') {
      const holes = shape.holes.map((hole) => hole.map(toNativeLatLng));
      return <Polygon {...outline} holes={holes} fillColor={shape.fillColor} />;
    }
    if (shape.isDashed) {
      // With round caps Android draws dots instead of dashes.
      return <Polyline {...outline} lineCap="butt" lineDashPattern={getDashPattern(shape)} />;
    }
    return <Polyline {...outline} />;
  },
  (previous, next) => previous.shape.key === next.shape.key,
);
