import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapAnnotation } from '../../services/map';
import { toNativeLatLng } from './coordinates';

/** The map redraws a tracked marker's bitmap continuously, so tracking ends once it is drawn. */
const TRACKING_DURATION_MS = 500;

/** Uses a child view because the `image` and `icon` props never load on iOS. */
export const AnnotationMarker = memo(
  function AnnotationMarker({ annotation }: { annotation: MapAnnotation }) {
    const [isTracking, setIsTracking] = useState(true);

    useEffect(() => {
      const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
      return () => clearTimeout(timer);
    }, []);

    return (
      <Marker
        coordinate={toNativeLatLng(annotation.position)}
        anchor={annotation.anchor}
        zIndex={annotation.zIndex}
        tracksViewChanges={isTracking}
      >
        <View collapsable={false} style={annotation.size}>
          {annotation.content}
        </View>
      </Marker>
    );
  },
  (previous, next) => previous.annotation.key === next.annotation.key,
);
