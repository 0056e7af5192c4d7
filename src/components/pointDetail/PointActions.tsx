import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { FooterBar } from '@/components/shared/FooterBar';
import { usePointButtons } from '@/hooks/missions/usePointButtons';
import { spacing } from '@/theme/dimensions';

interface PointActionsProps {
  pointId: string;
}

export const PointActions: FC<PointActionsProps> = ({ pointId }) => {
  const { guideButton, shootButton } = usePointButtons(pointId);
  return (
    <FooterBar style={styles.footer}>
      <ButtonRow buttons={[guideButton, shootButton]} />
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
