import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import type { LocationProblem } from '@/hooks/position/usePosition';

const REMEDIES = {
  denied: { messageKey: 'position.locationOff', actionKey: 'common.openSettings', settingsPage: 'app' },
  disabled: { messageKey: 'position.locationOff', actionKey: 'position.turnOnLocation', settingsPage: 'location' },
  approximate: { messageKey: 'position.approximate', actionKey: 'common.openSettings', settingsPage: 'app' },
} as const;

interface LocationBannerProps {
  problem: LocationProblem;
}

export const LocationBanner: FC<LocationBannerProps> = ({ problem }) => {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { runAction } = useFeedback();
  const { messageKey, actionKey, settingsPage } = REMEDIES[problem];
  return (
    <Banner
      icon="location-off"
      message={t(messageKey)}
      action={{ label: t(actionKey), onPress: () => runAction(() => openSystemSettings(settingsPage)) }}
    />
  );
};
