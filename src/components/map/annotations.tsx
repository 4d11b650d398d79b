import type { MarkerCluster } from '../../geometry/clustering';
import type { Marker } from '../../model/marker';
import type { MapAnnotation } from '../../services/map';
import { CLUSTER_SIZE } from '../../theme/mapFeatures/cluster';
import type { PlacedLabel } from '../../theme/mapFeatures/labelLayout';
import { getPinSize, PIN_ANCHOR } from '../../theme/mapFeatures/pin';
import { CENTER_ANCHOR } from '../../geometry/screenRect';
import { ClusterBadge } from './ClusterBadge';
import { MarkerPin } from './MarkerPin';
import { FeatureLabel } from './FeatureLabel';

const Z_INDEXES = { label: 1, pin: 2, cluster: 3, selectedPin: 4 };

const unselectedPins = new WeakMap<Marker, MapAnnotation>();

/** Several hundred pins can be mounted, so an edit must not rebuild the unchanged ones. */
export function getPinAnnotation(marker: Marker, isSelected: boolean): MapAnnotation {
  if (isSelected) {
    return createPinAnnotation(marker, true);
  }
  const annotation = unselectedPins.get(marker) ?? createPinAnnotation(marker, false);
  unselectedPins.set(marker, annotation);
  return annotation;
}

export function createPinAnnotation(marker: Marker, isSelected: boolean): MapAnnotation {
  const { id, lat, lng, color, icon } = marker;
  return {
    key: ['pin', id, lat, lng, color, icon, isSelected].join(':'),
    position: { lat, lng },
    size: getPinSize(isSelected),
    anchor: PIN_ANCHOR,
    zIndex: isSelected ? Z_INDEXES.selectedPin : Z_INDEXES.pin,
    content: <MarkerPin color={color} icon={icon} isSelected={isSelected} />,
  };
}

export function createClusterAnnotation(cluster: MarkerCluster): MapAnnotation {
  const { key, position, count } = cluster;
  return {
    key: ['cluster', key, position.lat, position.lng, count].join(':'),
    position,
    size: CLUSTER_SIZE,
    anchor: CENTER_ANCHOR,
    zIndex: Z_INDEXES.cluster,
    content: <ClusterBadge count={count} />,
  };
}

export function createLabelAnnotation(label: PlacedLabel): MapAnnotation {
  const { featureId, position, lines, size } = label;
  return {
    key: ['label', featureId, position.lat, position.lng, ...lines.map(({ text }) => text)].join(
      ':',
    ),
    position,
    size,
    anchor: CENTER_ANCHOR,
    zIndex: Z_INDEXES.label,
    content: <FeatureLabel lines={lines} size={size} />,
  };
}
