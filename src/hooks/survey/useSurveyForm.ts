import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createTemplateInputsSchema } from '@/services/templates/templateValues';
import type { SurveyForm, SurveyFormValues } from '@/types/survey.types';
import type { TemplateField } from '@/types/template.types';

interface SurveyFormState {
  form: UseFormReturn<SurveyFormValues>;
  /** None is required in a survey that was closed through Problem. */
  fields: TemplateField[];
}

/** Creates the form's state from the survey's draft. */
export const useSurveyForm = ({ survey, template, draft, entries }: SurveyForm): SurveyFormState => {
  const fields = (template?.fields ?? []).map((field) => (survey.hasProblem ? { ...field, required: false } : field));
  const form = useForm<SurveyFormValues>({
    defaultValues: {
      notes: Object.fromEntries(entries.map((entry) => [entry.photo.id, entry.draft.note])),
      templateInputs: draft.templateInputs,
    },
    resolver: zodResolver(
      z.object({ notes: z.record(z.string(), z.string()), templateInputs: createTemplateInputsSchema(fields) }),
    ),
    shouldFocusError: false,
  });
  return { form, fields };
};
