import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ModalView } from '@/components/shared/ModalView';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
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
  const confirmDiscard = useDiscardConfirmation();
  const [comment, setComment] = useState(initialComment);

  const reportOutcome = (outcome: ProblemReport['outcome']): void => {
    const { visitId, surveyId } = reportProblem(services, { pointId: point.id, outcome, comment });
    // Deleting the visit would not reopen a survey that has been closed as proof, so that case has no Undo.
    advanceFromPoint(point.id, outcome, surveyId === null ? visitId : null);
    onClose();
    onReported?.();
  };

  const handleCancel = (): void => (comment === initialComment ? onClose() : confirmDiscard(onClose));

  return (
    <ModalView onClose={handleCancel}>
      <DialogFrame title={t('capture.problemTitle', { name: point.name })}>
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
        <Button variant="secondary" label={t('common.cancel')} onPress={handleCancel} />
      </DialogFrame>
    </ModalView>
  );
};
