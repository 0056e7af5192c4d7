import type { FC } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FormLayout } from '@/components/shared/FormLayout';
import { Section } from '@/components/shared/Section';
import { useTemplateForm } from '@/hooks/templates/useTemplateForm';
import type { Template } from '@/types/template.types';
import { FieldListEditor } from './FieldListEditor';
import { LabelInput } from './LabelInput';
import { LabelListEditor } from './LabelListEditor';
import { SpanSettings } from './SpanSettings';

interface TemplateFormProps {
  /** Null for a new template. */
  template: Template | null;
  /** The names of the other templates. */
  otherNames: string[];
}

export const TemplateForm: FC<TemplateFormProps> = ({ template, otherNames }) => {
  const { t } = useTranslation();
  const { form, saveAndClose } = useTemplateForm(template, otherNames);
  return (
    <FormProvider {...form}>
      <FormLayout actions={<Button icon="check" label={t('common.save')} style={styles.save} onPress={saveAndClose} />}>
        <Section isRequired title={t('templates.editor.name')}>
          <LabelInput name="name" label={t('templates.editor.name')} />
        </Section>
        <FieldListEditor listName="fields" />
        <LabelListEditor name="photoSteps" hint={t('templates.editor.photoSteps.hint')} />
        <SpanSettings />
        {template && (
          <AppText variant="caption" color="caption">
            {t('templates.editor.existingPhotosHint')}
          </AppText>
        )}
      </FormLayout>
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  save: { flex: 1 },
});
