import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootStackParamList } from '@/types/navigation.types';

/** Returns the function that closes the import screens and shows a mission. */
export const useOpenMission = (): ((missionId: string) => void) => {
  const navigation = useNavigation();
  return useCallback(
    (missionId) => {
      const params: RootStackParamList['Tabs'] = {
        screen: 'Missions',
        params: { screen: 'MissionDetail', params: { missionId }, initial: false },
      };
      navigation.dispatch(StackActions.popTo('Tabs', params));
    },
    [navigation],
  );
};
