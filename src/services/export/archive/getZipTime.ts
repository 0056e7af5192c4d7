import { clamp } from 'date-fns/clamp';

const ZIP_TIME_RANGE = { start: new Date(1980, 0, 2), end: new Date(2099, 11, 30) };

/** Returns the current time, or the nearest one that a ZIP entry can have. A phone's clock can be reset to 1970. */
export const getZipTime = (): Date => clamp(Date.now(), ZIP_TIME_RANGE);
