/** Easting and northing in metres. */
export interface ProjectedPosition {
  x: number;
  y: number;
}

/** `wgs84` stands for every datum within about two metres of it. */
export type DatumName = 'wgs84' | 'ntf' | 'bd72' | 'ch1903' | 'osgb36';

export interface ProjectedSystem {
  /** Such as `EPSG:2154`. */
  crs: string;
  /** The same in French and English. */
  displayName: string;
  datumName: DatumName;
  /** Includes the datum shift, from the EPSG dataset. */
  projDefinition: string;
  utmZone?: number;
  /** Plausible coordinates in metres, with a margin around the official area of use. */
  bounds: { minX: number; maxX: number; minY: number; maxY: number };
}

const LAMBERT_93: ProjectedSystem = {
  crs: 'EPSG:2154',
  displayName: 'Lambert-93',
  datumName: 'wgs84',
  projDefinition: '+proj=lcc +lat_0=46.5 +lon_0=3 +lat_1=49 +lat_2=44 +x_0=700000 +y_0=6600000 +ellps=GRS80',
  bounds: { minX: 10_000, maxX: 1_350_000, minY: 5_950_000, maxY: 7_200_000 },
};

const createConicZone = (zone: number): ProjectedSystem => {
  const falseNorthing = (zone - 41) * 1_000_000 + 200_000;
  const parallels = `+lat_0=${zone} +lat_1=${zone - 0.75} +lat_2=${zone + 0.75}`;
  return {
    crs: `EPSG:${3900 + zone}`,
    displayName: `CC${zone}`,
    datumName: 'wgs84',
    projDefinition: `+proj=lcc ${parallels} +lon_0=3 +x_0=1700000 +y_0=${falseNorthing} +ellps=GRS80`,
    bounds: { minX: 1_000_000, maxX: 2_400_000, minY: falseNorthing - 450_000, maxY: falseNorthing + 450_000 },
  };
};

const MAINLAND_ZONE = { x0: 600_000, y0: 200_000, minX: 10_000, maxX: 1_250_000 };
const CORSICAN_ZONE = { x0: 234.358, y0: 185_861.369, minX: 450_000, maxX: 650_000 };
const NTF_ZONES = [
  { zone: 1, numeral: 'I', latitude: 49.5, scale: 0.999877341, ...MAINLAND_ZONE },
  { zone: 2, numeral: 'II', latitude: 46.8, scale: 0.99987742, ...MAINLAND_ZONE },
  { zone: 3, numeral: 'III', latitude: 44.1, scale: 0.999877499, ...MAINLAND_ZONE },
  { zone: 4, numeral: 'IV', latitude: 42.165, scale: 0.99994471, ...CORSICAN_ZONE },
];
const NTF_PARAMETERS = '+lon_0=2.33722917 +a=6378249.2 +b=6356515 +towgs84=-168,-60,320';

/** The `carto` variant prefixes the zone's number to the northing. That of zone II extends over all of France. */
const createNtfZone = (zoneParameters: (typeof NTF_ZONES)[number], isCarto: boolean): ProjectedSystem => {
  const { zone, numeral, latitude, scale, x0, y0, minX, maxX } = zoneParameters;
  const isExtended = isCarto && zone === 2;
  const falseNorthing = y0 + (isCarto ? zone * 1_000_000 : 0);
  const halfHeight = isExtended ? 620_000 : 220_000;
  const origin = `+lat_0=${latitude} +lat_1=${latitude} +k_0=${scale} +x_0=${x0} +y_0=${falseNorthing}`;
  return {
    crs: `EPSG:${(isCarto ? 27570 : 27560) + zone}`,
    displayName: isExtended ? 'Lambert II étendu' : `Lambert ${numeral}${isCarto ? ' carto' : ''}`,
    datumName: 'ntf',
    projDefinition: `+proj=lcc ${origin} ${NTF_PARAMETERS}`,
    bounds: { minX, maxX, minY: falseNorthing - halfHeight, maxY: falseNorthing + halfHeight },
  };
};

