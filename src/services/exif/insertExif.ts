import type { Size } from '@/types/graphics.types';
import type { ShutterReading } from '@/types/photo.types';
import { formatCaptureDateTime, formatUtcOffset } from '@/utils/captureTime';
import { buildGpsDirectory } from './buildGpsDirectory';
import {
  createLongValue,
  createRationalValue,
  createShortValue,
  createTextValue,
  createUndefinedValue,
  encodeDirectory,
  encodeUint16,
  encodeUint32,
  encodeUtf8,
  type TiffDirectory,
} from './tiffEncoding';

type ExifContent = ShutterReading & Size & { note: string };

const TAGS = {
  imageDescription: 0x010e,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  software: 0x0131,
  yCbCrPositioning: 0x0213,
  exifOffset: 0x8769,
  gpsOffset: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  componentsConfiguration: 0x9101,
  userComment: 0x9286,
  flashpixVersion: 0xa000,
  colorSpace: 0xa001,
  pixelWidth: 0xa002,
  pixelHeight: 0xa003,
} as const;

const MARKERS = { startOfImage: 0xffd8, jfif: 0xffe0, exif: 0xffe1 } as const;
const TIFF_HEADER = [...encodeUtf8('MM'), ...encodeUint16(42), ...encodeUint32(8)];

const encodeUtf16 = (text: string): number[] =>
  text.split('').flatMap((codeUnit) => encodeUint16(codeUnit.charCodeAt(0)));

const buildImageDirectory = (note: string, exifOffset: number, gpsOffset: number | null): TiffDirectory => ({
  [TAGS.orientation]: createShortValue(1),
  [TAGS.xResolution]: createRationalValue([72, 1]),
  [TAGS.yResolution]: createRationalValue([72, 1]),
  [TAGS.resolutionUnit]: createShortValue(2),
  [TAGS.software]: createTextValue('Jalon'),
  [TAGS.yCbCrPositioning]: createShortValue(1),
  [TAGS.exifOffset]: createLongValue(exifOffset),
  [TAGS.gpsOffset]: gpsOffset === null ? null : createLongValue(gpsOffset),
  [TAGS.imageDescription]: note === '' ? null : createTextValue(note),
});

const buildExifDirectory = (content: ExifContent): TiffDirectory => ({
  [TAGS.exifVersion]: createUndefinedValue(encodeUtf8('0232')),
  [TAGS.dateTimeOriginal]: createTextValue(formatCaptureDateTime(content).replaceAll('-', ':')),
  [TAGS.offsetTimeOriginal]: createTextValue(formatUtcOffset(content.utcOffsetMinutes)),
  [TAGS.componentsConfiguration]: createUndefinedValue([1, 2, 3, 0]),
  [TAGS.flashpixVersion]: createUndefinedValue(encodeUtf8('0100')),
  [TAGS.colorSpace]: createShortValue(1),
  [TAGS.pixelWidth]: createLongValue(content.width),
  [TAGS.pixelHeight]: createLongValue(content.height),
  [TAGS.userComment]:
    content.note === '' ? null : createUndefinedValue([...encodeUtf8('UNICODE\0'), ...encodeUtf16(content.note)]),
});

const encodeTiff = (content: ExifContent): number[] => {
  const gpsDirectory = buildGpsDirectory(content);
  const encodeImageDirectory = (exifOffset: number, gpsOffset: number): number[] =>
    encodeDirectory(buildImageDirectory(content.note, exifOffset, gpsDirectory ? gpsOffset : null), TIFF_HEADER.length);

  // The length of the image directory does not depend on the offsets that it holds.
  const exifOffset = TIFF_HEADER.length + encodeImageDirectory(0, 0).length;
  const exifBytes = encodeDirectory(buildExifDirectory(content), exifOffset);
  const gpsOffset = exifOffset + exifBytes.length;
  const gpsBytes = gpsDirectory ? encodeDirectory(gpsDirectory, gpsOffset) : [];
  return [...TIFF_HEADER, ...encodeImageDirectory(exifOffset, gpsOffset), ...exifBytes, ...gpsBytes];
};

/** Returns Skia's `jpeg` with an EXIF segment instead of its JFIF segment, since each must come first. */
export const insertExif = (jpeg: Uint8Array, content: ExifContent): Uint8Array => {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const imageData = jpeg.subarray(view.getUint16(2) === MARKERS.jfif ? 4 + view.getUint16(4) : 2);
  const payload = [...encodeUtf8('Exif\0\0'), ...encodeTiff(content)];
  const header = [...[MARKERS.startOfImage, MARKERS.exif, payload.length + 2].flatMap(encodeUint16), ...payload];

  const output = new Uint8Array(header.length + imageData.length);
  output.set(header);
  output.set(imageData, header.length);
  return output;
};
