/** Maximum text lengths in Unicode code points. */
export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_FEATURE_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

/** Counts the points of all rings of a shape. */
export const MAX_SHAPE_POINT_COUNT = 2_000;
export const MAX_DRAFT_POINT_COUNT = 4_000;
export const MIN_POINT_COUNTS = { polygon: 3, polyline: 2 } as const;

export const MIN_STROKE_WIDTH = 1;
export const MAX_STROKE_WIDTH = 20;