const NEIGHBOURING_SYSTEMS: ProjectedSystem[] = [
  {
    crs: 'EPSG:31370',
    displayName: 'Lambert 72',
    datumName: 'bd72',
    projDefinition:
      '+proj=lcc +lat_0=90 +lon_0=4.36748666666667 +lat_1=51.1666672333333 +lat_2=49.8333339 +x_0=150000.013 ' +
      '+y_0=5400088.438 +ellps=intl +towgs84=-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747',
    bounds: { minX: 10_000, maxX: 310_000, minY: 10_000, maxY: 260_000 },
  },
  {
    crs: 'EPSG:3812',
    displayName: 'Lambert 2008',
    datumName: 'wgs84',
    projDefinition:
      '+proj=lcc +lat_0=50.797815 +lon_0=4.35921583333333 +lat_1=49.8333333333333 +lat_2=51.1666666666667 ' +
      '+x_0=649328 +y_0=665262 +ellps=GRS80',
    bounds: { minX: 510_000, maxX: 810_000, minY: 510_000, maxY: 760_000 },
  },
  {
    crs: 'EPSG:2056',
    displayName: 'LV95 / MN95',
    datumName: 'ch1903',
    projDefinition:
      '+proj=somerc +lat_0=46.9524055555556 +lon_0=7.43958333333333 +k_0=1 +x_0=2600000 +y_0=1200000 ' +
      '+ellps=bessel +towgs84=674.374,15.056,405.346',
    bounds: { minX: 2_460_000, maxX: 2_860_000, minY: 1_050_000, maxY: 1_320_000 },
  },
  {
    crs: 'EPSG:27700',
    displayName: 'British National Grid',
    datumName: 'osgb36',
    projDefinition:
      '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
      '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489',
    bounds: { minX: 1000, maxX: 700_000, minY: 1000, maxY: 1_250_000 },
  },
];

export const WEB_MERCATOR: ProjectedSystem = {
  crs: 'EPSG:3857',
  displayName: 'Web Mercator',
  datumName: 'wgs84',
  projDefinition: 'EPSG:3857',
  bounds: { minX: -20_040_000, maxX: 20_040_000, minY: -15_000_000, maxY: 18_000_000 },
};

const createUtmZone = (zone: number, hemisphere: 'N' | 'S'): ProjectedSystem => ({
  crs: `EPSG:${(hemisphere === 'N' ? 32600 : 32700) + zone}`,
  displayName: `UTM ${zone}${hemisphere}`,
  datumName: 'wgs84',
  projDefinition: `+proj=utm +zone=${zone} +datum=WGS84${hemisphere === 'S' ? ' +south' : ''}`,
  utmZone: zone,
  bounds: { minX: 10_000, maxX: 1_200_000, minY: 0, maxY: 10_000_000 },
});

const UTM_ZONES = Array.from({ length: 60 }, (_, index) => index + 1);

/** Without the device's position, the first of these that fits is suggested. */
export const NATIONAL_SYSTEMS: readonly ProjectedSystem[] = [
  LAMBERT_93,
  ...[42, 43, 44, 45, 46, 47, 48, 49, 50].map(createConicZone),
  ...NTF_ZONES.map((zone) => createNtfZone(zone, true)),
  ...NEIGHBOURING_SYSTEMS,
  ...NTF_ZONES.map((zone) => createNtfZone(zone, false)),
];

/** Every system that the user can choose, in display order. */
export const PROJECTED_SYSTEMS: readonly ProjectedSystem[] = [
  ...NATIONAL_SYSTEMS,
  WEB_MERCATOR,
  ...UTM_ZONES.map((zone) => createUtmZone(zone, 'N')),
  ...UTM_ZONES.map((zone) => createUtmZone(zone, 'S')),
];

export const findProjectedSystem = (crs: string): ProjectedSystem | undefined =>
  PROJECTED_SYSTEMS.find((system) => system.crs === crs);

export const findUtmZone = (lon: number): number => (Math.floor((lon + 540) / 6) % 60) + 1;

/** Returns the northern and southern systems of a zone. */
export const listUtmSystems = (zone: number): ProjectedSystem[] =>
  PROJECTED_SYSTEMS.filter(({ utmZone }) => utmZone === zone);

export const isWithinSystemBounds = ({ bounds }: ProjectedSystem, { x, y }: ProjectedPosition): boolean =>
  x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
