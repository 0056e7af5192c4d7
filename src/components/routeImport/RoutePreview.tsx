import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CourseIndicator } from '@/components/points/CourseIndicator';
import { AppText } from '@/components/shared/AppText';
import { Section } from '@/components/shared/Section';
import { useAppSettings } from '@/store/storeHooks';
import { spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { ImportedRoute } from '@/types/routeImport.types';
import { formatCoordinates } from '@/utils/geoFormatting';

const PREVIEW_POINT_COUNT = 3;

interface RoutePreviewProps {
  route: ImportedRoute;
}

/** The first points and their distance from the user, which reveals swapped axes or a wrong system. */
export const RoutePreview: FC<RoutePreviewProps> = ({ route: { points, crsDisplayName } }) => {
  const { t } = useTranslation();
  const { coordFormat } = useAppSettings();
  return (
    <Section title={t('routeImport.pointsFound', { count: points.length })} aside={crsDisplayName}>
      {points.slice(0, PREVIEW_POINT_COUNT).map((point, index) => (
        <View key={index} style={styles.point}>
          <View style={styles.texts}>
            <AppText variant="control" numberOfLines={4}>
              {point.name}
            </AppText>
            <AppText variant="caption" color="caption">
              {formatCoordinates(point, coordFormat)}
            </AppText>
          </View>
          <CourseIndicator point={point} />
        </View>
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  point: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: palette.divider,
  },
  texts: { flex: 1 },
});
