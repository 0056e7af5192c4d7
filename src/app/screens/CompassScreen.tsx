import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { CompassPanel } from '@/components/compass/CompassPanel';
import { Button } from '@/components/shared/Button';
import { MessageView } from '@/components/shared/MessageView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useCompassSelector, useCompassTracking } from '@/hooks/compass/useCompass';
import { usePositionTracking } from '@/hooks/position/usePosition';
import type { RootScreenProps } from '@/types/navigation.types';

export const CompassScreen: FC<RootScreenProps<'Compass'>> = ({ navigation }) => {
  const { t } = useTranslation();
  const isUnavailable = useCompassSelector((tracker) => tracker.getStatus() === 'unavailable');
  useCompassTracking();
  // The declination needs a position, and so does the photo that follows a lock.
  usePositionTracking();

  return (
    <Screen header={<ScreenHeader title={t('compass.title')} onBack={() => navigation.goBack()} />}>
      {isUnavailable ? (
        <MessageView icon="explore-off" title={t('compass.unavailable')} message={t('compass.hints.unavailable')}>
          <Button label={t('compass.backToCamera')} onPress={() => navigation.goBack()} />
        </MessageView>
      ) : (
        <CompassPanel />
      )}
    </Screen>
  );
};
