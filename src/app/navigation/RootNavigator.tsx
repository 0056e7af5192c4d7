import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type FC } from 'react';
import { AnnotationScreen } from '@/app/screens/AnnotationScreen';
import { CompassScreen } from '@/app/screens/CompassScreen';
import { PhotoDetailScreen } from '@/app/screens/PhotoDetailScreen';
import { SurveyFormScreen } from '@/app/screens/SurveyFormScreen';
import { TemplateEditorScreen } from '@/app/screens/TemplateEditorScreen';
import { TemplatePickerScreen } from '@/app/screens/TemplatePickerScreen';
import { TemplatesScreen } from '@/app/screens/TemplatesScreen';
import { TrashScreen } from '@/app/screens/TrashScreen';
import { useServices } from '@/contexts/ServicesContext';
import { useBackgroundWork } from '@/hooks/startup/useBackgroundWork';
import { useLanguageSetting } from '@/hooks/settings/useLanguageSetting';
import { palette } from '@/theme/palette';
import type { RootStackParamList } from '@/types/navigation.types';
import { buildInitialState } from './buildInitialState';
import { deferredScreens } from './deferredScreens';
import { IncomingFileRouter } from './IncomingFileRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const navigationTheme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.navy } };

const BACKUP_STATE = { routes: [{ name: 'Tabs' }, { name: 'Backup' }] };

interface RootNavigatorProps {
  startsAtBackup: boolean;
}

export const RootNavigator: FC<RootNavigatorProps> = ({ startsAtBackup }) => {
  const services = useServices();
  const [initialState] = useState(() => (startsAtBackup ? BACKUP_STATE : buildInitialState(services)));
  useLanguageSetting();
  useBackgroundWork();

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <IncomingFileRouter state={state}>{children}</IncomingFileRouter>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SurveyForm" component={SurveyFormScreen} />
        <Stack.Screen name="PhotoDetail" component={PhotoDetailScreen} />
        <Stack.Screen name="Annotation" component={AnnotationScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Compass" component={CompassScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
        <Stack.Screen name="MissionSettings" getComponent={deferredScreens.loadMissionSettingsScreen} />
        <Stack.Screen name="ListedValues" getComponent={deferredScreens.loadListedValuesScreen} />
        <Stack.Screen name="HistoryEntry" getComponent={deferredScreens.loadHistoryEntryScreen} />
        <Stack.Screen name="PointDetail" getComponent={deferredScreens.loadPointDetailScreen} />
        <Stack.Screen name="MapFiles" getComponent={deferredScreens.loadMapFilesScreen} />
        <Stack.Screen name="MissionLayers" getComponent={deferredScreens.loadMissionLayersScreen} />
        <Stack.Screen name="Guidance" getComponent={deferredScreens.loadGuidanceScreen} />
        <Stack.Screen name="PointPicker" getComponent={deferredScreens.loadPointPickerScreen} />
        <Stack.Screen name="NewMission" getComponent={deferredScreens.loadNewMissionScreen} />
        <Stack.Screen name="MissionUpdate" getComponent={deferredScreens.loadMissionUpdateScreen} />
        <Stack.Screen name="Export" getComponent={deferredScreens.loadExportScreen} />
        <Stack.Screen name="DeliverySettings" getComponent={deferredScreens.loadDeliverySettingsScreen} />
        <Stack.Screen name="Storage" getComponent={deferredScreens.loadStorageScreen} />
        <Stack.Screen name="Backup" getComponent={deferredScreens.loadBackupScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
