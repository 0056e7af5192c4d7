import isDeepEqual from 'fast-deep-equal';
import { canBeDefect } from '@/services/templates/listDefects';
import type { MissionPoint } from '@/types/mission.types';
import type { ListedValue, ListedValues, TemplateField, TemplateValue, TemplateValues } from '@/types/template.types';
import { findFieldColumn, type ColumnPairing } from './columnPairing';
import { parseListedText } from './parseListedText';
import { splitUnitSuffix } from './units';

/** The cell "26" of the column "Height (ft)" reads "26 ft". */
const appendHeaderUnit = (cellText: string, columnName: string): string =>
  /^[\d\s.,+-]*\d$/.test(cellText) ? `${cellText} ${splitUnitSuffix(columnName).unit}`.trim() : cellText;

export const readListedCell = (field: TemplateField, columnName: string, cellText: string): ListedValue => {
  const text = field.type === 'number' ? appendHeaderUnit(cellText, columnName) : cellText;
  return { text, value: parseListedText(field, text) };
};

/** Returns what the office's list says about each of `fields` at `point`, whether or not it fits the field. */
export const getListedValues = (
  mission: ColumnPairing,
  { importedAttributes }: Pick<MissionPoint, 'importedAttributes'>,
  fields: TemplateField[],
): ListedValues => {
  const cellsByColumn = new Map(Object.entries(importedAttributes));
  const listedValues: ListedValues = {};
  for (const field of fields) {
    const columnName = findFieldColumn(mission, field, [...cellsByColumn.keys()]);
    const cellText = columnName !== null && cellsByColumn.get(columnName)?.trim();
    if (cellText) listedValues[field.id] = readListedCell(field, columnName, cellText);
  }
  return listedValues;
};

/** Omits a field that can be a defect, so that nobody confirms an asset's condition without looking at it. */
export const selectPrefillValues = (fields: TemplateField[], listedValues: ListedValues): TemplateValues =>
  Object.fromEntries(
    fields.flatMap((field) => {
      const value = listedValues[field.id]?.value ?? null;
      return value === null || canBeDefect(field) ? [] : [[field.id, value]];
    }),
  );

export const isListedAnswer = (listedValue: ListedValue, answer: TemplateValue | undefined): boolean =>
  isDeepEqual(listedValue.value, answer);

/** A blank answer never differs, and any answer differs from a listed text that does not fit its field. */
export const listDifferingFields = (
  fields: TemplateField[],
  values: TemplateValues,
  listedValues: ListedValues,
): TemplateField[] =>
  fields.filter(({ id }) => {
    const listedValue = listedValues[id];
    return listedValue !== undefined && values[id] !== undefined && !isListedAnswer(listedValue, values[id]);
  });
