import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import type { PointSummary } from '@/types/mission.types';
import { ProblemDialog } from './ProblemDialog';

interface ProblemButtonProps {
  point: PointSummary;
  disabled: boolean;
}

export const ProblemButton: FC<ProblemButtonProps> = ({ point, disabled }) => {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        label={t('capture.problem')}
        aria-label={t('missions.reportProblem')}
        disabled={disabled}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && <ProblemDialog point={point} onClose={() => setIsReporting(false)} />}
    </>
  );
};
