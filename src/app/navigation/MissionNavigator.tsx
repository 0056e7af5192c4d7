import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { FC } from 'react';
import { ArchivedMissionsScreen } from '@/app/screens/ArchivedMissionsScreen';
import { MissionDetailScreen } from '@/app/screens/MissionDetailScreen';
import { MissionListScreen } from '@/app/screens/MissionListScreen';
import type { MissionStackParamList } from '@/types/navigation.types';

const Stack = createNativeStackNavigator<MissionStackParamList>();

/** Nested in its tab, so that an open mission stays open while the user switches to Capture and back. */
export const MissionNavigator: FC = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="MissionList" component={MissionListScreen} />
    <Stack.Screen name="ArchivedMissions" component={ArchivedMissionsScreen} />
    <Stack.Screen name="MissionDetail" component={MissionDetailScreen} />
  </Stack.Navigator>
);
