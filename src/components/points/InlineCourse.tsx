import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { BearingArrow } from '@/components/compass/BearingArrow';
import { AppText } from '@/components/shared/AppText';
import { useCourseToPoint } from '@/hooks/missions/useCourseToPoint';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { Coordinates } from '@/types/geo.types';

interface InlineCourseProps {
  point: Coordinates;
}

/** The live distance and arrow on one line, for Capture's header. */
export const InlineCourse: FC<InlineCourseProps> = ({ point }) => {
  const course = useCourseToPoint(point);
  if (!course) return null;
  return (
    <View style={styles.course}>
      <AppText variant="caption" color="accent">
        {course.distanceText}
      </AppText>
      <BearingArrow bearingDeg={course.bearingDeg} color={palette.accent} size={18} />
    </View>
  );
};

const styles = StyleSheet.create({
  course: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
