export const BYTES_PER_MB = 1024 * 1024;

export const MAX_MAP_FILE_MB = 100;
/** Sum of the map files in one KMZ or ZIP. */
export const MAX_UNPACKED_MB = 200;
/** Shapes, markers and skipped items of one file. */
export const MAX_IMPORT_ITEM_COUNT = 500_000;
/** XML elements or JSON objects. */
export const MAX_NESTING_DEPTH = 100;

/** Applies to writing as well as to reading, so that every written backup can be restored. */
export const MAX_BACKUP_MB = 500;
