import exifr from 'exifr';
import fc from 'fast-check';
import { coordinatesArbitrary } from '@test/support/arbitraries';
import { buildStampContent } from '@test/support/buildStampContent';
import { createTestServices } from '@test/support/createTestServices';
import { getSmallJpeg } from '@test/support/records';
import { findJpegSegments } from '@/utils/jpegSegments';
import { insertMetadata } from './insertMetadata';

let jpeg;

beforeAll(async () => {
  jpeg = getSmallJpeg(await createTestServices());
});

const writeAndReadTags = (overrides) =>
  exifr.parse(insertMetadata(jpeg, jpeg, { ...buildStampContent(overrides), width: 90, height: 120 }), {
    reviveValues: false,
  });

it('round-trips positions in every hemisphere', async () => {
  await fc.assert(
    fc.asyncProperty(coordinatesArbitrary, async ({ lat, lon }) => {
      expect(await writeAndReadTags({ lat, lon })).toMatchObject({
        latitude: expect.closeTo(lat, 8),
        longitude: expect.closeTo(lon, 8),
      });
    }),
  );
});

it('marks a negative altitude as below sea level', async () => {
  const { GPSAltitude, GPSAltitudeRef } = await writeAndReadTags({ altitude: -28.5 });

  expect([GPSAltitude, ...GPSAltitudeRef]).toEqual([28.5, 1]);
});

it('writes the image direction with its reference', async () => {
  expect(await writeAndReadTags({ azimuthDeg: 247.25, azimuthRef: 'magnetic' })).toMatchObject({
    GPSImgDirection: 247.25,
    GPSImgDirectionRef: 'M',
  });
});

it('writes the local time with its offset', async () => {
  expect(await writeAndReadTags({ utcOffsetMinutes: -210 })).toMatchObject({
    DateTimeOriginal: '2027:01:07 10:02:05',
    OffsetTimeOriginal: '-03:30',
  });
});

it('writes the GPS time in UTC', async () => {
  expect(await writeAndReadTags({ utcOffsetMinutes: 720 })).toMatchObject({
    GPSDateStamp: '2027:01:07',
    GPSTimeStamp: [13, 32, 5],
  });
});

it('round-trips a note outside ASCII', async () => {
  expect(await writeAndReadTags({ note: 'Nœud à 5 € 👷' })).toMatchObject({ ImageDescription: 'Nœud à 5 € 👷' });
});

it('writes no GPS tag without a fix', async () => {
  const tags = await writeAndReadTags({ lat: null, lon: null, altitude: null, accuracyM: null });

  expect(Object.keys(tags).filter((tagName) => tagName.startsWith('GPS'))).toEqual([]);
});

it('writes the capture time as the modification and digitization times', async () => {
  expect(await writeAndReadTags()).toMatchObject({
    ModifyDate: '2027:01:07 14:32:05',
    OffsetTime: '+01:00',
    CreateDate: '2027:01:07 14:32:05',
    OffsetTimeDigitized: '+01:00',
  });
});

describe('metadata of the original', () => {
  const encodeSegment = (marker, identifier, content) => {
    const segment = Buffer.concat([Buffer.alloc(4), Buffer.from(identifier, 'latin1'), content]);
    segment.writeUInt16BE(marker);
    segment.writeUInt16BE(segment.length - 2, 2);
    return segment;
  };
  const encodeExif = (tiff) => encodeSegment(0xffe1, 'Exif\0\0', tiff);
  const parseHex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
  const readProfile = (bytes) => Buffer.concat(findJpegSegments(bytes, 'iccProfile'));

  // Make is inline, and Model follows the directory.
  const TIFF_BY_BYTE_ORDER = {
    big: '4d4d002a 00000008 0002 010f0002 00000004 4c474500 01100002 00000009 00000026 00000000 4e6578757320355800',
    little: '49492a00 08000000 0200 0f010200 04000000 4c474500 10010200 09000000 26000000 00000000 4e6578757320355800',
  };
  const PROFILE_SEGMENTS = [1, 2].map((index) => encodeSegment(0xffe2, 'ICC_PROFILE\0', Buffer.of(index, 2, 80, 51)));

  /** Native Skia writes the same JPEG as CanvasKit, without its sRGB profile. */
  const createNativeJpeg = () => {
    const [{ byteOffset, length }] = findJpegSegments(jpeg, 'iccProfile');
    return Buffer.concat([jpeg.subarray(0, byteOffset), jpeg.subarray(byteOffset + length)]);
  };
  const insertFromOriginal = (segments, renderedJpeg = createNativeJpeg()) => {
    const originalJpeg = Buffer.concat([jpeg.subarray(0, 2), ...segments, createNativeJpeg().subarray(2)]);
    return insertMetadata(renderedJpeg, originalJpeg, { ...buildStampContent(), width: 90, height: 120 });
  };

  it.each(Object.entries(TIFF_BY_BYTE_ORDER))('keeps a %s-endian make and model', async (_byteOrder, tiff) => {
    const output = insertFromOriginal([encodeExif(parseHex(tiff))]);

    expect(await exifr.parse(output)).toMatchObject({ Make: 'LGE', Model: 'Nexus 5X' });
  });

  it('omits the make of an original without EXIF', async () => {
    expect(await exifr.parse(insertFromOriginal([]))).not.toHaveProperty('Make');
  });

  it('keeps every segment of the ICC profile', () => {
    expect(readProfile(insertFromOriginal(PROFILE_SEGMENTS))).toEqual(Buffer.concat(PROFILE_SEGMENTS));
  });

  it('omits the multi-picture segment, which has the marker of an ICC profile', () => {
    const segment = encodeSegment(0xffe2, 'MPF\0', Buffer.alloc(20));

    expect(Buffer.from(insertFromOriginal([segment])).includes(segment)).toBe(false);
  });

  it.each([
    ['uncalibrated with a profile', PROFILE_SEGMENTS, 0xffff],
    ['sRGB without a profile', [], 1],
  ])('labels the colour space %s', async (_title, segments, expected) => {
    expect(await exifr.parse(insertFromOriginal(segments))).toMatchObject({ ColorSpace: expected });
  });

  it('does not relabel pixels that Skia has converted', () => {
    expect(readProfile(insertFromOriginal(PROFILE_SEGMENTS, jpeg))).toEqual(readProfile(jpeg));
  });

  it('writes its own tags whatever damage the EXIF of the original has', async () => {
    const tiff = parseHex(TIFF_BY_BYTE_ORDER.big);
    const indexes = fc.nat(tiff.length - 1);

    await fc.assert(
      fc.asyncProperty(indexes, fc.nat(255), indexes, async (changedIndex, byte, lastIndex) => {
        const damagedTiff = Buffer.from(tiff).fill(byte, changedIndex, changedIndex + 1);
        const output = insertFromOriginal([encodeExif(damagedTiff.subarray(0, lastIndex + 1))]);

        expect(await exifr.parse(output)).toMatchObject({ Software: 'Jalon' });
      }),
    );
  });
});
