import type { LatLng } from '../geometry/types';
import type { FeatureMetadata } from './feature';
import { PALETTE } from './palette';

export const MARKER_ICONS = [
  'pin',
  'home',
  'work',
  'restaurant',
  'cafe',
  'camp',
  'star',
  'flag',
  'heart',
  'tree',
  'water',
  'mountain',
  'parking',
  'camera',
  'lodging',
  'fuel',
  'tractor',
  'fence',
] as const;

export type MarkerIcon = (typeof MARKER_ICONS)[number];

export interface MarkerStyle {
  /** `#RRGGBB`. */
  color: string;
  icon: MarkerIcon;
}

export interface MarkerContent extends LatLng, MarkerStyle {
  title: string;
  note: string;
}

export type Marker = MarkerContent & FeatureMetadata;

export const DEFAULT_MARKER_STYLE: MarkerStyle = { color: PALETTE.orange, icon: 'pin' };
