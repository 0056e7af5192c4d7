// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

/** Returns the nearest of the 16 compass points to `azimuthDeg`, which is in [0, 360]. */
export const findCompassPoint = (azimuthDeg: number): (typeof COMPASS_POINTS)[number] =>
  COMPASS_POINTS[Math.round((azimuthDeg / 360) * COMPASS_POINTS.length)] ?? 'N';
