import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { deleteSurvey } from '@/services/surveys/deleteSurvey';
import { openPointForm, openSurveyForm } from '@/services/surveys/openDraft';
import type { SurveyRecord } from '@/types/survey.types';
import type { Template } from '@/types/template.types';

interface SurveyActions {
  editSurvey: (surveyId: string) => void;
  /** Opens the form for the point's values of `template`, with no photo needed. */
  enterValues: (pointId: string, template: Template) => void;
  deleteWithUndo: (record: SurveyRecord) => void;
}

/** Call the actions inside `runAction`. */
export const useSurveyActions = (): SurveyActions => {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const { showToast } = useFeedback();

  return {
    editSurvey: (surveyId) => {
      openSurveyForm(services, surveyId);
      navigation.navigate('SurveyForm', { surveyId });
    },

    enterValues: (pointId, template) =>
      navigation.navigate('SurveyForm', { surveyId: openPointForm(services, pointId, template) }),

    deleteWithUndo: ({ survey, photos }) => {
      const { canRevert, revertChange } = deleteSurvey(services, survey.id);
      const count = photos.length;
      showToast({
        message: count === 0 ? t('point.surveyDeleted') : t('point.surveyDeletedWithPhotos', { count }),
        action: { label: t('common.undo'), onPress: revertChange, isAvailable: canRevert },
      });
    },
  };
};
