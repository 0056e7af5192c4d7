import { i18n } from '@/i18n/i18n';
import type { TemplateContent, TemplateFieldContent, TemplateFieldType } from '@/types/template.types';

const buildOptionalField = (label: string, type: TemplateFieldType, choices: string[] = []): TemplateFieldContent => ({
  label,
  type,
  required: false,
  choices,
});

/** Returns the pole survey, whose fields take one tap each, and the chamber inspection, in the current language. */
export const buildStarterTemplates = (): TemplateContent[] => {
  const { condition, pole, chamber } = i18n.t('templates.starters', { returnObjects: true });
  const conditionField = buildOptionalField(condition.label, 'choice', [
    condition.good,
    condition.worn,
    condition.damaged,
  ]);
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
        buildOptionalField(pole.network, 'choice', [pole.telecom, pole.power, pole.shared]),
        buildOptionalField(pole.guyWire, 'bool'),
        buildOptionalField(pole.pruning, 'bool'),
      ],
    },
    {
      name: chamber.name,
      photoSteps: [],
      fields: [
        { ...buildOptionalField(chamber.reference, 'text'), required: true },
        buildOptionalField(chamber.location, 'choice', [chamber.footway, chamber.road, chamber.verge]),
        conditionField,
        buildOptionalField(chamber.depth, 'number'),
        buildOptionalField(chamber.flooded, 'bool'),
      ],
    },
  ];
};
