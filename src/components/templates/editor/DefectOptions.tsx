import type { FC } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import type { FieldFormValues, FieldName, TemplateFormValues } from '@/services/templates/templateForm';

interface DefectOptionsProps {
  name: FieldName;
  /** A choice or yes/no field. */
  field: FieldFormValues;
}

export const DefectOptions: FC<DefectOptionsProps> = ({ name, field: { type, choices, defectAnswer } }) => {
  const { t } = useTranslation();
  const { setValue } = useFormContext<TemplateFormValues>();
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
          value={defectAnswer}
          onChange={(answer) => setValue(`${name}.defectAnswer`, answer, { shouldDirty: true })}
        />
      )}
      {type === 'choice' &&
        choices.map(({ label, isDefect = false }, index) => (
          <CheckboxTile
            key={index}
            label={label.trim() || t('templates.editor.choices.item', { position: index + 1 })}
            isChecked={isDefect}
            onChange={(isChecked) => setValue(`${name}.choices.${index}.isDefect`, isChecked, { shouldDirty: true })}
          />
        ))}
      <AppText variant="caption" color="caption">
        {t('templates.editor.defectHint')}
      </AppText>
    </Section>
  );
};
