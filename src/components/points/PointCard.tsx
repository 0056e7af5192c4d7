import type { FC, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconCaption, type IconCaptionProps } from '@/components/shared/IconCaption';
import { Touchable } from '@/components/shared/Touchable';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { ChecklistPoint } from '@/types/checklist.types';
import { joinLabels } from '@/utils/photoLabels';
import { CourseIndicator } from './CourseIndicator';
import { MatchingAttributes } from './MatchingAttributes';
import { describePointProgress, listPointRemarks } from './pointLabels';

interface PointCardProps {
  point: ChecklistPoint;
  isIncomplete?: boolean;
  /** Follow the point's own remarks. */
  extraRemarks?: IconCaptionProps[];
  searchText: string;
  /** A separate control before the name. */
  leadingControl?: ReactNode;
  onPress: () => void;
}

/** A point's row in a list. */
export const PointCard: FC<PointCardProps> = ({
  point,
  isIncomplete,
  extraRemarks = [],
  searchText,
  leadingControl,
  onPress,
}) => {
  const { t } = useTranslation();
  const warningText = isIncomplete && t('missions.incomplete');
  // The progress shares the caption's line, so that a change of status does not resize the row.
  const captionText = joinLabels([describePointProgress(point, t), point.caption]) || t('missions.pointStatus.pending');
  const remarks = [...listPointRemarks(point, t), ...extraRemarks];
  return (
    <Card style={styles.card}>
      {leadingControl}
      <Touchable
        label={point.name}
        accessibilityHint={joinLabels([warningText, captionText, ...remarks.map(({ text }) => text)])}
        style={[styles.body, !leadingControl && styles.withoutControl]}
        onPress={onPress}
      >
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={5}>
              {point.name}
            </AppText>
            <AppText variant="caption" color="accent" numberOfLines={1}>
              {warningText && (
                <AppText variant="badge" style={styles.warning}>
                  {warningText} ·{' '}
                </AppText>
              )}
              {captionText}
            </AppText>
          </View>
          <CourseIndicator point={point} />
        </View>
        {searchText !== '' && <MatchingAttributes point={point} searchText={searchText} />}
        {remarks.map((remark) => (
          <IconCaption key={remark.text} {...remark} numberOfLines={3} />
        ))}
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  body: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.md },
  withoutControl: { paddingLeft: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  warning: { color: palette.fair },
});
