import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FooterBar } from '@/components/shared/FooterBar';
import { useShootAtPoint } from '@/hooks/missions/useShootAtPoint';
import { spacing } from '@/theme/dimensions';
import type { MissionPoint } from '@/types/mission.types';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { VisitDialog } from '../forms/VisitDialog';

interface PointActionsProps {
  point: MissionPoint;
}

export const PointActions: FC<PointActionsProps> = ({ point }) => {
  const { t } = useTranslation();
  const shootAtPoint = useShootAtPoint();
  const [isEditingVisit, setIsEditingVisit] = useState(false);
  return (
    <FooterBar style={styles.footer}>
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            icon: point.visited ? 'edit' : 'check',
            label: point.visited ? t('missions.editVisit') : t('missions.recordVisit'),
            onPress: () => setIsEditingVisit(true),
          },
          { icon: 'photo-camera', label: t('missions.shootHere'), onPress: () => shootAtPoint(point.id) },
        ]}
      />
      {isEditingVisit && <VisitDialog point={point} onClose={() => setIsEditingVisit(false)} />}
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
