/* eslint-disable @typescript-eslint/no-require-imports -- React Navigation's getComponent must be synchronous. */
// These screens depend on parsers, projections, archives and PDF, which must not load at start-up.
type NewMissionModule = typeof import('@/app/screens/NewMissionScreen');
type ExportModule = typeof import('@/app/screens/ExportScreen');
type BackupModule = typeof import('@/app/screens/BackupScreen');

export const loadNewMissionScreen = (): NewMissionModule['NewMissionScreen'] =>
  (require('@/app/screens/NewMissionScreen') as NewMissionModule).NewMissionScreen;

export const loadExportScreen = (): ExportModule['ExportScreen'] =>
  (require('@/app/screens/ExportScreen') as ExportModule).ExportScreen;

export const loadBackupScreen = (): BackupModule['BackupScreen'] =>
  (require('@/app/screens/BackupScreen') as BackupModule).BackupScreen;
