import type { TemplateField } from '@/types/template.types';
import { removeDiacritics } from '@/utils/text';

// "Height (m)" and "Height [m]", or a length unit as the last word: "height_m" and "Hauteur en m".
const UNIT_SUFFIX_PATTERN = /[([]([^()[\]]+)[)\]]$|[_ ](?:(?:en|in)[_ ])?(mm|cm|m|km|ft)$/i;

const normalizeUnit = (unit: string): string =>
  removeDiacritics(unit.trim().toLowerCase())
    .replace(/\.$/, '')
    .replace(/^(metre|meter)s?$/, 'm');

/** Splits a column name or a field label. `unit` is empty if it has none. */
export const splitUnitSuffix = (text: string): { name: string; unit: string } => {
  const match = UNIT_SUFFIX_PATTERN.exec(text);
  return { name: text.slice(0, match?.index), unit: (match?.[1] ?? match?.[2] ?? '').replace(/^(en|in) /i, '') };
};

/** True if `unit` is empty or that of `field`, which may be part of its label. Units are never converted. */
export const isFieldUnit = (field: TemplateField, unit: string): boolean =>
  unit === '' || normalizeUnit(unit) === normalizeUnit(field.unit ?? splitUnitSuffix(field.label).unit);
