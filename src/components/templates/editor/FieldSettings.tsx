import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import type { TemplateFormValues } from '@/services/templates/templateForm';
import { TEMPLATE_FIELD_TYPES } from '@/types/template.types';
import { LabelInput } from './LabelInput';
import { LabelListEditor } from './LabelListEditor';

interface FieldSettingsProps {
  index: number;
}

export const FieldSettings: FC<FieldSettingsProps> = ({ index }) => {
  const { t } = useTranslation();
  const { value: type, onChange: setType } = useController<TemplateFormValues, `fields.${number}.type`>({
    name: `fields.${index}.type`,
    // The type decides whether the choices are validated.
    rules: { deps: 'fields' },
  }).field;
  const { value: isRequired, onChange: setIsRequired } = useController<TemplateFormValues, `fields.${number}.required`>(
    {
      name: `fields.${index}.required`,
    },
  ).field;

  return (
    <>
      <Section isRequired title={t('templates.editor.fieldLabel')}>
        <LabelInput
          name={`fields.${index}.label`}
          label={t('templates.editor.fieldLabelAt', { position: index + 1 })}
        />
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
      {type === 'choice' && <LabelListEditor key={index} name={`fields.${index}.choices`} />}
      <CheckboxTile label={t('templates.editor.required')} isChecked={isRequired} onChange={setIsRequired} />
    </>
  );
};
