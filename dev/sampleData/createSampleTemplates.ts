import { v4 as createUuid } from 'uuid';
import type { Services } from '@/services/createServices';
import { templates } from '@/services/database/schema';
import type { Template, TemplateField } from '@/types/template.types';

const createFields = (): TemplateField[] => [
  { id: createUuid(), label: 'Box ID', type: 'text', required: true, choices: [] },
  { id: createUuid(), label: 'Material', type: 'choice', required: false, choices: ['Wood', 'Concrete', 'Metal'] },
  { id: createUuid(), label: 'Height (m)', type: 'number', required: false, choices: [] },
  { id: createUuid(), label: 'Damaged', type: 'bool', required: false, choices: [] },
];

/** Creates two templates. */
export const createSampleTemplates = ({ database }: Services): void => {
  const times = { createdAt: Date.now(), updatedAt: Date.now() };
  const rows: Template[] = [
    {
      id: createUuid(),
      name: 'Pole survey',
      fields: createFields(),
      photoSteps: ['Overview', 'Head', 'Label', 'Base'],
      ...times,
    },
    { id: createUuid(), name: 'Chamber inspection', fields: createFields(), photoSteps: [], ...times },
  ];
  database.insert(templates).values(rows).run();
};
