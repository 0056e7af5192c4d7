import { computeGreatCircleDistance } from '@/utils/geodesy';
import { createProjection, type Projection } from './createProjection';
import { normalizeCrsName, WGS_84_CRS } from './normalizeCrsName';
import {
  type DatumName,
  findProjectedSystem,
  findUtmZone,
  listUtmSystems,
  NATIONAL_SYSTEMS,
  type ProjectedSystem,
  WEB_MERCATOR,
} from './projectedSystems';

/** What a file says about its system: a code or URN, a definition in well-known text, or both. */
export interface DeclaredCrs {
  code?: string;
  wkt?: string;
}

export interface CoordinateSystem {
  /** Null unless it is one of `PROJECTED_SYSTEMS`. */
  crs: string | null;
  displayName: string;
  /** Null for degrees that need no conversion. */
  projDefinition: string | null;
  /** Set for degrees on a datum that needs a shift. */
  isGeographic?: boolean;
}

export const WGS_84_SYSTEM: CoordinateSystem = { crs: null, displayName: 'WGS 84', projDefinition: null };

/** Each matches the OGC and Esri names of a datum, in lowercase and without separators. */
const DATUM_PATTERNS: [DatumName, RegExp][] = [
  ['wgs84', /wgs(19)?84|worldgeodeticsystem1984|etr[sf]|europeanterrestrial|sweref99|irenet95|itrf/],
  ['wgs84', /^d?rg(f|r|m|af|spm|nc|pf)|reseaugeodesique|rraf|reseaudereferencedesantilles/],
  ['wgs84', /nad(19)?83|northamerican(datum)?1983|^d?gda|geocentricdatumofaustralia/],
  ['wgs84', /nzgd2000|newzealandgeodeticdatum2000|sirgas|sistemadereferenciageocentrico/],
  ['ntf', /^d?ntf|nouvelletriangulationfrancaise/],
  ['bd72', /belge1972|bd72/],
  ['ch1903', /ch1903/],
  ['osgb36', /osgb(19)?36|greatbritain1936/],
];
/** The methods for which proj4's reading of well-known text agrees with GDAL's. */
const VERIFIED_METHOD_PATTERN =
  /(PROJECTION|METHOD)\["(Transverse.Mercator|Gauss.Kruger|Lambert.(Conformal.Conic|Conic.Conformal)(.\(?[12]SP\)?)?|Lambert.Azimuthal.Equal.Area|Albers[^"]*|Mercator(_[12]SP)?|(Oblique|Double).Stereographic|Hotine_Oblique_Mercator_Azimuth_(Center|Natural_Origin))"/i;
const REVERSED_AXIS_PATTERN = /AXIS\["[^"]*",\s*(WEST|SOUTH)|"Scale_Factor",\s*-/i;
const DEGREES_FROM_GREENWICH_PATTERN = /PRIMEM\["Greenwich".*UNIT\["(Decimal.)?Degree/is;
const ROOT_AUTHORITY_PATTERN = /(?:AUTHORITY|ID)\["EPSG",\s*"?(\d+)"?\]\s*\]$/i;
const SAME_PROJECTION_TOLERANCE_M = 0.1;
/** proj4 omits or misapplies the shift of a datum that the text only names. */
const UNSHIFTED_DATUM_TOLERANCE_M = 300;

const findDatumName = (wkt: string): DatumName | undefined => {
  const name = (/(?:DATUM|ENSEMBLE)\["([^"]*)"/i.exec(wkt)?.[1] ?? '').toLowerCase().replace(/[^a-z\d]/g, '');
  return DATUM_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
};

const parseProjection = (wkt: string): Projection | null => {
  try {
    return createProjection({ projDefinition: wkt });
  } catch {
    return null;
  }
};

/** Compares by result, because each vendor names the same system and its parameters differently. */
const isSameProjection = (projection: Projection, system: ProjectedSystem): boolean => {
  const { minX, maxX, minY, maxY } = system.bounds;
  const systemProjection = createProjection(system);
  const toleranceM = system.datumName === 'wgs84' ? SAME_PROJECTION_TOLERANCE_M : UNSHIFTED_DATUM_TOLERANCE_M;
  return [0.25, 0.75].every((fraction) => {
    const position = { x: minX + fraction * (maxX - minX), y: minY + fraction * (maxY - minY) };
    const actual = projection.toCoordinates(position);
    const expected = systemProjection.toCoordinates(position);
    return actual && expected && computeGreatCircleDistance(actual, expected) <= toleranceM;
  });
};

const findEquivalentSystem = (
  projection: Projection,
  datumName: DatumName | undefined,
): ProjectedSystem | undefined => {
  const centralMeridian = projection.toCoordinates({ x: 500_000, y: 5_000_000 })?.lon ?? 0;
  return [...NATIONAL_SYSTEMS, WEB_MERCATOR, ...listUtmSystems(findUtmZone(centralMeridian))].find(
    (system) => system.datumName === datumName && isSameProjection(projection, system),
  );
};

const resolveCode = (code: string): CoordinateSystem | undefined => {
  const crs = normalizeCrsName(code);
  return crs === WGS_84_CRS ? WGS_84_SYSTEM : findProjectedSystem(crs);
};

/** Prefers Jalon's own definition. Uses the text itself only if it gives the datum shift or its datum needs none. */
const resolveWkt = (wkt: string, displayName: string): CoordinateSystem | undefined => {
  const datumName = findDatumName(wkt);
  const isGeographic = !/PROJ(CS|CRS)\[/i.test(wkt);
  if (isGeographic && !DEGREES_FROM_GREENWICH_PATTERN.test(wkt)) return undefined;
  if (isGeographic && datumName === 'wgs84') return WGS_84_SYSTEM;

  // An Esri compound system appends the vertical one after the root element.
  const projDefinition = wkt.replace(/,\s*VERTCS\[.*/is, '');
  const projection = parseProjection(projDefinition);
  if (!projection) return undefined;
  const equivalentSystem = isGeographic ? undefined : findEquivalentSystem(projection, datumName);
  if (equivalentSystem) return equivalentSystem;

  const isDatumDefined = datumName === 'wgs84' || /TOWGS84\[/i.test(wkt);
  const isMethodVerified = isGeographic || (VERIFIED_METHOD_PATTERN.test(wkt) && !REVERSED_AXIS_PATTERN.test(wkt));
  return isDatumDefined && isMethodVerified ? { crs: null, displayName, projDefinition, isGeographic } : undefined;
};

/** Returns null for a local or undefined system, which says nothing about where the coordinates are. */
export const resolveDeclaredCrs = ({
  code = '',
  wkt = '',
}: DeclaredCrs): CoordinateSystem | { unsupportedName: string } | null => {
  if (/^(LOCAL_CS|ENGCRS)\[|^GEOGCS\["(GCS_)?Undefined/i.test(wkt)) return null;
  const rootCode = ROOT_AUTHORITY_PATTERN.exec(wkt)?.[1];
  const name = /"([^"]+)"/.exec(wkt)?.[1]?.replaceAll('_', ' ') ?? (normalizeCrsName(code) || wkt.slice(0, 40));
  return resolveCode(code) ?? resolveCode(`EPSG:${rootCode}`) ?? resolveWkt(wkt, name) ?? { unsupportedName: name };
};
