import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSurveyActions } from '@/hooks/missions/useSurveyActions';
import { getPointInstruction } from '@/services/missions/pointColumns';
import type { PointDetail } from '@/types/pointDetail.types';

interface PointBannersProps {
  detail: PointDetail;
}

/** The office's instruction, and a reminder of unsaved work. */
export const PointBanners: FC<PointBannersProps> = ({ detail: { point, mission, unsavedSurveyId } }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { editSurvey } = useSurveyActions();
  const instruction = getPointInstruction(mission, point);
  return (
    <>
      {instruction !== null && <Banner icon="info" message={instruction} />}
      {unsavedSurveyId !== null && (
        <Banner
          icon="edit"
          message={t('point.unsavedSurvey')}
          action={{ label: t('point.continueSurvey'), onPress: () => runAction(() => editSurvey(unsavedSurveyId)) }}
        />
      )}
    </>
  );
};
