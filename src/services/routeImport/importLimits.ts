/** Compare a picked file's size with this limit before reading its bytes. */
export const MAX_ROUTE_FILE_SIZE_BYTES = 20_000_000;

export const MAX_KMZ_INFLATED_SIZE_BYTES = 50_000_000;

/** Bounds the memory used by rows, valid or not. */
export const MAX_ROW_COUNT = 100_000;

export const MAX_COLUMN_COUNT = 1000;
