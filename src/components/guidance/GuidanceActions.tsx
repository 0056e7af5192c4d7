import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { FooterBar } from '@/components/shared/FooterBar';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShootAtPoint } from '@/hooks/missions/useShootAtPoint';
import { spacing } from '@/theme/dimensions';
import type { Coordinates } from '@/types/geo.types';

interface GuidanceActionsProps {
  pointId: string;
  target: Coordinates;
}

export const GuidanceActions: FC<GuidanceActionsProps> = ({ pointId, target }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openNavigationApp } = useServices();
  const { runAction } = useFeedback();
  const shootAtPoint = useShootAtPoint();

  return (
    <FooterBar style={styles.footer}>
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            icon: 'map',
            label: t('guidance.showOnMap'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Map', params: { pointId } }, { pop: true }),
          },
          {
            variant: 'secondary',
            icon: 'directions-car',
            label: t('guidance.driveThere'),
            onPress: () => runAction(() => openNavigationApp({ lat: target.lat, lon: target.lon })),
          },
        ]}
      />
      <Button icon="photo-camera" label={t('missions.shootHere')} onPress={() => shootAtPoint(pointId)} />
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.md },
});
