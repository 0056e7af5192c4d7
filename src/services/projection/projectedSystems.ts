/** Easting and northing in metres. */
export interface ProjectedPosition {
  x: number;
  y: number;
}

export interface ProjectedSystem {
  /** Such as `EPSG:2154`. */
  crs: string;
  /** The same in French and English. */
  displayName: string;
  projDefinition: string;
  utmZone?: number;
  /** Plausible coordinates in metres, with a margin around the official area of use. */
  bounds: { minX: number; maxX: number; minY: number; maxY: number };
}

const LAMBERT_93: ProjectedSystem = {
  crs: 'EPSG:2154',
  displayName: 'Lambert-93',
  projDefinition: '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80',
  bounds: { minX: 10_000, maxX: 1_350_000, minY: 5_950_000, maxY: 7_200_000 },
};

const createConicZone = (zone: number): ProjectedSystem => {
  const falseNorthing = (zone - 41) * 1_000_000 + 200_000;
  const parallels = `+lat_0=${zone} +lat_1=${zone - 0.75} +lat_2=${zone + 0.75}`;
  return {
    crs: `EPSG:${3900 + zone}`,
    displayName: `CC${zone}`,
    projDefinition: `+proj=lcc ${parallels} +lon_0=3 +x_0=1700000 +y_0=${falseNorthing} +ellps=GRS80`,
    bounds: { minX: 1_000_000, maxX: 2_400_000, minY: falseNorthing - 450_000, maxY: falseNorthing + 450_000 },
  };
};

const createUtmZone = (zone: number, hemisphere: 'N' | 'S'): ProjectedSystem => ({
  crs: `EPSG:${(hemisphere === 'N' ? 32600 : 32700) + zone}`,
  displayName: `UTM ${zone}${hemisphere}`,
  projDefinition: `+proj=utm +zone=${zone} +datum=WGS84${hemisphere === 'S' ? ' +south' : ''}`,
  utmZone: zone,
  bounds: { minX: 10_000, maxX: 1_200_000, minY: 0, maxY: 10_000_000 },
});

const UTM_ZONES = Array.from({ length: 60 }, (_, index) => index + 1);
const FRENCH_SYSTEMS = [LAMBERT_93, ...[42, 43, 44, 45, 46, 47, 48, 49, 50].map(createConicZone)];

/** Every supported system, in display order. */
export const PROJECTED_SYSTEMS: readonly ProjectedSystem[] = [
  ...FRENCH_SYSTEMS,
  ...UTM_ZONES.map((zone) => createUtmZone(zone, 'N')),
  ...UTM_ZONES.map((zone) => createUtmZone(zone, 'S')),
];

export const findProjectedSystem = (crs: string): ProjectedSystem | undefined =>
  PROJECTED_SYSTEMS.find((system) => system.crs === crs);

export const isWithinSystemBounds = ({ bounds }: ProjectedSystem, { x, y }: ProjectedPosition): boolean =>
  x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;

/** Returns the French system that most of `positions` fit. Values alone cannot identify a UTM zone. */
export const suggestProjectedSystem = (positions: ProjectedPosition[]): ProjectedSystem | undefined =>
  FRENCH_SYSTEMS.find(
    (system) => positions.filter((position) => isWithinSystemBounds(system, position)).length > positions.length / 2,
  );
