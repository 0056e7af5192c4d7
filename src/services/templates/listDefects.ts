import type { TemplateField, TemplateValues } from '@/types/template.types';

export interface Defect {
  field: TemplateField;
  answer: string | boolean;
}

/** Returns the answers in `values` that `fields` mark as defects. */
export const listDefects = (fields: TemplateField[], values: TemplateValues): Defect[] =>
  fields.flatMap((field) =>
    (field.defectAnswers ?? []).filter((answer) => answer === values[field.id]).map((answer) => ({ field, answer })),
  );
