import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Touchable } from '@/components/shared/Touchable';
import { formatDayLabel } from '@/i18n/localizedFormats';
import { spacing } from '@/theme/dimensions';
import type { MissionSummary } from '@/types/mission.types';
import { formatLocalDate } from '@/utils/dateRange';
import { joinLabels } from '@/utils/photoLabels';
import { MissionProgress } from './MissionProgress';

interface MissionCardProps {
  mission: MissionSummary;
  onPress: () => void;
}

export const MissionCard: FC<MissionCardProps> = ({ mission, onPress }) => {
  const { t } = useTranslation();
  const { name, sourceFile, createdAt, visitedCount, pointCount } = mission;
  return (
    <Touchable label={name} accessibilityHint={t('missions.progress', { visitedCount, pointCount })} onPress={onPress}>
      <Card style={styles.card}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="caption" numberOfLines={1}>
          {joinLabels([formatDayLabel(formatLocalDate(createdAt)), sourceFile || t('missions.withoutFile')])}
        </AppText>
        <MissionProgress mission={mission} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
