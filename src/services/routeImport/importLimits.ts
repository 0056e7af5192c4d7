/** Applies to the total size of the files that are picked together. */
export const MAX_ROUTE_FILE_SIZE_BYTES = 20_000_000;

/** Applies to the total size of the archive entries that are read. */
export const MAX_INFLATED_SIZE_BYTES = 50_000_000;

/** Bounds the memory used by the rows of a layer, valid or not. */
export const MAX_ROW_COUNT = 100_000;

export const MAX_COLUMN_COUNT = 1000;
