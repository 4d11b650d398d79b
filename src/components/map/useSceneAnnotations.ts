import { useMemo } from 'react';
import type { Scene } from '../../editor/scene';
import type { Viewport } from '../../geometry/viewport';
import { useFormatter } from '../../i18n/useFormatter';
import type { MapAnnotation } from '../../services/map';
import { useSettings } from '../../stores/settingsStore';
import { createLabelLayout } from '../../theme/mapFeatures/labelLayout';
import { createClusterAnnotation, createLabelAnnotation, getPinAnnotation } from './annotations';

/** Returns the labels, pins and clusters of `scene`. An unchanged one keeps its identity. */
export function useSceneAnnotations(
  scene: Scene,
  viewport: Viewport,
  selectedMarkerId: string | null,
  hasLabels = true,
): MapAnnotation[] {
  const formatter = useFormatter();
  const areaUnit = useSettings((settings) => settings.areaUnit);
  const lengthUnit = useSettings((settings) => settings.lengthUnit);
  const layOutLabels = useMemo(
    () => createLabelLayout(formatter, { areaUnit, lengthUnit }),
    [formatter, areaUnit, lengthUnit],
  );
  const stabilizeAnnotations = useMemo(() => createAnnotationStabilizer(), []);

  return useMemo(
    () =>
      stabilizeAnnotations([
        ...(hasLabels ? layOutLabels(scene, viewport).map(createLabelAnnotation) : []),
        ...scene.markers.map((marker) => getPinAnnotation(marker, marker.id === selectedMarkerId)),
        ...scene.clusters.map(createClusterAnnotation),
      ]),
    [stabilizeAnnotations, layOutLabels, scene, viewport, selectedMarkerId, hasLabels],
  );
}

/**
 * The returned function reuses the previous call's objects by key. It sorts by key, because the
 * native map loses a marker whose order among its siblings changes.
 */
function createAnnotationStabilizer() {
  let previousByKey = new Map<string, MapAnnotation>();
  return (annotations: MapAnnotation[]): MapAnnotation[] => {
    const stableAnnotations = annotations
      .map((annotation) => previousByKey.get(annotation.key) ?? annotation)
      .sort((a, b) => (a.key < b.key ? -1 : 1));
    previousByKey = new Map(stableAnnotations.map((annotation) => [annotation.key, annotation]));
    return stableAnnotations;
  };
}
