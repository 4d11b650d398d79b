import type { LatLng } from '../geometry/types';
import type { Marker } from './marker';
import type { Project } from './project';
import type { Shape } from './shape';

export interface MeasurementSums {
  /** Of the polygons. */
  areaSumM2: number;
  /** Of the polylines. */
  lengthSumM: number;
}

export interface Thumbnail {
  shapes: Pick<Shape, 'kind' | 'fillColor' | 'strokeColor' | 'points'>[];
  markers: Pick<Marker, 'lat' | 'lng' | 'color'>[];
}

/** What a project list shows of a project's content. Its size does not depend on the project's. */
export interface ProjectSummary extends MeasurementSums {
  shapeCount: number;
  markerCount: number;
  thumbnail: Thumbnail;
}

export type ProjectEntry = Project & { summary: ProjectSummary };

export const EMPTY_SUMMARY: ProjectSummary = {
  shapeCount: 0,
  markerCount: 0,
  areaSumM2: 0,
  lengthSumM: 0,
  thumbnail: { shapes: [], markers: [] },
};

const MAX_THUMBNAIL_FEATURE_COUNT = 16;
const MAX_THUMBNAIL_POINT_COUNT = 128;
const MAX_OUTLINE_POINT_COUNT = 40;

export function sumMeasurements(shapes: Iterable<Shape>): MeasurementSums {
  const sums = { areaSumM2: 0, lengthSumM: 0 };
  for (const { areaM2, lengthM } of shapes) {
    if (areaM2 === null) {
      sums.lengthSumM += lengthM;
    } else {
      sums.areaSumM2 += areaM2;
    }
  }
  return sums;
}

/** Samples the first features only, so that the cost does not depend on the project's size. */
export function createThumbnail(shapes: Iterable<Shape>, markers: Iterable<Marker>): Thumbnail {
  const firstShapes = takeFirstFeatures(shapes);
  const outlinePointCount = Math.min(
    MAX_OUTLINE_POINT_COUNT,
    Math.floor(MAX_THUMBNAIL_POINT_COUNT / firstShapes.length),
  );
  return {
    shapes: firstShapes.map(({ kind, fillColor, strokeColor, points }) => ({
      kind,
      fillColor,
      strokeColor,
      points: samplePoints(points, outlinePointCount).map(roundPosition),
    })),
    markers: takeFirstFeatures(markers).map((marker) => ({
      ...roundPosition(marker),
      color: marker.color,
    })),
  };
}

function takeFirstFeatures<Feature>(features: Iterable<Feature>): Feature[] {
  const firstFeatures: Feature[] = [];
  for (const feature of features) {
    firstFeatures.push(feature);
    if (firstFeatures.length === MAX_THUMBNAIL_FEATURE_COUNT) {
      break;
    }
  }
  return firstFeatures;
}

/** Returns at most `maxCount` evenly spaced points, including both ends. */
function samplePoints(points: LatLng[], maxCount: number): LatLng[] {
  if (points.length <= maxCount) {
    return points;
  }
  const stride = (points.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => points[Math.round(index * stride)]);
}

/** Rounds to about 0.1 m, which almost halves the stored size. */
function roundPosition({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}
