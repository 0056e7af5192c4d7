import type { ComponentProps, FC } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { TextField } from '@/components/shared/TextField';
import type { TemplateFormValues } from '@/services/templates/templateForm';
import { MAX_LABEL_LENGTH, type TemplateTextError } from '@/services/templates/templateRules';

interface LabelInputProps extends ComponentProps<typeof TextField> {
  name: FieldPathByValue<TemplateFormValues, string>;
}

/** A text input of the template form, above its error. */
export const LabelInput: FC<LabelInputProps> = ({ name, maxLength = MAX_LABEL_LENGTH, ...textFieldProps }) => {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
    // Editing one label can resolve a duplicate that is reported on another, so `deps` revalidates every list.
  } = useController<TemplateFormValues, typeof name>({ name, rules: { deps: ['fields', 'photoSteps', 'spanFields'] } });

  return (
    <>
      <TextField
        {...textFieldProps}
        ref={ref}
        value={value}
        hasError={invalid}
        maxLength={maxLength}
        enterKeyHint="done"
        onChangeText={onChange}
      />
      {error && (
        <AppText role="alert" variant="caption" color="error">
          {t(`templates.errors.${error.message as TemplateTextError}`, { maxLength })}
        </AppText>
      )}
    </>
  );
};
