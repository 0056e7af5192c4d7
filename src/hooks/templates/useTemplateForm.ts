import { usePreventRemove } from '@react-navigation/native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSavePrompt } from '@/hooks/feedback/useSavePrompt';
import { createTemplate, updateTemplate } from '@/services/templates/editTemplates';
import {
  createTemplateFormSchema,
  toTemplateDefinition,
  toTemplateFormValues,
  type TemplateFormValues,
} from '@/services/templates/templateForm';
import { listTemplates } from '@/services/templates/templateQueries';
import type { Template } from '@/types/template.types';

interface TemplateFormController {
  form: UseFormReturn<TemplateFormValues>;
  saveAndClose: () => void;
}

/** Edits `template`, or a new one if it is null. Leaving with unsaved changes asks first. */
export const useTemplateForm = (template: Template | null): TemplateFormController => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const promptToSave = useSavePrompt();
  const [formOptions] = useState(() => {
    const otherTemplates = listTemplates(services.database).filter(({ id }) => id !== template?.id);
    return {
      defaultValues: toTemplateFormValues(template),
      resolver: zodResolver(createTemplateFormSchema(otherTemplates.map(({ name }) => name))),
    };
  });
  const form = useForm<TemplateFormValues>(formOptions);
  const { isDirty, isSubmitting } = form.formState;
  const { isClosed, closeScreen } = useCloseScreen();

  const saveForm = form.handleSubmit((values) => {
    if (template) updateTemplate(services, template.id, toTemplateDefinition(values));
    else createTemplate(services, toTemplateDefinition(values));
    closeScreen();
  });

  usePreventRemove(isDirty && !isClosed, () =>
    promptToSave({ message: t('templates.editor.unsavedMessage'), onSave: saveForm, onDiscard: closeScreen }),
  );

  return {
    form,
    saveAndClose: () => {
      // A second press would create the template twice.
      if (!isSubmitting && !isClosed) runAction(saveForm);
    },
  };
};
