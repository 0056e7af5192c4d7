import type { Size } from '@/types/graphics.types';
import type { PhotoCredits, ShutterReading } from '@/types/photo.types';
import { formatCaptureDateTime, formatUtcOffset } from '@/utils/captureTime';
import { readExifText } from '@/utils/exifTags';
import { SEGMENT_TYPES } from '@/utils/jpegSegments';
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
  type TiffValue,
} from './tiffEncoding';

export type ExifContent = ShutterReading & Size & { note: string; stampOptions?: PhotoCredits };

interface SegmentContent extends ExifContent {
  /** The source of the camera's make and model. */
  originalJpeg: Uint8Array;
  /** False if an ICC profile defines the colour space. */
  isSrgb: boolean;
}

const TAGS = {
  documentName: 0x010d,
  imageDescription: 0x010e,
  make: 0x010f,
  model: 0x0110,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  software: 0x0131,
  dateTime: 0x0132,
  artist: 0x013b,
  yCbCrPositioning: 0x0213,
  copyright: 0x8298,
  exifOffset: 0x8769,
  gpsOffset: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  dateTimeDigitized: 0x9004,
  offsetTime: 0x9010,
  offsetTimeOriginal: 0x9011,
  offsetTimeDigitized: 0x9012,
  componentsConfiguration: 0x9101,
  userComment: 0x9286,
  flashpixVersion: 0xa000,
  colorSpace: 0xa001,
  pixelWidth: 0xa002,
  pixelHeight: 0xa003,
} as const;

const COLOR_SPACES = { srgb: 1, uncalibrated: 0xffff } as const;
const MAX_CAMERA_NAME_LENGTH = 100;
const TIFF_HEADER = [...encodeUtf8('MM'), ...encodeUint16(42), ...encodeUint32(8)];

const encodeUtf16 = (text: string): number[] =>
  text.split('').flatMap((codeUnit) => encodeUint16(codeUnit.charCodeAt(0)));

const createOptionalTextValue = (text = ''): TiffValue | null => (text === '' ? null : createTextValue(text));

/** Every date is the capture time, so that the same content always renders to the same bytes. */
const createDateTimeValue = (content: ExifContent): TiffValue =>
  createTextValue(formatCaptureDateTime(content).replaceAll('-', ':'));

const createOffsetValue = (content: ExifContent): TiffValue =>
  createTextValue(formatUtcOffset(content.utcOffsetMinutes));

const buildImageDirectory = (content: SegmentContent, exifOffset: number, gpsOffset: number | null): TiffDirectory => ({
  [TAGS.make]: createOptionalTextValue(readExifText(content.originalJpeg, TAGS.make, MAX_CAMERA_NAME_LENGTH)),
  [TAGS.model]: createOptionalTextValue(readExifText(content.originalJpeg, TAGS.model, MAX_CAMERA_NAME_LENGTH)),
  [TAGS.dateTime]: createDateTimeValue(content),
  [TAGS.orientation]: createShortValue(1),
  [TAGS.xResolution]: createRationalValue([72, 1]),
  [TAGS.yResolution]: createRationalValue([72, 1]),
  [TAGS.resolutionUnit]: createShortValue(2),
  [TAGS.software]: createTextValue('Jalon'),
  [TAGS.yCbCrPositioning]: createShortValue(1),
  [TAGS.exifOffset]: createLongValue(exifOffset),
  [TAGS.gpsOffset]: gpsOffset === null ? null : createLongValue(gpsOffset),
  [TAGS.imageDescription]: createOptionalTextValue(content.note),
  [TAGS.artist]: createOptionalTextValue(content.stampOptions?.surveyorName),
  [TAGS.copyright]: createOptionalTextValue(content.stampOptions?.companyName),
  [TAGS.documentName]: createOptionalTextValue(content.stampOptions?.orderReference),
});

const buildExifDirectory = (content: SegmentContent): TiffDirectory => ({
  [TAGS.exifVersion]: createUndefinedValue(encodeUtf8('0232')),
  [TAGS.dateTimeOriginal]: createDateTimeValue(content),
  [TAGS.dateTimeDigitized]: createDateTimeValue(content),
  [TAGS.offsetTime]: createOffsetValue(content),
  [TAGS.offsetTimeOriginal]: createOffsetValue(content),
  [TAGS.offsetTimeDigitized]: createOffsetValue(content),
  [TAGS.componentsConfiguration]: createUndefinedValue([1, 2, 3, 0]),
  [TAGS.flashpixVersion]: createUndefinedValue(encodeUtf8('0100')),
  [TAGS.colorSpace]: createShortValue(content.isSrgb ? COLOR_SPACES.srgb : COLOR_SPACES.uncalibrated),
  [TAGS.pixelWidth]: createLongValue(content.width),
  [TAGS.pixelHeight]: createLongValue(content.height),
  [TAGS.userComment]:
    content.note === '' ? null : createUndefinedValue([...encodeUtf8('UNICODE\0'), ...encodeUtf16(content.note)]),
});

const encodeTiff = (content: SegmentContent): number[] => {
  const gpsDirectory = buildGpsDirectory(content);
  const encodeImageDirectory = (exifOffset: number, gpsOffset: number): number[] =>
    encodeDirectory(buildImageDirectory(content, exifOffset, gpsDirectory ? gpsOffset : null), TIFF_HEADER.length);

  // The length of the image directory does not depend on the offsets that it holds.
  const exifOffset = TIFF_HEADER.length + encodeImageDirectory(0, 0).length;
  const exifBytes = encodeDirectory(buildExifDirectory(content), exifOffset);
  const gpsOffset = exifOffset + exifBytes.length;
  const gpsBytes = gpsDirectory ? encodeDirectory(gpsDirectory, gpsOffset) : [];
  return [...TIFF_HEADER, ...encodeImageDirectory(exifOffset, gpsOffset), ...exifBytes, ...gpsBytes];
};

export const encodeExifSegment = (content: SegmentContent): number[] => {
  const { marker, identifier } = SEGMENT_TYPES.exif;
  const payload = [...encodeUtf8(identifier), ...encodeTiff(content)];
  return [...encodeUint16(marker), ...encodeUint16(payload.length + 2), ...payload];
};
