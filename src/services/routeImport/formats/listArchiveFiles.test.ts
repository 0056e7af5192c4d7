import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { parseRouteContent } from '@test/support/routeFiles';

const CSV_BYTES = strToU8(`name,lat,lon\n${'P1,45.1,3.1\n'.repeat(50)}`);

const buildArchive = () => Buffer.from(zipSync({ 'poles.csv': CSV_BYTES }));

it('reads an archive whose sizes follow each entry', async () => {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [fileName, bytes] of Object.entries({ 'README.txt': strToU8('Lot 4'), 'poles.csv': CSV_BYTES })) {
    const entry = new ZipDeflate(fileName);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();

  expect((await parseRouteContent(Buffer.concat(chunks))).points).toHaveLength(50);
});

it('rejects an entry that inflates past its declared size', async () => {
  const archive = buildArchive();
  const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(20, uncompressedSizeOffset);

  expect((await parseRouteContent(archive)).rejectionReason).toBe('malformed_file');
});

it('rejects an entry that does not match its checksum', async () => {
  const archive = Buffer.from(zipSync({ 'poles.csv': CSV_BYTES }, { level: 0 }));
  archive.write('46', archive.indexOf('45.1'));

  expect((await parseRouteContent(archive)).rejectionReason).toBe('malformed_file');
});

it('names the password as the cause for an encrypted entry', async () => {
  const archive = buildArchive();
  const flagsOffset = 6;
  archive[flagsOffset] |= 1;

  expect((await parseRouteContent(archive)).rejectionReason).toBe('password_protected');
});
