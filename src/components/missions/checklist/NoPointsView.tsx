import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@/components/shared/MessageView';
import type { MissionSummary } from '@/types/mission.types';
import { AddPointButton } from '../forms/AddPointButton';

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
