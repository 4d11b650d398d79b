/** A WGS84 position in degrees. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** A planar position. On screen the unit is dp and the origin is the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Degrees. `west` is at most `east`, so `east` exceeds 180 across the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** An outer ring and its holes. Rings do not repeat their first point and may wind either way. */
export interface Polygon {
  points: LatLng[];
  holes: LatLng[][];
}

export interface Camera extends LatLng {
  zoom: number;
}
