import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { TileType } from 'pmtiles';
import type { Services } from '@/services/createServices';
import { missionPoints } from '@/services/database/schema';
import { importMapFile } from '@/services/mapFiles/importMapFile';
import type { Coordinates } from '@/types/geo.types';
import { MERCATOR_WORLD_SIZE, projectToMercator } from '@/utils/mercator';
import { createMemoryMapFile } from '../../adapters/map/createMemoryMapFileAccess';
import { SAMPLE_POSITION } from '../samplePosition';
import { buildSampleTown, type SampleStreet } from './buildSampleTown';
import { encodePmtiles, type TilesetContent } from './encodePmtiles';

const ZOOMS = [10, 11, 12, 13, 14];
const NORTH_WEST = { lat: SAMPLE_POSITION.lat + 0.015, lon: SAMPLE_POSITION.lon - 0.02 };
const SOUTH_EAST = { lat: SAMPLE_POSITION.lat - 0.015, lon: SAMPLE_POSITION.lon + 0.02 };
const AVENUE: SampleStreet = {
  name: 'avenue des Volcans',
  start: { lat: SAMPLE_POSITION.lat - 0.0002, lon: SAMPLE_POSITION.lon - 0.0085 },
  end: { lat: SAMPLE_POSITION.lat - 0.0018, lon: SAMPLE_POSITION.lon + 0.0005 },
};

/** Returns a street for each run of sample points whose addresses share a street name. */
const listMissionStreets = ({ database }: Services): SampleStreet[] => {
  const streets: SampleStreet[] = [];
  for (const point of database.select().from(missionPoints).orderBy(missionPoints.name).all()) {
    const name = point.importedAttributes.Adresse?.replace(/^\d+ /, '') ?? '';
    // The points stand a few metres off the centre line.
    const end = { lat: point.lat + 0.00005, lon: point.lon - 0.00003 };
    const street = streets.at(-1);
    if (street?.name === name) street.end = end;
    else streets.push({ name, start: street && point.order > 1 ? street.end : end, end });
  }
  return streets;
};

const findTile = (coordinates: Coordinates, zoom: number): number[] =>
  Object.values(projectToMercator(coordinates)).map((units) => Math.floor((units / MERCATOR_WORLD_SIZE) * 2 ** zoom));

/** Generates a vector map file around the sample missions, and imports it. */
export const createSampleMap = async (services: Services): Promise<void> => {
  const layers = Object.entries(buildSampleTown([...listMissionStreets(services), AVENUE]));
  const tiles: TilesetContent['tiles'] = [];
  for (const z of ZOOMS) {
    const [minX = 0, minY = 0, maxX = 0, maxY = 0] = [...findTile(NORTH_WEST, z), ...findTile(SOUTH_EAST, z)];
    for (let x = minX; x <= maxX; x += 1) {
      for (let y = minY; y <= maxY; y += 1) {
        const layerTiles = layers.map(
          ([id, features]) =>
            [id, geoJSONToTile({ type: 'FeatureCollection', features }, z, x, y, { clip: true })] as const,
        );
        const bytes = fromGeojsonVt(Object.fromEntries(layerTiles), { version: 2, extent: 4096 });
        tiles.push({ z, x, y, bytes });
      }
    }
  }

  const bytes = encodePmtiles({
    tiles,
    tileType: TileType.Mvt,
    bounds: [NORTH_WEST.lon, SOUTH_EAST.lat, SOUTH_EAST.lon, NORTH_WEST.lat],
    metadata: { attribution: 'Invented streets', vector_layers: layers.map(([id]) => ({ id })) },
  });
  const file = createMemoryMapFile(services.fileStorage, 'Clermont.pmtiles', bytes);
  await importMapFile(services, file, { signal: new AbortController().signal, onProgress: () => {} });
};
