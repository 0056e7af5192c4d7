import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { updateDeliverySettings, type DeliveryValues } from '@/services/export/deliverySettings';
import { replaceSettings } from '@/store/settingsSlice';
import { useAppDispatch } from '@/store/storeHooks';

/** Returns the action that stores delivery settings for a mission, or for the app if `missionId` is null. */
export const useUpdateDeliverySettings = (
  missionId: string | null,
): ((values: Partial<DeliveryValues>, onSaved?: () => void) => void) => {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { runAction } = useFeedback();

  return (values, onSaved) =>
    runAction(() => {
      dispatch(replaceSettings(updateDeliverySettings(services, missionId, values)));
      onSaved?.();
    });
};
