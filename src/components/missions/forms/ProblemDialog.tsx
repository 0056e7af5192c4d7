import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { DialogFrame } from '@/components/shared/DialogFrame';
import { ModalView } from '@/components/shared/ModalView';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { useDiscardConfirmation } from '@/hooks/feedback/useDiscardConfirmation';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import type { PointSummary, VisitOutcome } from '@/types/mission.types';
import { VisitCommentField } from './VisitCommentField';

const PROBLEM_OUTCOMES = ['inaccessible', 'notFound'] as const;

interface ProblemDialogProps {
  point: PointSummary;
  initialComment?: string;
  onClose: () => void;
  onReported?: () => void;
}

/** Reports a point inaccessible or not found, then selects the nearest unvisited one. */
export const ProblemDialog: FC<ProblemDialogProps> = ({ point, initialComment = '', onClose, onReported }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { markVisitedAndAdvance } = useVisitActions();
  const confirmDiscard = useDiscardConfirmation();
  const [comment, setComment] = useState(initialComment);

  const reportOutcome = (outcome: VisitOutcome): void => {
    markVisitedAndAdvance(point.id, outcome, comment);
    onClose();
    onReported?.();
  };

  const handleCancel = (): void => (comment === initialComment ? onClose() : confirmDiscard(onClose));

  return (
    <ModalView onClose={handleCancel}>
      <DialogFrame title={t('missions.problemTitle', { name: point.name })}>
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
