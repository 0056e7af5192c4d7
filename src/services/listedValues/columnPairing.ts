import { getFieldKey } from '@/services/templates/fieldIdentity';
import { isSameLabel } from '@/services/templates/templateRules';
import type { Mission } from '@/types/mission.types';
import type { TemplateField } from '@/types/template.types';
import { memoizeByKey } from '@/utils/memoizeByKey';
import { normalizeSearchText } from '@/utils/text';
import { isFieldUnit, splitUnitSuffix } from './units';

export type ColumnPairing = Pick<Mission, 'fieldColumns'>;

// An export compares the same few names at every point.
const normalizeName = memoizeByKey((text: string) => normalizeSearchText(text).replaceAll(' ', ''));
const normalizeQuantityName = memoizeByKey((text: string) => normalizeName(splitUnitSuffix(text).name));

/** Ignores case, accents, punctuation and, for a number field, a unit: "GUY_WIRE" and "Height (m)" match. */
const findColumnByName = (field: TemplateField, columnNames: string[]): string | null => {
  const getName = field.type === 'number' ? normalizeQuantityName : normalizeName;
  const fieldName = getName(field.label);
  const matches = columnNames.filter((columnName) => getName(columnName) === fieldName);
  return (
    matches.find((columnName) => isSameLabel(columnName, field.label)) ??
    matches.find((columnName) => isFieldUnit(field, splitUnitSuffix(columnName).unit)) ??
    matches[0] ??
    null
  );
};

/** Returns the imported column that the user has paired with `field` or, without a choice, the one with its name. */
export const findFieldColumn = (
  { fieldColumns }: ColumnPairing,
  field: TemplateField,
  columnNames: string[],
): string | null => {
  const chosenColumn = fieldColumns[getFieldKey(field)];
  return chosenColumn === undefined ? findColumnByName(field, columnNames) : chosenColumn;
};
