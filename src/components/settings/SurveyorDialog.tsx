import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FormDialog } from '@/components/shared/FormDialog';
import { Section } from '@/components/shared/Section';
import { TextField } from '@/components/shared/TextField';
import { useSurveyorProfile } from '@/hooks/settings/useSurveyorProfile';
import { LogoField } from './LogoField';

const MAX_NAME_LENGTH = 60;
const NAME_FIELDS = [
  { key: 'surveyorName', hintKey: 'surveyorHint' },
  { key: 'companyName', hintKey: 'companyHint' },
] as const;

interface SurveyorDialogProps {
  onClose: () => void;
}

export const SurveyorDialog: FC<SurveyorDialogProps> = ({ onClose }) => {
  const { t } = useTranslation();
  const { profile, isDirty, editProfile, chooseLogo, saveProfile } = useSurveyorProfile(onClose);

  return (
    <FormDialog title={t('settings.surveyor.title')} isDirty={isDirty} onClose={onClose}>
      {NAME_FIELDS.map(({ key, hintKey }) => (
        <Section key={key} title={t(`settings.surveyor.${key}`)}>
          <TextField
            label={t(`settings.surveyor.${key}`)}
            value={profile[key]}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(name) => editProfile({ [key]: name })}
          />
          <AppText variant="caption" color="caption">
            {t(`settings.surveyor.${hintKey}`)}
          </AppText>
        </Section>
      ))}
      <LogoField logoUri={profile.logoUri} onChoose={chooseLogo} onRemove={() => editProfile({ logoUri: '' })} />
      <Button label={t('common.save')} onPress={saveProfile} />
    </FormDialog>
  );
};
