import { useState, type FC } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { getFieldOptions, type FieldName, type TemplateFormValues } from '@/services/templates/templateForm';
import { DefectOptions } from './DefectOptions';
import { FormCheckbox } from './FormCheckbox';
import { NumberOptions } from './NumberOptions';

interface FieldOptionsProps {
  name: FieldName;
  allowsDefects: boolean;
  hasError: boolean;
}

/** The less common settings of a field. They are behind a button unless one is set or may be invalid. */
export const FieldOptions: FC<FieldOptionsProps> = ({ name, allowsDefects, hasError }) => {
  const { t } = useTranslation();
  const field = useWatch<TemplateFormValues, FieldName>({ name });
  const [isExpanded, setIsExpanded] = useState(Object.keys(getFieldOptions(field)).length > 0);
  const { type } = field;
  if (hasError && type === 'number' && !isExpanded) setIsExpanded(true);

  if (type === 'text' || (type === 'bool' && !allowsDefects)) return null;
  if (!isExpanded) {
    const label = t('templates.editor.moreOptions');
    return <Button variant="secondary" icon="tune" label={label} onPress={() => setIsExpanded(true)} />;
  }
  if (type === 'number') return <NumberOptions name={name} />;
  return (
    <>
      {type === 'choice' && (
        <FormCheckbox name={`${name}.allowsMultiple`} label={t('templates.editor.allowsMultiple')} />
      )}
      {allowsDefects && <DefectOptions name={name} field={field} />}
    </>
  );
};
