import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { spacing } from '@/theme/dimensions';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import type { MissionPoint } from '@/types/mission.types';
import { formatLocalDateTime } from '@/utils/dateRange';
import { CourseIndicator } from '../CourseIndicator';

interface VisitSummaryProps {
  point: MissionPoint;
}

export const VisitSummary: FC<VisitSummaryProps> = ({ point }) => {
  const { t } = useTranslation();
  const status = point.visitOutcome ?? 'pending';
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.status}>
          <StatusBadge text={t(`missions.pointStatus.${status}`)} {...pointStatusStyles[status]} />
          {point.visitedAt !== null && (
            <AppText variant="caption" color="caption">
              {formatLocalDateTime(point.visitedAt)}
            </AppText>
          )}
        </View>
        <CourseIndicator point={point} />
      </View>
      {point.visitComment !== '' && <AppText selectable>{point.visitComment}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
