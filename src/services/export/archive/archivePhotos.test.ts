import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { createArchive, parseCsvRecords, readArchiveEntries } from '@test/support/archives';
import { createTestServices } from '@test/support/createTestServices';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { updateDeliverySettings } from '../deliverySettings';

const RESERVED_BYTES = 20_000_000;

let services;
let photoBytes;

beforeAll(async () => {
  services = await createTestServices();
  updateDeliverySettings(services, null, { fileNamePattern: '{pointName}{photoNumber}' });
  const { points } = insertMission(services, { points: [{ name: 'A' }, { name: 'B' }, { name: 'C' }] });
  for (const { id: pointId } of [...points, ...points, ...points, ...points]) {
    const { id } = await createSavedPhoto(services, { pointId });
    // With its ZIP headers and its row in the part's table.
    photoBytes = (await services.renderQueue.ensureRendered(id)).stampedSize + 1400;
  }
});

beforeEach(() => (services.system.freeBytes = 50e9));

const exportParts = async (maxPartSizeBytes) => {
  updateDeliverySettings(services, null, { maxPartSizeBytes });
  const { paths } = await createArchive(services);
  const readPart = async (path) => {
    const bytes = await services.fileStorage.readFile(path);
    const entries = await readArchiveEntries(bytes);
    const imagePaths = Object.keys(entries).filter((entryPath) => entryPath.endsWith('.jpg'));
    return { path, sizeBytes: bytes.length, entries, imagePaths };
  };
  return Promise.all(paths.map(readPart));
};

const listPhotoGroups = (parts) =>
  parts.map(({ imagePaths }) => imagePaths.map((path) => path.slice(7, -4)).join(' ')).filter(Boolean);

describe('ZIP parts', () => {
  it('keep the photos of a point together', async () => {
    expect(listPhotoGroups(await exportParts(7 * photoBytes))).toEqual(['A1 A2 A3 A4', 'B1 B2 B3 B4', 'C1 C2 C3 C4']);
  });

  it('split a point that is larger than a part', async () => {
    expect(listPhotoGroups(await exportParts(3.8 * photoBytes)).slice(0, 3)).toEqual(['A1 A2 A3', 'A4', 'B1 B2 B3']);
  });

  it('are numbered, and the last gives their count', async () => {
    const parts = await exportParts(7 * photoBytes);

    expect(parts[0].path).toMatch(/\d_part1\.zip$/);
    expect(parts.at(-1).path).toContain(`_part${parts.length}of${parts.length}.zip`);
  });

  it('are one plain archive if everything fits', async () => {
    expect(await exportParts(1e9)).toMatchObject([{ path: expect.stringMatching(/_\d{6}\.zip$/) }]);
  });

  it('each have the table of their own photos', async () => {
    const [, { entries, imagePaths }] = await exportParts(7 * photoBytes);

    expect(parseCsvRecords(entries['photos-part2.csv']).map(({ File }) => File)).toEqual(imagePaths);
  });

  it('each list the checksums of their own files', async () => {
    for (const { entries } of await exportParts(7 * photoBytes)) {
      const { SHA256SUMS, ...files } = entries;
      const formatLine = ([path, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${path}\n`;

      expect(SHA256SUMS.toString()).toBe(Object.entries(files).map(formatLine).join(''));
    }
  });

  it('split a table that is larger than a part by rows', async () => {
    const entries = (await exportParts(20_000)).flatMap((part) => Object.entries(part.entries));

    const kmlFiles = entries.filter(([path]) => path.endsWith('.kml'));
    expect(kmlFiles.map(([path, bytes]) => [path, bytes.toString().match(/<Placemark>/g).length])).toEqual([
      ['photos_1-6.kml', 6],
      ['photos_7-12.kml', 6],
    ]);
  });

  it('never exceed a limit that each photo fits in', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 20_000, max: 200_000 }), async (maxPartSizeBytes) => {
        const sizes = (await exportParts(maxPartSizeBytes)).map(({ sizeBytes }) => sizeBytes);

        expect(sizes.filter((sizeBytes) => sizeBytes > maxPartSizeBytes)).toEqual([]);
      }),
      { numRuns: 10 },
    );
  });

  it('need free space for one part when each is moved off the phone', async () => {
    updateDeliverySettings(services, null, { maxPartSizeBytes: 50_000 });
    services.system.freeBytes = RESERVED_BYTES + 50_000;

    expect((await createArchive(services, { movesFiles: true })).entries).toHaveLength(12);
  });

  it('need free space for all parts when they are shared', async () => {
    services.system.freeBytes = RESERVED_BYTES + 50_000;

    await expect(exportParts(50_000)).rejects.toMatchObject({ messageKey: 'exporting.notEnoughSpace' });
  });
});
