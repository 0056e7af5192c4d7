import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { updateSetting } from '@/services/settings/updateSetting';
import { replaceSettings } from '@/store/settingsSlice';
import { useAppDispatch } from '@/store/storeHooks';
import type { AppSettings } from '@/types/appSettings.types';

type UpdateSetting = <Key extends keyof AppSettings>(key: Key, value: AppSettings[Key]) => void;

/** Writes the database before the store, so that the screen never shows a setting that was not saved. */
export const useUpdateSetting = (): UpdateSetting => {
  const services = useServices();
  const { runAction } = useFeedback();
  const dispatch = useAppDispatch();

  return (key, value) => runAction(() => dispatch(replaceSettings(updateSetting(services, key, value))));
};
