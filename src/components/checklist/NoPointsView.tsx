import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPointButton } from '@/components/points/AddPointButton';
import { MessageView } from '@/components/shared/MessageView';
import type { MissionSummary } from '@/types/mission.types';

interface NoPointsViewProps {
  mission: MissionSummary;
}

export const NoPointsView: FC<NoPointsViewProps> = ({ mission }) => {
  const { t } = useTranslation();
  return (
    <MessageView icon="flag" title={t('missions.noPointsTitle')} message={t('missions.noPointsMessage')}>
      <AddPointButton mission={mission} />
    </MessageView>
  );
};
