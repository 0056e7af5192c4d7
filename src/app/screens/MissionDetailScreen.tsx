import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FC } from 'react';
import { MissionChecklist } from '@/components/checklist/MissionChecklist';
import type { MissionStackParamList } from '@/types/navigation.types';

/** The key resets the filter, the search and the order when the route shows another mission. */
export const MissionDetailScreen: FC<NativeStackScreenProps<MissionStackParamList, 'MissionDetail'>> = ({
  navigation,
  route: {
    params: { missionId },
  },
}) => (
  <MissionChecklist
    key={missionId}
    missionId={missionId}
    onClose={() => navigation.popTo('MissionList')}
    onRepeated={(newMissionId) => navigation.setParams({ missionId: newMissionId })}
  />
);
