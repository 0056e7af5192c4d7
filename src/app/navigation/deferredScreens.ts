/* eslint-disable @typescript-eslint/no-require-imports -- React Navigation's getComponent must be synchronous. */
// These screens depend on the map, import, projection, export, report and backup modules, which must not load at start-up.
type MissionNavigatorModule = typeof import('./MissionNavigator');
type SettingsModule = typeof import('@/app/screens/SettingsScreen');
type MissionSettingsModule = typeof import('@/app/screens/MissionSettingsScreen');
type ListedValuesModule = typeof import('@/app/screens/ListedValuesScreen');
type HistoryEntryModule = typeof import('@/app/screens/HistoryEntryScreen');
type PointDetailModule = typeof import('@/app/screens/PointDetailScreen');
type MapModule = typeof import('@/app/screens/MapScreen');
type MapFilesModule = typeof import('@/app/screens/MapFilesScreen');
type MissionLayersModule = typeof import('@/app/screens/MissionLayersScreen');
type GuidanceModule = typeof import('@/app/screens/GuidanceScreen');
type PointPickerModule = typeof import('@/app/screens/PointPickerScreen');
type NewMissionModule = typeof import('@/app/screens/NewMissionScreen');
type DeliverySettingsModule = typeof import('@/app/screens/DeliverySettingsScreen');
type MissionUpdateModule = typeof import('@/app/screens/MissionUpdateScreen');
type ExportModule = typeof import('@/app/screens/ExportScreen');
type StorageModule = typeof import('@/app/screens/StorageScreen');
type BackupModule = typeof import('@/app/screens/BackupScreen');

export const loadMissionNavigator = (): MissionNavigatorModule['MissionNavigator'] =>
  (require('./MissionNavigator') as MissionNavigatorModule).MissionNavigator;

export const loadSettingsScreen = (): SettingsModule['SettingsScreen'] =>
  (require('@/app/screens/SettingsScreen') as SettingsModule).SettingsScreen;

export const loadMissionSettingsScreen = (): MissionSettingsModule['MissionSettingsScreen'] =>
  (require('@/app/screens/MissionSettingsScreen') as MissionSettingsModule).MissionSettingsScreen;

export const loadListedValuesScreen = (): ListedValuesModule['ListedValuesScreen'] =>
  (require('@/app/screens/ListedValuesScreen') as ListedValuesModule).ListedValuesScreen;

export const loadHistoryEntryScreen = (): HistoryEntryModule['HistoryEntryScreen'] =>
  (require('@/app/screens/HistoryEntryScreen') as HistoryEntryModule).HistoryEntryScreen;

export const loadPointDetailScreen = (): PointDetailModule['PointDetailScreen'] =>
  (require('@/app/screens/PointDetailScreen') as PointDetailModule).PointDetailScreen;

export const loadMapScreen = (): MapModule['MapScreen'] => (require('@/app/screens/MapScreen') as MapModule).MapScreen;

export const loadMapFilesScreen = (): MapFilesModule['MapFilesScreen'] =>
  (require('@/app/screens/MapFilesScreen') as MapFilesModule).MapFilesScreen;

export const loadMissionLayersScreen = (): MissionLayersModule['MissionLayersScreen'] =>
  (require('@/app/screens/MissionLayersScreen') as MissionLayersModule).MissionLayersScreen;

export const loadGuidanceScreen = (): GuidanceModule['GuidanceScreen'] =>
  (require('@/app/screens/GuidanceScreen') as GuidanceModule).GuidanceScreen;

export const loadPointPickerScreen = (): PointPickerModule['PointPickerScreen'] =>
  (require('@/app/screens/PointPickerScreen') as PointPickerModule).PointPickerScreen;

export const loadNewMissionScreen = (): NewMissionModule['NewMissionScreen'] =>
  (require('@/app/screens/NewMissionScreen') as NewMissionModule).NewMissionScreen;

export const loadDeliverySettingsScreen = (): DeliverySettingsModule['DeliverySettingsScreen'] =>
  (require('@/app/screens/DeliverySettingsScreen') as DeliverySettingsModule).DeliverySettingsScreen;

export const loadMissionUpdateScreen = (): MissionUpdateModule['MissionUpdateScreen'] =>
  (require('@/app/screens/MissionUpdateScreen') as MissionUpdateModule).MissionUpdateScreen;

export const loadExportScreen = (): ExportModule['ExportScreen'] =>
  (require('@/app/screens/ExportScreen') as ExportModule).ExportScreen;

export const loadStorageScreen = (): StorageModule['StorageScreen'] =>
  (require('@/app/screens/StorageScreen') as StorageModule).StorageScreen;

export const loadBackupScreen = (): BackupModule['BackupScreen'] =>
  (require('@/app/screens/BackupScreen') as BackupModule).BackupScreen;
