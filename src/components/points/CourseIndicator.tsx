import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { BearingArrow } from '@/components/compass/BearingArrow';
import { AppText } from '@/components/shared/AppText';
import { useToneColors } from '@/contexts/ToneContext';
import { useCourseToPoint } from '@/hooks/missions/useCourseToPoint';
import { sizes, spacing } from '@/theme/dimensions';
import type { Coordinates } from '@/types/geo.types';
import { formatDirection } from '@/utils/geoFormatting';

interface CourseIndicatorProps {
  point: Coordinates;
  arrowColor?: string;
}

/** The live distance, bearing and arrow. It is the only part of a row that a new fix re-renders. */
export const CourseIndicator: FC<CourseIndicatorProps> = ({ point, arrowColor }) => {
  const colors = useToneColors();
  const course = useCourseToPoint(point);
  if (!course) return null;
  return (
    <View style={styles.course}>
      <View style={styles.values}>
        <AppText variant="label">{course.distanceText}</AppText>
        <AppText variant="caption" color="accent">
          {formatDirection(course.bearingDeg)}
        </AppText>
      </View>
      <BearingArrow bearingDeg={course.bearingDeg} color={arrowColor ?? colors.accent} size={sizes.icon} />
    </View>
  );
};

const styles = StyleSheet.create({
  course: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  values: { alignItems: 'flex-end' },
});
