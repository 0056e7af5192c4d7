import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { FormDialog } from '@/components/shared/FormDialog';
import { OptionTiles } from '@/components/shared/OptionTiles';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useVisitActions } from '@/hooks/missions/useVisitActions';
import { editVisitComment } from '@/services/missions/pointVisits';
import type { MissionPoint, PointVisit, VisitOutcome } from '@/types/mission.types';
import { VisitCommentField } from './VisitCommentField';

type PointStatus = VisitOutcome | 'pending';

const VISIT_OUTCOMES: VisitOutcome[] = ['done', 'inaccessible', 'notFound'];

interface VisitDialogProps {
  point: MissionPoint;
  latestVisit: PointVisit | null;
  onClose: () => void;
}

/** Another outcome adds a visit. The same outcome only corrects the comment of `latestVisit`. */
export const VisitDialog: FC<VisitDialogProps> = ({ point, latestVisit, onClose }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { runAction } = useFeedback();
  const { markVisited, markUnvisited } = useVisitActions();
  const [status, setStatus] = useState<PointStatus>(point.visitOutcome ?? 'done');
  const [comment, setComment] = useState(point.visitComment);
  const statuses: PointStatus[] = point.visited ? [...VISIT_OUTCOMES, 'pending'] : VISIT_OUTCOMES;

  const saveVisit = (): void => {
    if (status === 'pending') markUnvisited(point.id);
    else if (status === latestVisit?.outcome) editVisitComment(services, latestVisit.id, comment);
    else markVisited(point.id, status, comment);
    onClose();
  };

  return (
    <FormDialog
      title={t('point.visitTitle', { name: point.name })}
      isDirty={comment !== point.visitComment}
      onClose={onClose}
    >
      <OptionTiles
        label={t('point.outcome')}
        options={statuses.map((value) => ({ value, label: t(`missions.pointStatus.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      {status !== 'pending' && <VisitCommentField value={comment} onChange={setComment} />}
      <Button label={t('common.save')} onPress={() => runAction(saveVisit)} />
    </FormDialog>
  );
};
