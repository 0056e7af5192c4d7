import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { readSettings, writeSetting } from '@/services/settings/storedSettings';
import { replaceSettings } from '@/store/settingsSlice';
import { useAppDispatch } from '@/store/storeHooks';
import type { AppSettings } from '@/types/appSettings.types';

type UpdateSetting = <Key extends keyof AppSettings>(key: Key, value: AppSettings[Key]) => void;

/** Writes the database before the store, so that the screen never shows a setting that was not saved. */
export const useUpdateSetting = (): UpdateSetting => {
  const { database } = useServices();
  const { runAction } = useFeedback();
  const dispatch = useAppDispatch();

  return (key, value) =>
    runAction(() => {
      writeSetting(database, key, value);
      dispatch(replaceSettings(readSettings(database)));
    });
};
