import { createSheet } from './createSheet';

it.each([
  ['one line', 'Split', '<row r="2">'],
  ['two lines', 'Split\nStreet side', '<row r="2" ht="30" customHeight="1">'],
  ['a line that wraps twice', 'x'.repeat(150), '<row r="2" ht="45" customHeight="1">'],
  ["more lines than Excel's tallest row", 'x\n'.repeat(100), '<row r="2" ht="409" customHeight="1">'],
])('fits the height of a row to %s', async (_name, note, expectedTag) => {
  const sheet = createSheet('Photos', { columns: [{ header: 'Note', getValue: (row) => row }], rows: [note] });

  const { blocks } = await sheet.encodeXml(async () => {});

  expect(Buffer.concat(blocks).toString()).toContain(expectedTag);
});
