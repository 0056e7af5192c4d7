import { posix } from 'node:path';
import { createRandom } from '@dev/createRandom';
import { readBackupFixture } from '@test/support/backup';
import { mutateBytes, MUTATION_COUNT } from '@test/support/mutateBytes';
import { describePhoto } from '@/utils/photoLabels';
import { parseManifest } from './parseManifest';
import { listPhotoPaths } from './photoPaths';

const [, manifestBytes] = readBackupFixture().find(([path]) => path.endsWith('manifest-000001.json'));

const readManifestJson = () => JSON.parse(Buffer.from(manifestBytes).toString());

const parseEditedManifest = (editManifest) => {
  const manifest = readManifestJson();
  editManifest(manifest);
  return parseManifest(Buffer.from(JSON.stringify(manifest)));
};

const [photoId, otherPhotoId] = readManifestJson().photos.map(({ photo }) => photo.id);

it('keeps every value of a valid manifest', () => {
  expect(parseManifest(manifestBytes)).toEqual({ status: 'valid', manifest: readManifestJson() });
});

it('accepts a manifest that a text editor saved with a byte order mark and CRLF', () => {
  const text = `\uFEFF${JSON.stringify(readManifestJson(), null, 2).replaceAll('\n', '\r\n')}`;

  expect(parseManifest(Buffer.from(text))).toEqual(parseManifest(manifestBytes));
});

describe.each([
  '../SQLite/jalon.db',
  '/data/original.jpg',
  'cache/original.jpg',
  `photos/${otherPhotoId}/original.jpg`,
  `photos/${photoId}/../original.jpg`,
  `photos/${photoId}/..\\original.jpg`,
  `photos/${photoId}/..%2Foriginal.jpg`,
  `photos/${photoId}/..`,
])('the path %s', (path) => {
  it.each(['originalPath', 'stampedPath', 'thumbnailPath'])('is rejected as %s', (column) => {
    expect(parseEditedManifest(({ photos }) => (photos[0].photo[column] = path)).status).toBe('damaged');
  });

  it('is rejected for a voice note', () => {
    expect(parseEditedManifest(({ photos }) => (photos[0].voiceNote.path = path)).status).toBe('damaged');
  });
});

it.each(['..', '', photoId.toUpperCase(), `${photoId}/..`])('rejects the photo id "%s" with matching paths', (id) => {
  const text = Buffer.from(manifestBytes).toString().replaceAll(photoId, id);

  expect(parseManifest(Buffer.from(text)).status).toBe('damaged');
});

it.each([
  ['a duplicate photo', ({ photos }) => photos.push(photos[1])],
  ['a duplicate point', ({ missionPoints }) => missionPoints.push(missionPoints[0])],
  ['a point without its mission', ({ missions }) => missions.pop()],
  ['the voice note of another photo', ({ photos }) => (photos[0].voiceNote.photoId = otherPhotoId)],
  ['a photo marked deleted', ({ photos }) => (photos[0].photo.status = 'deleted')],
  ['a latitude out of range', ({ photos }) => (photos[0].photo.lat = 95)],
  ['a time out of range', ({ photos }) => (photos[0].photo.createdAt = 1e17)],
  ['a retention of zero days', ({ settings }) => (settings.retentionDays = 0)],
])('rejects %s', (_description, editManifest) => {
  expect(parseEditedManifest(editManifest).status).toBe('damaged');
});

it('accepts a mutated manifest only if its photos are usable and their paths confined', () => {
  const random = createRandom(1);

  for (let index = 0; index < MUTATION_COUNT; index += 1) {
    const { status, manifest } = parseManifest(mutateBytes(manifestBytes, random));

    expect(['valid', 'damaged', 'newerFormat']).toContain(status);
    for (const rows of manifest?.photos ?? []) {
      const directories = listPhotoPaths(rows).map((path) => posix.dirname(posix.normalize(path)));
      expect(new Set(directories)).toEqual(new Set([`photos/${rows.photo.id}`]));
      expect(describePhoto(rows.photo)).toMatch(/\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);
    }
  }
});
