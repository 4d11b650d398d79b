import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, {
  PROVIDER_GOOGLE,
  type Details,
  type LatLng as NativeLatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM } from '../../geometry/viewport';
import type { MapViewProps } from '../../services/map';
import { AnnotationMarker } from './AnnotationMarker';
import { fromNativeLatLng, toNativeCamera } from './coordinates';
import { createMapController } from './mapController';
import { ShapeOverlay } from './ShapeOverlay';

/** A flat, north-up map without controls of its own, as the local projection requires. */
const FIXED_PROPS = {
  provider: PROVIDER_GOOGLE,
  // On iOS an omitted maximum becomes 0.
  minZoomLevel: MIN_ZOOM,
  maxZoomLevel: MAX_ZOOM,
  rotateEnabled: false,
  pitchEnabled: false,
  // The padding already includes the safe area.
  paddingAdjustmentBehavior: 'never',
  moveOnMarkerPress: false,
  poiClickEnabled: false,
  showsBuildings: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  toolbarEnabled: false,
  zoomControlEnabled: false,
} as const;

export function GoogleMapView({
  ref,
  initialCamera,
  mapType,
  colorScheme,
  padding,
  shapes,
  annotations,
  onReady,
  onTilesLoad,
  onGestureStart,
  onRegionSettle,
  onPress,
}: MapViewProps) {
  const [{ attachMap, ...controller }] = useState(() => createMapController(initialCamera));
  const { handle, handlePaddingChange, scheduleReport, setRegionListener } = controller;
  const hasReportedReady = useRef(false);

  useImperativeHandle(ref, () => handle, [handle]);
  useEffect(() => setRegionListener(onRegionSettle), [setRegionListener, onRegionSettle]);
  useEffect(() => handlePaddingChange(), [handlePaddingChange, padding.top, padding.bottom]);

  function handleMapReady() {
    controller.handleReady();
    // Android repeats the event each time that it recreates the map.
    if (!hasReportedReady.current) {
      hasReportedReady.current = true;
      onReady?.();
    }
  }

  function handleMoveStart(_region: Region, { isGesture }: Details) {
    controller.handleMoveStart();
    if (isGesture) {
      onGestureStart?.();
    }
  }

  function reportPress(event: { nativeEvent: { coordinate: NativeLatLng } }) {
    onPress?.(fromNativeLatLng(event.nativeEvent.coordinate));
  }

  function handleMapPress(event: MapPressEvent) {
    // A marker's own press event bubbles up to here, in addition to `onMarkerPress`.
    if (event.nativeEvent.action !== 'marker-press') {
      reportPress(event);
    }
  }

  return (
    <NativeMapView
      // Android reads `userInterfaceStyle` only when it creates the view.
      key={Platform.OS === 'android' ? colorScheme : undefined}
      ref={attachMap}
      {...FIXED_PROPS}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(controller.getCamera())}
      // The plain `satellite` type has no place names.
      mapType={mapType === 'satellite' ? 'hybrid' : 'standard'}
      userInterfaceStyle={colorScheme}
      mapPadding={{ top: padding.top, bottom: padding.bottom, left: 0, right: 0 }}
      onLayout={() => scheduleReport()}
      onMapReady={handleMapReady}
      onMapLoaded={() => onTilesLoad?.()}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={controller.handleMoveEnd}
      onPress={handleMapPress}
      onMarkerPress={reportPress}
      // iOS ignores `poiClickEnabled`, and sends a tap on a place name only here.
      onPoiClick={reportPress}
    >
      {shapes.map((shape) => (
        <ShapeOverlay key={shape.key} shape={shape} />
      ))}
      {annotations.map((annotation) => (
        <AnnotationMarker key={annotation.key} annotation={annotation} />
      ))}
    </NativeMapView>
  );
}
