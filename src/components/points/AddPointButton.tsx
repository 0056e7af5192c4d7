import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import type { MissionSummary } from '@/types/mission.types';
import { AddPointDialog } from './AddPointDialog';

interface AddPointButtonProps {
  mission: MissionSummary;
  isIconOnly?: boolean;
  onAdded?: (pointId: string) => void;
}

export const AddPointButton: FC<AddPointButtonProps> = ({ mission, isIconOnly, onAdded }) => {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const buttonProps = {
    icon: 'add-location-alt',
    label: t('missions.addPoint'),
    onPress: () => setIsAdding(true),
  } as const;
  return (
    <>
      {isIconOnly ? <IconButton variant="outlined" {...buttonProps} /> : <Button {...buttonProps} />}
      {isAdding && <AddPointDialog mission={mission} onAdded={onAdded} onClose={() => setIsAdding(false)} />}
    </>
  );
};
