export function createRectangleFromBounds(south, west, north, east) {
  return [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
}

/** 8,588.92 m², with a perimeter of 376.87 m. */
export const PLOT_A = createRectangleFromBounds(46, 14, 46.001, 14.001);
