import exifr from 'exifr';
import fc from 'fast-check';
import { coordinatesArbitrary } from '@test/support/arbitraries';
import { buildStampContent } from '@test/support/buildStampContent';
import { createTestServices } from '@test/support/createTestServices';
import { getSmallJpeg } from '@test/support/records';
import { insertExif } from './insertExif';

let jpeg;

beforeAll(async () => {
  jpeg = getSmallJpeg(await createTestServices());
});

const writeAndReadTags = (overrides) =>
  exifr.parse(insertExif(jpeg, { ...buildStampContent(overrides), width: 90, height: 120 }), { reviveValues: false });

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
