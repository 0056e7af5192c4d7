import type { Feature, Geometry, LineString, Position } from 'geojson';
import type { Coordinates } from '@/types/geo.types';
import { measureProximity } from '@/utils/shapeGeometry';
import { computeDestination, computeGreatCircleDistance, computeInitialBearing, toRadians } from '@/utils/geodesy';
import { createRandom } from '../../createRandom';
import { SAMPLE_POSITION } from '../samplePosition';

const HOUSE_SPACING_M = 21;
const SIDE_STREET_SPACING_M = 150;
const SIDE_STREET_NAMES = ['des Lilas', 'du Moulin', 'des Écoles', 'du Stade', 'des Noyers', 'du Lavoir', 'de la Gare'];

export interface SampleStreet {
  name: string;
  start: Coordinates;
  end: Coordinates;
}

interface StreetAxis {
  name: string;
  kind: string;
  lengthM: number;
  /** Converts metres along the street and to its right. */
  locate: (alongM: number, rightM: number) => Coordinates;
}

const createLocator =
  (origin: Coordinates, bearingDeg: number): StreetAxis['locate'] =>
  (alongM, rightM) =>
    computeDestination(computeDestination(origin, bearingDeg, alongM), bearingDeg + 90, rightM);

const toPosition = ({ lat, lon }: Coordinates): Position => [lon, lat];

const buildFeature = (geometry: Geometry, properties = {}): Feature => ({ type: 'Feature', geometry, properties });

const buildPoint = (coordinates: Coordinates): Geometry => ({ type: 'Point', coordinates: toPosition(coordinates) });

const buildLine = (vertices: Coordinates[]): LineString => ({
  type: 'LineString',
  coordinates: vertices.map(toPosition),
});

const buildPolygon = (vertices: Coordinates[]): Geometry => ({
  type: 'Polygon',
  coordinates: [[...vertices, ...vertices.slice(0, 1)].map(toPosition)],
});

const buildCentreLine = ({ locate, lengthM }: StreetAxis): LineString => buildLine([locate(0, 0), locate(lengthM, 0)]);

const buildAxes = ({ name, start, end }: SampleStreet, streetIndex: number): StreetAxis[] => {
  const bearingDeg = computeInitialBearing(start, end);
  const lengthM = computeGreatCircleDistance(start, end);
  const locate = createLocator(start, bearingDeg);
  const sideStreets = Array.from({ length: Math.floor(lengthM / SIDE_STREET_SPACING_M - 0.5) }, (_, index) => ({
    name: `rue ${SIDE_STREET_NAMES[(2 * streetIndex + index) % SIDE_STREET_NAMES.length]}`,
    kind: 'residential',
    lengthM: 220,
    locate: createLocator(locate((index + 1) * SIDE_STREET_SPACING_M, -110), bearingDeg + 90),
  }));
  return [{ name, kind: name.startsWith('avenue') ? 'secondary' : 'residential', lengthM, locate }, ...sideStreets];
};

const buildHouses = (axes: StreetAxis[]): { center: Coordinates; outline: Geometry; housenumber: string }[] => {
  const getRandom = createRandom(axes.length);
  const centreLines = axes.map(buildCentreLine);
  const houses: ReturnType<typeof buildHouses> = [];
  for (const { locate, lengthM } of axes) {
    for (let index = 0; index < (2 * lengthM) / HOUSE_SPACING_M; index += 1) {
      const alongM = (index * HOUSE_SPACING_M) / 2;
      const rightM = (index % 2 === 0 ? -1 : 1) * (16 + 5 * getRandom());
      const [halfWidthM, halfDepthM] = [5 + 3 * getRandom(), 4 + 3 * getRandom()];
      const center = locate(alongM, rightM);
      if (getRandom() < 0.15 || centreLines.some((line) => measureProximity(line, center).distanceM < 15)) continue;
      if (houses.some((house) => computeGreatCircleDistance(house.center, center) < 18)) continue;
      const corners = [0, 1, 2, 3].map((corner) =>
        locate(
          alongM + (corner < 2 ? -halfWidthM : halfWidthM),
          rightM + (corner % 3 === 0 ? -halfDepthM : halfDepthM),
        ),
      );
      houses.push({ center, outline: buildPolygon(corners), housenumber: String(index + 1) });
    }
  }
  return houses;
};

/** Returns the Shortbread layers of an invented town around `streets`. */
export const buildSampleTown = (streets: SampleStreet[]): Record<string, Feature[]> => {
  const locate = createLocator(SAMPLE_POSITION, 0);
  const buildPatch = (northM: number, eastM: number, radiusM: number): Geometry =>
    buildPolygon(
      Array.from({ length: 36 }, (_, index) =>
        createLocator(locate(northM, eastM), index * 10)(
          radiusM * (1 + 0.12 * Math.sin(toRadians(index * 30) + eastM)),
          0,
        ),
      ),
    );
  const buildWindingLine = (northM: number, amplitudeM: number): LineString =>
    buildLine(
      Array.from({ length: 140 }, (_, index) => locate(northM + amplitudeM * Math.sin(index / 4), (index - 70) * 25)),
    );

  const axes = streets.flatMap(buildAxes);
  const houses = buildHouses(axes);
  const roads = axes.map((axis) => buildFeature(buildCentreLine(axis), { kind: axis.kind, name: axis.name }));
  return {
    land: [
      buildFeature(buildPatch(330, -260, 190), { kind: 'forest' }),
      buildFeature(buildPatch(-260, 260, 130), { kind: 'park' }),
      buildFeature(buildPatch(380, 300, 130), { kind: 'vineyard' }),
    ],
    water_polygons: [buildFeature(buildPatch(-270, 280, 45))],
    water_lines: [buildFeature(buildWindingLine(-520, 35), { kind: 'stream' })],
    streets: [
      ...roads,
      buildFeature(buildWindingLine(400, 20), { kind: 'track' }),
      buildFeature(buildWindingLine(-500, 35), { kind: 'path' }),
    ],
    street_labels: roads,
    buildings: houses.map(({ outline }) => buildFeature(outline)),
    addresses: houses.map(({ center, housenumber }) => buildFeature(buildPoint(center), { housenumber })),
    place_labels: [buildFeature(buildPoint(locate(120, -330)), { name: 'Clermont' })],
  };
};
