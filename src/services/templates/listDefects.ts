import type { TemplateField, TemplateValues } from '@/types/template.types';

export interface Defect {
  field: TemplateField;
  answer: string | boolean;
}

/** Returns the answers in `values` that `fields` mark as defects. */
export const listDefects = (fields: TemplateField[], values: TemplateValues): Defect[] =>
  fields.flatMap((field) =>
    (field.defectAnswers ?? [])
      .filter((answer) => [values[field.id]].flat().includes(answer))
      .map((answer) => ({ field, answer })),
  );

export const canBeDefect = ({ defectAnswers = [] }: TemplateField): boolean => defectAnswers.length > 0;
