/* eslint-disable @typescript-eslint/no-require-imports -- React Navigation's getComponent must be synchronous. */
// These screens depend on the map, import, projection, export, report and backup modules, which must not load at start-up.
export const deferredScreens = {
  loadMissionNavigator: () => (require('./MissionNavigator') as typeof import('./MissionNavigator')).MissionNavigator,
  loadSettingsScreen: () =>
    (require('../screens/SettingsScreen') as typeof import('../screens/SettingsScreen')).SettingsScreen,
  loadMissionSettingsScreen: () =>
    (require('../screens/MissionSettingsScreen') as typeof import('../screens/MissionSettingsScreen'))
      .MissionSettingsScreen,
  loadListedValuesScreen: () =>
    (require('../screens/ListedValuesScreen') as typeof import('../screens/ListedValuesScreen')).ListedValuesScreen,
  loadHistoryEntryScreen: () =>
    (require('../screens/HistoryEntryScreen') as typeof import('../screens/HistoryEntryScreen')).HistoryEntryScreen,
  loadPointDetailScreen: () =>
    (require('../screens/PointDetailScreen') as typeof import('../screens/PointDetailScreen')).PointDetailScreen,
  loadMapScreen: () => (require('../screens/MapScreen') as typeof import('../screens/MapScreen')).MapScreen,
  loadMapFilesScreen: () =>
    (require('../screens/MapFilesScreen') as typeof import('../screens/MapFilesScreen')).MapFilesScreen,
  loadMissionLayersScreen: () =>
    (require('../screens/MissionLayersScreen') as typeof import('../screens/MissionLayersScreen')).MissionLayersScreen,
  loadGuidanceScreen: () =>
    (require('../screens/GuidanceScreen') as typeof import('../screens/GuidanceScreen')).GuidanceScreen,
  loadPointPickerScreen: () =>
    (require('../screens/PointPickerScreen') as typeof import('../screens/PointPickerScreen')).PointPickerScreen,
  loadNewMissionScreen: () =>
    (require('../screens/NewMissionScreen') as typeof import('../screens/NewMissionScreen')).NewMissionScreen,
  loadDeliverySettingsScreen: () =>
    (require('../screens/DeliverySettingsScreen') as typeof import('../screens/DeliverySettingsScreen'))
      .DeliverySettingsScreen,
  loadMissionUpdateScreen: () =>
    (require('../screens/MissionUpdateScreen') as typeof import('../screens/MissionUpdateScreen')).MissionUpdateScreen,
  loadExportScreen: () => (require('../screens/ExportScreen') as typeof import('../screens/ExportScreen')).ExportScreen,
  loadStorageScreen: () =>
    (require('../screens/StorageScreen') as typeof import('../screens/StorageScreen')).StorageScreen,
  loadBackupScreen: () => (require('../screens/BackupScreen') as typeof import('../screens/BackupScreen')).BackupScreen,
};
