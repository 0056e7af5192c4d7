import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import type { FieldListName, FieldName, TemplateFormValues } from '@/services/templates/templateForm';
import { TEMPLATE_FIELD_TYPES } from '@/types/template.types';
import { FieldOptions } from './FieldOptions';
import { FormCheckbox } from './FormCheckbox';
import { LabelInput } from './LabelInput';
import { LabelListEditor } from './LabelListEditor';

interface FieldSettingsProps {
  listName: FieldListName;
  index: number;
  hasError: boolean;
}

export const FieldSettings: FC<FieldSettingsProps> = ({ listName, index, hasError }) => {
  const { t } = useTranslation();
  const name: FieldName = `${listName}.${index}`;
  const { value: type, onChange: setType } = useController<TemplateFormValues, `${FieldName}.type`>({
    name: `${name}.type`,
    // The type decides which options are validated.
    rules: { deps: listName },
  }).field;

  return (
    <>
      <Section isRequired title={t('templates.editor.fieldLabel')}>
        <LabelInput name={`${name}.label`} label={t(`templates.editor.${listName}.labelAt`, { position: index + 1 })} />
      </Section>
      <Section title={t('templates.editor.fieldType')}>
        <OptionTiles
          label={t('templates.editor.fieldType')}
          options={TEMPLATE_FIELD_TYPES.map((value) => ({ value, label: t(`templates.fieldTypes.${value}`) }))}
          value={type}
          onChange={setType}
        />
      </Section>
      {/* The name of a field array must not change while it is mounted, so a moved field remounts it. */}
      {type === 'choice' && <LabelListEditor key={index} name={`${name}.choices`} />}
      <FormCheckbox name={`${name}.required`} label={t('templates.editor.required')} />
      <FieldOptions name={name} allowsDefects={listName === 'fields'} hasError={hasError} />
    </>
  );
};
