import type { ShutterReading } from '@/types/photo.types';
import {
  createByteValue,
  createRationalValue,
  createTextValue,
  type TiffDirectory,
  type TiffValue,
} from './tiffEncoding';

const GPS_TAGS = {
  versionId: 0x00,
  latitudeRef: 0x01,
  latitude: 0x02,
  longitudeRef: 0x03,
  longitude: 0x04,
  altitudeRef: 0x05,
  altitude: 0x06,
  timeStamp: 0x07,
  imageDirectionRef: 0x10,
  imageDirection: 0x11,
  mapDatum: 0x12,
  dateStamp: 0x1d,
  horizontalError: 0x1f,
} as const;

const UNITS_PER_SECOND = 100_000;
const UNITS_PER_MINUTE = 60 * UNITS_PER_SECOND;
const UNITS_PER_DEGREE = 60 * UNITS_PER_MINUTE;

const createAngleValue = (degrees: number): TiffValue => {
  const units = Math.round(Math.abs(degrees) * UNITS_PER_DEGREE);
  return createRationalValue(
    [Math.floor(units / UNITS_PER_DEGREE), 1],
    [Math.floor(units / UNITS_PER_MINUTE) % 60, 1],
    [units % UNITS_PER_MINUTE, UNITS_PER_SECOND],
  );
};

const createLengthValue = (lengthM: number): TiffValue =>
  createRationalValue([Math.round(Math.abs(lengthM) * 100), 100]);

const buildPositionTags = ({ lat, lon, altitude, accuracyM, createdAt }: ShutterReading): TiffDirectory => {
  if (lat === null || lon === null) return {};
  const time = new Date(createdAt);
  return {
    [GPS_TAGS.latitudeRef]: createTextValue(lat < 0 ? 'S' : 'N'),
    [GPS_TAGS.latitude]: createAngleValue(lat),
    [GPS_TAGS.longitudeRef]: createTextValue(lon < 0 ? 'W' : 'E'),
    [GPS_TAGS.longitude]: createAngleValue(lon),
    [GPS_TAGS.mapDatum]: createTextValue('WGS-84'),
    [GPS_TAGS.dateStamp]: createTextValue(time.toISOString().slice(0, 10).replaceAll('-', ':')),
    [GPS_TAGS.timeStamp]: createRationalValue(
      [time.getUTCHours(), 1],
      [time.getUTCMinutes(), 1],
      [time.getUTCSeconds(), 1],
    ),
    [GPS_TAGS.horizontalError]: accuracyM === null ? null : createLengthValue(accuracyM),
    [GPS_TAGS.altitudeRef]: altitude === null ? null : createByteValue([altitude < 0 ? 1 : 0]),
    [GPS_TAGS.altitude]: altitude === null ? null : createLengthValue(altitude),
  };
};

const buildDirectionTags = ({ azimuthDeg, azimuthRef }: ShutterReading): TiffDirectory => {
  if (azimuthDeg === null) return {};
  return {
    [GPS_TAGS.imageDirectionRef]: createTextValue(azimuthRef === 'true' ? 'T' : 'M'),
    [GPS_TAGS.imageDirection]: createRationalValue([Math.round(azimuthDeg * 100) % 36_000, 100]),
  };
};

/** Returns null if `reading` has neither a position nor an azimuth. */
export const buildGpsDirectory = (reading: ShutterReading): TiffDirectory | null => {
  const tags = { ...buildPositionTags(reading), ...buildDirectionTags(reading) };
  if (Object.keys(tags).length === 0) return null;
  return {
    ...tags,
    [GPS_TAGS.versionId]: createByteValue([2, 3, 0, 0]),
  };
};
