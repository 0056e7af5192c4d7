import { i18n } from '@/i18n/i18n';
import type { Template, TemplateContent, TemplateFieldContent, TemplateFieldType } from '@/types/template.types';
import { findTemplateByName } from './templateNames';

const buildOptionalField = (label: string, type: TemplateFieldType, choices: string[] = []): TemplateFieldContent => ({
  label,
  type,
  required: false,
  choices,
});

/** Returns the pole survey and the chamber inspection, in the current language. */
export const buildStarterTemplates = (): TemplateContent[] => {
  const { condition, pole, chamber } = i18n.t('templates.starters', { returnObjects: true });
  const conditionField = {
    ...buildOptionalField(condition.label, 'choice', [condition.good, condition.worn, condition.damaged]),
    defectAnswers: [condition.damaged],
  };
  return [
    {
      name: pole.name,
      photoSteps: [pole.overview, pole.head, pole.label, pole.base],
      fields: [
        {
          ...buildOptionalField(pole.material, 'choice', [pole.wood, pole.concrete, pole.metal, pole.composite]),
          required: true,
        },
        { ...conditionField, required: true },
        { ...buildOptionalField(pole.height, 'number'), unit: 'm', minimum: 3, maximum: 30 },
        buildOptionalField(pole.network, 'choice', [pole.telecom, pole.power, pole.shared]),
        buildOptionalField(pole.guyWire, 'bool'),
        { ...buildOptionalField(pole.pruning, 'bool'), defectAnswers: [true] },
      ],
      spanFields: [
        {
          ...buildOptionalField(pole.cables, 'choice', [pole.fibre, pole.copper, pole.coaxial, pole.power]),
          allowsMultiple: true,
        },
        { ...buildOptionalField(pole.clearance, 'number'), unit: 'm', minimum: 0, maximum: 30 },
      ],
    },
    {
      name: chamber.name,
      photoSteps: [],
      fields: [
        { ...buildOptionalField(chamber.reference, 'text'), required: true },
        buildOptionalField(chamber.location, 'choice', [chamber.footway, chamber.road, chamber.verge]),
        conditionField,
        { ...buildOptionalField(chamber.depth, 'number'), unit: 'm', minimum: 0 },
        buildOptionalField(chamber.flooded, 'bool'),
      ],
    },
  ];
};

/** Returns the starters whose name none of `templates` has. */
export const listUnusedStarters = (templates: Template[]): TemplateContent[] =>
  buildStarterTemplates().filter(({ name }) => !findTemplateByName(templates, name));
