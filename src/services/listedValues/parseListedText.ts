import { selectChoices } from '@/services/templates/fieldIdentity';
import { isSameLabel } from '@/services/templates/templateRules';
import { isInRange, MAX_TEXT_LENGTH, parseDecimal } from '@/services/templates/templateValues';
import type { TemplateField, TemplateFieldType, TemplateValue } from '@/types/template.types';
import { removeDiacritics } from '@/utils/text';
import { isFieldUnit } from './units';

type ValueParser = (field: TemplateField, text: string) => TemplateValue | null;

const YES_WORDS = ['yes', 'y', 'true', 'oui', 'o', 'vrai', '1', 'x'];
const NO_WORDS = ['no', 'n', 'false', 'non', 'faux', '0'];

// A choice can contain one of these, so each is tried alone.
const ANSWER_SEPARATORS = ['|', ';', ',', '+', '/', '\n'];

const QUANTITY_PATTERN = /^([+-]?(?:\d{1,3}(?:\s\d{3})+|\d*)(?:[.,]\d+)?)\s*(.*)$/;
// "1,200" is 1.2 in French and 1200 in English.
const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

const parseQuantity: ValueParser = (field, text) => {
  const [, numberText = '', unit = ''] = QUANTITY_PATTERN.exec(text) ?? [];
  if (!isFieldUnit(field, unit)) return null;
  const readings = [numberText.replace(/\s/g, '')];
  if (AMBIGUOUS_NUMBER_PATTERN.test(numberText)) readings.push(numberText.replace(',', ''));
  const values = readings.map(parseDecimal).filter((value) => value !== null && isInRange(field, value));
  return values.length === 1 ? (values[0] ?? null) : null;
};

const parseYesNo: ValueParser = (_field, text) => {
  const word = text.toLowerCase();
  if (YES_WORDS.includes(word)) return true;
  return NO_WORDS.includes(word) ? false : null;
};

/** Ignores accents too, which capitals often lack, unless that matches several choices. */
const findChoice = ({ choices }: TemplateField, text: string): string | undefined => {
  const matches = choices.filter((choice) => isSameLabel(removeDiacritics(choice), removeDiacritics(text)));
  return matches.length === 1 ? matches[0] : matches.find((choice) => isSameLabel(choice, text));
};

const parseChoices: ValueParser = (field, text) => {
  const separators = field.allowsMultiple ? ANSWER_SEPARATORS : [];
  for (const parts of [[text], ...separators.map((separator) => text.split(separator))]) {
    const answers = parts.map((part) => findChoice(field, part));
    if (answers.every((answer) => answer !== undefined)) return selectChoices(field, answers) ?? null;
  }
  return null;
};

const VALUE_PARSERS: Record<TemplateFieldType, ValueParser> = {
  text: (_field, text) => (text.length <= MAX_TEXT_LENGTH ? text : null),
  number: parseQuantity,
  choice: parseChoices,
  bool: parseYesNo,
};

/** Reads a cell of the office's list as an answer to `field`. Returns null if it does not fit. */
export const parseListedText: ValueParser = (field, text) => VALUE_PARSERS[field.type](field, text);
