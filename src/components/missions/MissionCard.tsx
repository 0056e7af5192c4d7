import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Touchable } from '@/components/shared/Touchable';
import { formatDayLabel } from '@/i18n/localizedFormats';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { MissionSummary } from '@/types/mission.types';
import { formatLocalDate } from '@/utils/dateRange';
import { joinLabels } from '@/utils/photoLabels';

interface MissionCardProps {
  mission: MissionSummary;
  onPress: () => void;
}

export const MissionCard: FC<MissionCardProps> = ({ mission, onPress }) => {
  const { t } = useTranslation();
  const { name, sourceFile, createdAt, status, visitedCount, pointCount } = mission;
  const progressText = t('missions.progress', { visitedCount, pointCount });
  return (
    <Touchable label={name} accessibilityHint={progressText} onPress={onPress}>
      <Card style={styles.card}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="caption" numberOfLines={1}>
          {joinLabels([formatDayLabel(formatLocalDate(createdAt)), sourceFile || t('missions.withoutFile')])}
        </AppText>
        <View style={styles.progress}>
          <AppText variant="label" style={styles.progressText}>
            {progressText}
          </AppText>
          <StatusBadge
            text={t(`missions.status.${status}`)}
            icon={status === 'completed' ? 'check' : 'timelapse'}
            color={status === 'completed' ? palette.good : palette.accent}
          />
        </View>
        <ProgressBar label={progressText} fraction={visitedCount / Math.max(1, pointCount)} color={palette.good} />
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  progressText: { flex: 1 },
});
