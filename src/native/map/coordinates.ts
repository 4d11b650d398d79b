import type { Camera as NativeCamera, LatLng as NativeLatLng } from 'react-native-maps';
import type { Camera, LatLng } from '../../geometry/types';

export function toNativeLatLng({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

export function fromNativeLatLng({ latitude, longitude }: NativeLatLng): LatLng {
  return { lat: latitude, lng: longitude };
}

/** Android throws when `pitch` or `heading` is missing. */
export function toNativeCamera(camera: Camera): NativeCamera {
  return { center: toNativeLatLng(camera), zoom: camera.zoom, pitch: 0, heading: 0 };
}
