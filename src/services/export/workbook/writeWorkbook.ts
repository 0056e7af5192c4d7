import { Zip } from 'fflate';
import { i18n } from '@/i18n/i18n';
import type { Table } from '@/types/export.types';
import { concatenateBlocks, encodeBlocks } from '../formats/encodeText';
import type { SheetTables } from '../tables/buildSheetTables';
import { createSheet, type Sheet } from './createSheet';
import { DeflatedEntry } from './DeflatedEntry';
import {
  formatContentTypes,
  formatRelationships,
  NAMESPACES,
  STYLES_XML,
  XML_DECLARATION,
  type Relationship,
} from './workbookXml';

/** Returns a sheet for each table that has a row. */
export const listSheets = ({ points, defects, spans, photos }: SheetTables): Sheet[] => {
  const names = i18n.t('exporting.sheets', { returnObjects: true });
  const createFilledSheet = <Row>(name: string, table: Table<Row>): Sheet[] =>
    table.rows.length === 0 ? [] : [createSheet(name, table)];
  return [
    ...createFilledSheet(names.points, points),
    ...createFilledSheet(names.defects, defects),
    ...createFilledSheet(names.spans, spans),
    ...createFilledSheet(names.photos, photos),
  ];
};

const formatWorkbook = (sheets: Sheet[]): string[] => [
  `${XML_DECLARATION}<workbook ${NAMESPACES}><bookViews><workbookView/></bookViews><sheets>`,
  ...sheets.map(({ name }, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`),
  '</sheets><definedNames>',
  // Excel needs this name to sort a filtered range.
  ...sheets.map(
    ({ name, absoluteRange }, index) =>
      `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">'${name}'!${absoluteRange}</definedName>`,
  ),
  '</definedNames></workbook>',
];

/**
 * Writes an XLSX file, awaiting `yieldIfBusy` between blocks. hucre, which reads workbooks for route import, builds
 * one with several sheets or with links in a single block of about 2.5 ms a row.
 */
export const writeWorkbook = async (sheets: Sheet[], yieldIfBusy: () => Promise<void>): Promise<Uint8Array> => {
  const blocks: Uint8Array[] = [];
  const zip = new Zip((error, block) => {
    if (error) throw error;
    blocks.push(block);
  });

  const addPart = async (path: string, partBlocks: Uint8Array[]): Promise<void> => {
    const entry = new DeflatedEntry(path);
    zip.add(entry);
    for (const [index, block] of partBlocks.entries()) {
      entry.push(block, index === partBlocks.length - 1);
      await yieldIfBusy();
    }
  };
  const addText = async (path: string, chunks: Iterable<string>): Promise<void> =>
    addPart(path, await encodeBlocks(chunks, yieldIfBusy));

  const sheetPaths = sheets.map((_sheet, index) => `worksheets/sheet${index + 1}.xml`);
  const sheetRelationships = sheetPaths.map((target): Relationship => ({ type: 'worksheet', target }));
  await addText('[Content_Types].xml', formatContentTypes(sheetPaths));
  await addText('_rels/.rels', formatRelationships([{ type: 'officeDocument', target: 'xl/workbook.xml' }]));
  await addText('xl/workbook.xml', formatWorkbook(sheets));
  await addText(
    'xl/_rels/workbook.xml.rels',
    formatRelationships([...sheetRelationships, { type: 'styles', target: 'styles.xml' }]),
  );
  await addText('xl/styles.xml', [STYLES_XML]);

  for (const [index, { encodeXml }] of sheets.entries()) {
    const { blocks: sheetBlocks, linkTargets } = await encodeXml(yieldIfBusy);
    await addPart(`xl/worksheets/sheet${index + 1}.xml`, sheetBlocks);
    const links = linkTargets.map((target): Relationship => ({ type: 'hyperlink', target }));
    if (links.length > 0) await addText(`xl/worksheets/_rels/sheet${index + 1}.xml.rels`, formatRelationships(links));
  }
  zip.end();
  return concatenateBlocks(blocks, yieldIfBusy);
};
