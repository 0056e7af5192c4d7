import type { Position } from 'geojson';

const isClockwise = (ring: Position[]): boolean => {
  let doubleArea = 0;
  let [previousX = 0, previousY = 0] = ring.at(-1) ?? [];
  for (const [x = 0, y = 0] of ring) {
    doubleArea += (x - previousX) * (y + previousY);
    previousX = x;
    previousY = y;
  }
  return doubleArea > 0;
};

/** Groups Esri rings into polygons: a clockwise ring is an outer boundary, and its holes follow it. */
export const groupRings = (rings: Position[][]): Position[][][] => {
  const polygons: Position[][][] = [];
  for (const ring of rings) {
    const lastPolygon = polygons.at(-1);
    if (lastPolygon && !isClockwise(ring)) lastPolygon.push(ring);
    else polygons.push([ring]);
  }
  return polygons;
};
