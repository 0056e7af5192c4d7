import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useMissionArchiving } from '@/hooks/missions/useMissionArchiving';
import type { Mission } from '@/types/mission.types';

interface ArchivedBannerProps {
  mission: Mission;
}

export const ArchivedBanner: FC<ArchivedBannerProps> = ({ mission }) => {
  const { t } = useTranslation();
  const { runAction } = useFeedback();
  const { unarchiveMission } = useMissionArchiving(mission);
  return (
    <Banner
      icon="archive"
      message={t('missions.archivedBanner')}
      action={{ label: t('missions.unarchive'), onPress: () => runAction(unarchiveMission) }}
    />
  );
};
