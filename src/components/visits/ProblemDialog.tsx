import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { FormDialog } from '@/components/shared/FormDialog';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { reportProblem, type ProblemReport } from '@/services/surveys/closeDraft';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import type { PointSummary } from '@/types/mission.types';
import { VisitCommentField } from './VisitCommentField';

const PROBLEM_OUTCOMES = ['inaccessible', 'notFound'] as const;

interface ProblemDialogProps {
  point: PointSummary;
  initialComment?: string;
  onClose: () => void;
  onReported?: () => void;
}

/** Reports a point inaccessible or not found, with its unsaved photos as proof, then selects the nearest unvisited one. */
export const ProblemDialog: FC<ProblemDialogProps> = ({ point, initialComment = '', onClose, onReported }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const services = useServices();
  const { advanceFromPoint } = useVisitActions();
  const [comment, setComment] = useState(initialComment);

  const reportOutcome = (outcome: ProblemReport['outcome']): void => {
    const { visitId, surveyId } = reportProblem(services, { pointId: point.id, outcome, comment });
    // Deleting the visit would not reopen a survey that has been closed as proof, so that case has no Undo.
    advanceFromPoint(point.id, outcome, surveyId === null ? visitId : null);
    onClose();
    onReported?.();
  };

  return (
    <FormDialog
      title={t('capture.problemTitle', { name: point.name })}
      isDirty={comment !== initialComment}
      onClose={onClose}
    >
      <AppText color="caption">{t('capture.problemMessage')}</AppText>
      <VisitCommentField value={comment} onChange={setComment} />
      {PROBLEM_OUTCOMES.map((outcome) => (
        <Button
          key={outcome}
          icon={pointStatusStyles[outcome].icon}
          label={t(`missions.pointStatus.${outcome}`)}
          onPress={() => runAction(() => reportOutcome(outcome))}
        />
      ))}
    </FormDialog>
  );
};
