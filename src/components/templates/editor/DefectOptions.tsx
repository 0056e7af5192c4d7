import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import type { FieldFormValues, FieldName, TemplateFormValues } from '@/services/templates/templateForm';
import { FormCheckbox } from './FormCheckbox';

interface DefectOptionsProps {
  name: FieldName;
  /** A choice or yes/no field. */
  field: FieldFormValues;
}

export const DefectOptions: FC<DefectOptionsProps> = ({ name, field: { type, choices } }) => {
  const { t } = useTranslation();
  const { value, onChange } = useController<TemplateFormValues, `${FieldName}.defectAnswer`>({
    name: `${name}.defectAnswer`,
  }).field;
  const title = t('templates.editor.defectAnswers');

  return (
    <Section title={title}>
      {type === 'bool' && (
        <OptionTiles
          label={title}
          options={[
            { value: 'none', label: t('templates.editor.noDefectAnswer') },
            { value: true, label: t('common.yes') },
            { value: false, label: t('common.no') },
          ]}
          value={value}
          onChange={onChange}
        />
      )}
      {type === 'choice' &&
        choices.map(({ label }, index) => (
          <FormCheckbox
            key={`${index} ${label}`}
            name={`${name}.choices.${index}.isDefect`}
            label={label.trim() || t('templates.editor.choices.item', { position: index + 1 })}
          />
        ))}
      <AppText variant="caption" color="caption">
        {t('templates.editor.defectHint')}
      </AppText>
    </Section>
  );
};
