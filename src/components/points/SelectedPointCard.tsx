import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemDialog } from '@/components/visits/ProblemDialog';
import { useCaptureView } from '@/hooks/capture/useCaptureView';
import { palette } from '@/theme/palette';
import { ActionCard } from './ActionCard';
import { CourseIndicator } from './CourseIndicator';

interface SelectedPointCardProps {
  onClear: () => void;
  onReported: () => void;
}

/** Capture's point. A problem can be reported from any distance, since the user may be unable to approach it. */
export const SelectedPointCard: FC<SelectedPointCardProps> = ({ onClear, onReported }) => {
  const { t } = useTranslation();
  const point = useCaptureView()?.point;
  const [isReporting, setIsReporting] = useState(false);
  if (!point) return null;
  return (
    <>
      <ActionCard
        caption={t('missions.selectedPoint')}
        title={point.name}
        borderColor={palette.accent}
        aside={<CourseIndicator point={point} />}
        buttons={[
          { variant: 'secondary', label: t('missions.reportProblem'), onPress: () => setIsReporting(true) },
          { variant: 'secondary', label: t('missions.deselect'), onPress: onClear },
        ]}
      />
      {isReporting && (
        <ProblemDialog
          point={point}
          initialComment={point.visitComment}
          onClose={() => setIsReporting(false)}
          onReported={onReported}
        />
      )}
    </>
  );
};
