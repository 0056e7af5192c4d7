import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { CheckboxTile } from '@/components/shared/CheckboxTile';
import type { FieldName, TemplateFormValues } from '@/services/templates/templateForm';

interface FormCheckboxProps {
  name: 'hasSpans' | `${FieldName}.${'required' | 'allowsMultiple'}`;
  label: string;
}

export const FormCheckbox: FC<FormCheckboxProps> = ({ name, label }) => {
  const { value = false, onChange } = useController<TemplateFormValues, typeof name>({ name }).field;
  return <CheckboxTile label={label} isChecked={value} onChange={onChange} />;
};
