import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import type { TemplateInputError } from '@/services/templates/templateValues';
import type { SurveyFormValues } from '@/types/survey.types';
import type { TemplateField } from '@/types/template.types';
import { ScannableTextField } from './ScannableTextField';

// The numeric keypads of iOS have no minus sign. Android's `numeric` is signed and decimal.
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface TemplateFieldInputProps {
  field: TemplateField;
}

export const TemplateFieldInput: FC<TemplateFieldInputProps> = ({ field: { id, label, type, required, choices } }) => {
  const { t } = useTranslation();
  const {
    field: { value = '', onChange },
    fieldState: { error, invalid },
  } = useController<SurveyFormValues, `templateInputs.${string}`>({ name: `templateInputs.${id}` });
  const textProps = { label, value: String(value), hasError: invalid, onChangeText: onChange };
  const optionValues: (string | boolean)[] = type === 'bool' ? [true, false] : choices;

  // Pressing the selected option clears an optional field.
  const handleOptionPress = (option: string | boolean): void => onChange(option === value && !required ? '' : option);

  return (
    <Section
      title={label}
      isRequired={required}
      errorMessage={error && t(`templates.input.${error.message as TemplateInputError}`, { label })}
    >
      {type === 'text' && <ScannableTextField {...textProps} />}
      {type === 'number' && (
        <TextField {...textProps} keyboardType={SIGNED_DECIMAL_KEYBOARD} autoCorrect={false} enterKeyHint="done" />
      )}
      {(type === 'choice' || type === 'bool') && (
        <OptionTiles
          label={label}
          options={optionValues.map((option) => ({ value: option, label: formatTemplateValue(option) }))}
          value={Array.isArray(value) ? null : value}
          onChange={handleOptionPress}
        />
      )}
    </Section>
  );
};
