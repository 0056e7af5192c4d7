import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatVisitDateTime } from '@/components/points/pointLabels';
import { AppText } from '@/components/shared/AppText';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import type { PointVisit } from '@/types/mission.types';
import { joinLabels } from '@/utils/photoLabels';

interface VisitSummaryProps {
  /** Null where there is no status: a survey that no visit closed, or an unvisited point removed from the list. */
  visit: Pick<PointVisit, 'outcome' | 'comment'> | null;
  createdAt: number | null;
  surveyorName: string | undefined;
  defectCount: number;
}

export const VisitSummary: FC<VisitSummaryProps> = ({ visit, createdAt, surveyorName, defectCount }) => {
  const { t } = useTranslation();
  const status = visit?.outcome ?? 'pending';
  return (
    <>
      <View style={styles.row}>
        {visit && <StatusBadge text={t(`missions.pointStatus.${status}`)} {...pointStatusStyles[status]} />}
        {defectCount > 0 && (
          <StatusBadge icon="warning" color={palette.poor} text={t('missions.defectCount', { count: defectCount })} />
        )}
        {createdAt !== null && (
          <AppText variant="caption" color="caption" style={styles.time}>
            {joinLabels([surveyorName, formatVisitDateTime(createdAt)])}
          </AppText>
        )}
      </View>
      {visit && visit.comment !== '' && <AppText selectable>{visit.comment}</AppText>}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  time: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
