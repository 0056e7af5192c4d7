import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { openSurveyForm } from '@/services/surveys/openDraft';

interface OpenFormButtonProps {
  surveyId: string;
  disabled: boolean;
}

/** Opens the form before the last step. Back returns to the current step. */
export const OpenFormButton: FC<OpenFormButtonProps> = ({ surveyId, disabled }) => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { runAction } = useFeedback();

  const handlePress = (): void =>
    runAction(() => {
      openSurveyForm(services, surveyId);
      navigation.navigate('SurveyForm', { surveyId });
    });

  return <IconButton icon="edit-note" label={t('capture.openForm')} disabled={disabled} onPress={handlePress} />;
};
