import JSZip from 'jszip';
import { createArchiveWriter } from './createArchiveWriter';
import { encodeCentralHeader, encodeEndRecords } from './zipRecords';

const OFFSET_PAST_4_GIB = 5_000_000_000;

afterEach(() => jest.restoreAllMocks());

it('dates an entry in local time', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(new Date(2045, 11, 31, 23, 59, 58).getTime());
  const chunks = [];

  await createArchiveWriter({ write: (chunk) => chunks.push(chunk) }, async () => {}).finalizeArchive();

  // JSZip reads the time as UTC.
  const { files } = await JSZip.loadAsync(Buffer.concat(chunks));
  expect(files.SHA256SUMS.date.toISOString()).toBe('2045-12-31T23:59:58.000Z');
});

describe('ZIP64', () => {
  it('gives the offset of an entry past 4 GiB in an extra field', () => {
    const entry = { path: 'a', sizeBytes: 1, crc32: 0, dosTime: 0, offset: OFFSET_PAST_4_GIB };

    expect(Buffer.from(encodeCentralHeader(entry)).toString('hex', 42)).toBe('ffffffff610100080000f2052a01000000');
  });

  it.each([
    ['has more than 65,535 entries', 70_000, 1000],
    ['starts past 4 GiB', 10, OFFSET_PAST_4_GIB],
  ])('describes a central directory that %s', (_name, entryCount, directoryOffset) => {
    const records = Buffer.from(encodeEndRecords(entryCount, directoryOffset, 500));

    expect([32, 40, 48, 64].map((fieldOffset) => Number(records.readBigUInt64LE(fieldOffset)))).toEqual([
      entryCount,
      500,
      directoryOffset,
      directoryOffset + 500,
    ]);
  });
});
