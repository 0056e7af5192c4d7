import { useNavigation } from '@react-navigation/native';

/** Returns the action that opens the Export screen for a mission. */
export const useExportMission = (missionId: string): (() => void) => {
  const navigation = useNavigation();
  return () => navigation.navigate('Export', { source: { kind: 'mission', missionId } });
};
