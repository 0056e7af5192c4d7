import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useSavePrompt } from '@/hooks/feedback/useSavePrompt';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import { useExitGuard } from '@/hooks/navigation/useExitGuard';
import { createTemplate, updateTemplate } from '@/services/templates/editTemplates';
import {
  createTemplateFormSchema,
  toTemplateDefinition,
  toTemplateFormValues,
  type TemplateFormValues,
} from '@/services/templates/templateForm';
import type { Template } from '@/types/template.types';

interface TemplateFormController {
  form: UseFormReturn<TemplateFormValues>;
  saveAndClose: () => void;
}

/** Edits `template`, or a new one if it is null. Leaving with unsaved changes asks first. */
export const useTemplateForm = (template: Template | null, otherNames: string[]): TemplateFormController => {
  const { t } = useTranslation();
  const services = useServices();
  const { runSingleFlight } = useSingleFlight();
  const promptToSave = useSavePrompt();
  const [formOptions] = useState(() => ({
    defaultValues: toTemplateFormValues(template),
    resolver: zodResolver(createTemplateFormSchema(otherNames)),
  }));
  const form = useForm<TemplateFormValues>(formOptions);

  const saveAndExit = (exit: () => void): Promise<void> =>
    form.handleSubmit((values) => {
      if (template) updateTemplate(services, template.id, toTemplateDefinition(values));
      else createTemplate(services, toTemplateDefinition(values));
      exit();
    })();

  const exitScreen = useExitGuard(form.formState.isDirty, (exit) =>
    promptToSave({ message: t('templates.editor.unsavedMessage'), onSave: () => saveAndExit(exit), onDiscard: exit }),
  );

  return { form, saveAndClose: () => runSingleFlight(() => saveAndExit(exitScreen)) };
};
