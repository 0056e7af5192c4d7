import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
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
  const navigation = useNavigation();
  const { runAction, requestChoice } = useFeedback();
  const [isClosed, setIsClosed] = useState(false);
  const [formOptions] = useState(() => {
    const otherTemplates = listTemplates(services.database).filter(({ id }) => id !== template?.id);
    return {
      defaultValues: toTemplateFormValues(template),
      resolver: zodResolver(createTemplateFormSchema(otherTemplates.map(({ name }) => name))),
    };
  });
  const form = useForm<TemplateFormValues>(formOptions);
  const { isDirty, isSubmitting } = form.formState;

  const saveForm = form.handleSubmit((values) => {
    if (template) updateTemplate(services, template.id, toTemplateDefinition(values));
    else createTemplate(services, toTemplateDefinition(values));
    setIsClosed(true);
  });

  const askBeforeClosing = async (): Promise<void> => {
    const choice = await requestChoice({
      title: t('note.unsavedTitle'),
      message: t('templates.editor.unsavedMessage'),
      choices: [
        { label: t('common.save'), value: 'save', variant: 'primary' },
        { label: t('common.discard'), value: 'discard', variant: 'danger' },
      ],
      cancelLabel: t('note.keepEditing'),
    });
    if (choice === 'save') await saveForm();
    if (choice === 'discard') setIsClosed(true);
  };

  usePreventRemove(isDirty && !isClosed, () => runAction(askBeforeClosing));

  useEffect(() => {
    if (isClosed) navigation.goBack();
  }, [navigation, isClosed]);

  return {
    form,
    saveAndClose: () => {
      // A second press would create the template twice.
      if (!isSubmitting && !isClosed) runAction(saveForm);
    },
  };
};
