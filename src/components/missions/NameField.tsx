import type { ParseKeys } from 'i18next';
import type { FC } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import type { NameForm } from '@/hooks/missions/useNameForm';
import { MAX_NAME_LENGTH } from '@/services/missions/missionInputs';

const ERROR_KEYS: Record<string, ParseKeys> = { too_big: 'missions.nameTooLong', custom: 'missions.nameTaken' };

interface NameFieldProps {
  form: NameForm;
  label: string;
}

export const NameField: FC<NameFieldProps> = ({ form, label }) => {
  const { t } = useTranslation();
  return (
    <Controller
      control={form.control}
      name="name"
      render={({ field, fieldState: { error } }) => (
        <Section title={label} errorMessage={error && t(ERROR_KEYS[error.type] ?? 'missions.nameRequired')}>
          <TextField
            ref={field.ref}
            label={label}
            value={field.value}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
            returnKeyType="done"
            hasError={error !== undefined}
            onChangeText={field.onChange}
          />
        </Section>
      )}
    />
  );
};
