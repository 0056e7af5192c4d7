import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { VectorSchema } from '@/types/mapFile.types';

export type MapTheme =
  'land' | 'water' | 'waterways' | 'buildings' | 'roads' | 'railways' | 'roadNames' | 'houseNumbers' | 'placeNames';

interface SchemaDefinition {
  /** The source layers that hold each theme. A file can lack some of them. */
  sourceLayers: Record<MapTheme, string[]>;
  landKind: ExpressionSpecification;
  roadKind: ExpressionSpecification;
  houseNumberKey: string;
}

export const VECTOR_SCHEMAS: Record<VectorSchema, SchemaDefinition> = {
  shortbread: {
    sourceLayers: {
      land: ['land'],
      water: ['ocean', 'water_polygons'],
      waterways: ['water_lines'],
      buildings: ['buildings'],
      roads: ['streets'],
      railways: ['streets'],
      roadNames: ['street_labels'],
      houseNumbers: ['addresses'],
      placeNames: ['place_labels'],
    },
    landKind: ['get', 'kind'],
    roadKind: ['get', 'kind'],
    houseNumberKey: 'housenumber',
  },
  openMapTiles: {
    sourceLayers: {
      land: ['landcover'],
      water: ['water'],
      waterways: ['waterway'],
      buildings: ['building'],
      roads: ['transportation'],
      railways: ['transportation'],
      roadNames: ['transportation_name'],
      houseNumbers: ['housenumber'],
      placeNames: ['place'],
    },
    landKind: ['get', 'class'],
    roadKind: ['get', 'class'],
    houseNumberKey: 'housenumber',
  },
  // Version 3 has the layers `natural`, `physical_line` and `transit`, and prefixes its attributes with `pmap:`.
  protomaps: {
    sourceLayers: {
      land: ['landuse', 'natural'],
      water: ['water'],
      waterways: ['water', 'physical_line'],
      buildings: ['buildings'],
      roads: ['roads'],
      railways: ['roads', 'transit'],
      roadNames: ['roads'],
      houseNumbers: ['buildings'],
      placeNames: ['places'],
    },
    landKind: ['coalesce', ['get', 'kind'], ['get', 'pmap:kind']],
    roadKind: ['coalesce', ['get', 'kind_detail'], ['get', 'pmap:kind_detail']],
    houseNumberKey: 'addr_housenumber',
  },
};

/** The values of `landKind` and `roadKind`, which the schemas take from OpenStreetMap tags. */
export const FEATURE_KINDS = {
  wood: ['forest', 'wood'],
  grass: ['grass', 'grassland', 'meadow', 'park', 'garden', 'scrub', 'heath', 'orchard', 'vineyard', 'cemetery'],
  majorRoad: ['motorway', 'trunk', 'primary', 'secondary'].flatMap((kind) => [kind, `${kind}_link`]),
  minorRoad: ['tertiary', 'tertiary_link', 'minor', 'unclassified', 'residential', 'living_street', 'busway', 'road'],
  serviceRoad: ['service', 'pedestrian', 'driveway', 'alley', 'parking_aisle'],
  track: ['track'],
  path: ['path', 'footway', 'cycleway', 'bridleway', 'steps'],
  railway: ['rail', 'narrow_gauge', 'light_rail', 'tram'],
};
