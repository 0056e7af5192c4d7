import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { MissionSummary } from '@/types/mission.types';

interface MissionProgressProps {
  mission: MissionSummary;
}

export const MissionProgress: FC<MissionProgressProps> = ({ mission: { visitedCount, pointCount, status } }) => {
  const { t } = useTranslation();
  const progressText = t('missions.progress', { visitedCount, pointCount });
  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <AppText variant="label" style={styles.text}>
          {progressText}
        </AppText>
        <StatusBadge
          text={t(`missions.status.${status}`)}
          icon={status === 'completed' ? 'check' : 'timelapse'}
          color={status === 'completed' ? palette.good : palette.accent}
        />
      </View>
      <ProgressBar label={progressText} fraction={visitedCount / Math.max(1, pointCount)} color={palette.good} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
