import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ComponentProps, FC } from 'react';
import { CardList } from '@/components/shared/CardList';
import type { MissionSummary } from '@/types/mission.types';
import type { MissionStackParamList } from '@/types/navigation.types';
import { MissionCard } from './MissionCard';

interface MissionCardListProps extends Pick<ComponentProps<typeof CardList>, 'header' | 'footer'> {
  missions: MissionSummary[];
}

export const MissionCardList: FC<MissionCardListProps> = ({ missions, ...listProps }) => {
  const navigation = useNavigation<NavigationProp<MissionStackParamList>>();
  return (
    <CardList
      {...listProps}
      items={missions}
      getKey={({ id }) => id}
      renderCard={(mission) => (
        <MissionCard
          mission={mission}
          onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
        />
      )}
    />
  );
};
