import type { Services } from '@/services/createServices';
import type { AppSettings } from '@/types/appSettings.types';
import { readSettings, writeSetting } from './storedSettings';

/** Stores one setting, and returns all of them as they now are. */
export const updateSetting = <Key extends keyof AppSettings>(
  { database }: Services,
  key: Key,
  value: AppSettings[Key],
): AppSettings => {
  writeSetting<keyof AppSettings>(database, key, value);
  return readSettings(database);
};
