import type { Template } from '@/types/template.types';
import { truncateText } from '@/utils/text';
import { isSameLabel, MAX_LABEL_LENGTH } from './templateRules';

const COPY_NUMBER_PATTERN = / \((\d{1,6})\)$/;

/** Returns "Name (2)", shortening the name if the result would exceed `MAX_LABEL_LENGTH`. */
const formatCopyName = (name: string, copyNumber: number): string => {
  const baseName = name.replace(COPY_NUMBER_PATTERN, '');
  for (let graphemeCount = baseName.length; ; graphemeCount -= 1) {
    const copyName = `${truncateText(baseName, graphemeCount)} (${copyNumber})`;
    if (copyName.length <= MAX_LABEL_LENGTH) return copyName;
  }
};

export const findTemplateByName = (templates: Template[], name: string): Template | undefined =>
  templates.find((template) => isSameLabel(template.name, name));

/** Returns `name` or, if one of `templates` has it, the first unused copy name. */
export const findUnusedName = (templates: Template[], name: string): string => {
  let candidate = name;
  for (let copyNumber = 2; findTemplateByName(templates, candidate); copyNumber += 1) {
    candidate = formatCopyName(name, copyNumber);
  }
  return candidate;
};

/** Returns whether `findUnusedName` can produce `candidate` from `name`. */
export const isNameOrCopyName = (candidate: string, name: string): boolean => {
  if (isSameLabel(candidate, name)) return true;
  const copyNumber = COPY_NUMBER_PATTERN.exec(candidate)?.[1];
  return copyNumber !== undefined && isSameLabel(candidate, formatCopyName(name, Number(copyNumber)));
};
