import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { FC } from 'react';
import { CaptureScreen } from '@/app/screens/CaptureScreen';
import { LibraryScreen } from '@/app/screens/LibraryScreen';
import { TabBar } from '@/components/navigation/TabBar';
import type { TabParamList } from '@/types/navigation.types';
import { deferredScreens } from './deferredScreens';

const Tab = createBottomTabNavigator<TabParamList>();

export const TabNavigator: FC = () => (
  <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Capture" component={CaptureScreen} />
    <Tab.Screen name="Library" component={LibraryScreen} />
    <Tab.Screen name="Map" getComponent={deferredScreens.loadMapScreen} />
    <Tab.Screen name="Missions" getComponent={deferredScreens.loadMissionNavigator} />
    <Tab.Screen name="Settings" getComponent={deferredScreens.loadSettingsScreen} />
  </Tab.Navigator>
);
