import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { AddPointButton } from '@/components/points/AddPointButton';
import { LocationBanner } from '@/components/position/LocationBanner';
import { MessageView } from '@/components/shared/MessageView';
import { NotFoundView } from '@/components/shared/NotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { usePointOrder } from '@/hooks/missions/usePointOrder';
import { usePositionTracking } from '@/hooks/position/usePosition';
import { useGetChecklistQuery } from '@/store/missionEndpoints';
import { ArchivedBanner } from './ArchivedBanner';
import { MissionHeader } from './MissionHeader';
import { MissionMenu } from './MissionMenu';
import { PointChecklist } from './PointChecklist';

interface MissionChecklistProps {
  missionId: string;
  onClose: () => void;
  onRepeated: (newMissionId: string) => void;
}

export const MissionChecklist: FC<MissionChecklistProps> = ({ missionId, onClose, onRepeated }) => {
  const { t } = useTranslation();
  const locationProblem = usePositionTracking();
  // The screen stays mounted behind Capture, where every saved photo would read all of its points again.
  const query = useGetChecklistQuery(useIsFocused() ? missionId : skipToken);
  const { sortedPoints, order, setOrder } = usePointOrder(query.data?.points ?? [], 'route');

  const header = query.data ? (
    <MissionHeader checklist={query.data} onBack={onClose}>
      <MissionMenu
        mission={query.data.mission}
        order={order}
        onOrderChange={setOrder}
        onRepeated={onRepeated}
        onRemoved={onClose}
      />
    </MissionHeader>
  ) : (
    <ScreenHeader title="" onBack={onClose} />
  );

  return (
    <Screen header={header}>
      {locationProblem && <LocationBanner problem={locationProblem} />}
      {query.data?.mission.isArchived && <ArchivedBanner mission={query.data.mission} />}
      <QueryView query={query}>
        {(checklist) => {
          if (!checklist) return <NotFoundView recordType="mission" />;
          if (checklist.points.length > 0) return <PointChecklist checklist={checklist} sortedPoints={sortedPoints} />;
          return (
            <MessageView icon="flag" title={t('missions.noPointsTitle')} message={t('missions.noPointsMessage')}>
              <AddPointButton mission={checklist.mission} />
            </MessageView>
          );
        }}
      </QueryView>
    </Screen>
  );
};
