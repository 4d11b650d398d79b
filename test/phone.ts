export const WINDOW_SIZE = { width: 390, height: 844 };

/** Low, because Skia's WebAssembly build encodes large images slowly. */
export const PIXEL_RATIO = 1;

export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
