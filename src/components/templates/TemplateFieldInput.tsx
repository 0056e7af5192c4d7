import type { FC } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeListedValue } from '@/components/listedValues/describeListedValue';
import { IconCaption } from '@/components/shared/IconCaption';
import { NumberField } from '@/components/shared/NumberField';
import { Section } from '@/components/shared/Section';
import { formatFieldValue } from '@/i18n/localizedFormats';
import { formatFieldRange } from '@/services/templates/formatFieldRange';
import { parseTemplateInput, type TemplateInputError } from '@/services/templates/templateValues';
import { palette } from '@/theme/palette';
import type { SurveyFormValues } from '@/types/survey.types';
import type { ListedValue, TemplateField, TemplateValue } from '@/types/template.types';
import { AnswerTiles } from './AnswerTiles';
import { ScannableTextField } from './ScannableTextField';

interface TemplateFieldInputProps {
  field: TemplateField;
  listedValue?: ListedValue;
  /** The answer in the mission that this one repeats. */
  previousValue?: TemplateValue;
}

/** An input of the enclosing form's `templateInputs`. */
export const TemplateFieldInput: FC<TemplateFieldInputProps> = ({ field, listedValue, previousValue }) => {
  const { t } = useTranslation();
  const { id, label, type, required, unit, minimum = -Infinity } = field;
  const {
    field: { value = '', onChange },
    fieldState: { error, invalid },
  } = useController<SurveyFormValues, `templateInputs.${string}`>({ name: `templateInputs.${id}` });
  const textProps = { label, value: String(value), hasError: invalid, onChangeText: onChange };
  const range = formatFieldRange(field);

  return (
    <Section
      title={label}
      isRequired={required}
      aside={listedValue && describeListedValue(field, listedValue, parseTemplateInput(field, value))}
      errorMessage={error && t(`templates.input.${error.message as TemplateInputError}`, { label, range })}
    >
      {type === 'text' && <ScannableTextField {...textProps} />}
      {type === 'number' && <NumberField {...textProps} unit={unit} isSigned={minimum < 0} placeholder={range} />}
      {(type === 'choice' || type === 'bool') && <AnswerTiles field={field} value={value} onChange={onChange} />}
      {previousValue !== undefined && (
        <IconCaption
          icon="history"
          color={palette.caption}
          text={t('templates.input.previousValue', { value: formatFieldValue(field, previousValue) })}
        />
      )}
    </Section>
  );
};
