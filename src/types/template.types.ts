export const TEMPLATE_FIELD_TYPES = ['text', 'number', 'choice', 'bool'] as const;

export type TemplateFieldType = (typeof TEMPLATE_FIELD_TYPES)[number];

export interface TemplateField {
  id: string;
  label: string;
  type: TemplateFieldType;
  required: boolean;
  choices: string[];
  /** Of a number field, like `minimum` and `maximum`, which are inclusive. */
  unit?: string;
  minimum?: number;
  maximum?: number;
  /** True for a choice field that takes several answers. */
  allowsMultiple?: boolean;
  /** The answers of a choice or yes/no field that are defects. */
  defectAnswers?: (string | boolean)[];
}

export interface TemplateDefinition {
  name: string;
  fields: TemplateField[];
  /** Names of the photos to take at each point, in order. Empty for single photos. */
  photoSteps: string[];
  /** The fields of each span. Null if the template records no spans. */
  spanFields?: TemplateField[] | null;
}

/** An immutable copy of a template, which keeps a survey readable after the template is edited or deleted. */
export interface TemplateVersion extends TemplateDefinition {
  /** Derived from `templateId` and the definition. */
  id: string;
  templateId: string;
}

export type TemplateFieldContent = Omit<TemplateField, 'id'>;

/** A template without the ids that one phone gives it: the content of a template file or of a starter. */
export interface TemplateContent extends Omit<TemplateDefinition, 'fields' | 'spanFields'> {
  fields: TemplateFieldContent[];
  spanFields?: TemplateFieldContent[] | null;
}

export interface Template extends TemplateDefinition {
  id: string;
  createdAt: number;
  updatedAt: number;
}

/** An array holds the answers of a field with `allowsMultiple`: at least one, in the order of its choices. */
export type TemplateValue = string | number | boolean | string[];

/** Stored values by field id. A blank field has no entry. */
export type TemplateValues = Record<string, TemplateValue>;

/** A number is text as typed, and a blank field is an empty string. */
export type TemplateInput = Exclude<TemplateValue, number>;

/** Form input by field id. */
export type TemplateInputs = Record<string, TemplateInput>;

/** What the office's list says about a field at one point. */
export interface ListedValue {
  /** The cell's text, followed by the unit of its header if the cell has none. */
  text: string;
  /** Null if `text` does not fit the field. */
  value: TemplateValue | null;
}

/** By field id. A field without a column, or with an empty cell, has no entry. */
export type ListedValues = Record<string, ListedValue>;
