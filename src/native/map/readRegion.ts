import type NativeMapView from 'react-native-maps';
import type { MapRegion } from '../../services/map';
import { fromNativeLatLng } from './coordinates';

/**
 * Resolves to null when the map moved during the read. Region events cannot replace this: they
 * carry no zoom, and their latitude is not the camera's.
 */
export async function readRegion(map: NativeMapView): Promise<MapRegion | null> {
  // The UI thread answers in order, so equal cameras mean that the bounds belong to them.
  const [before, bounds, after] = await Promise.all([
    map.getCamera(),
    map.getMapBoundaries(),
    map.getCamera(),
  ]);
  const hasMoved =
    before.zoom !== after.zoom ||
    before.center.latitude !== after.center.latitude ||
    before.center.longitude !== after.center.longitude;
  // The difference is negative across the antimeridian, and zero before the first layout.
  const longitudeSpan = (bounds.northEast.longitude - bounds.southWest.longitude + 360) % 360;
  if (hasMoved || after.zoom === undefined || longitudeSpan === 0) {
    return null;
  }
  return { camera: { ...fromNativeLatLng(after.center), zoom: after.zoom }, longitudeSpan };
}
