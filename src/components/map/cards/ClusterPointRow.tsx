import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { Icon } from '@/components/shared/Icon';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Touchable } from '@/components/shared/Touchable';
import { useCourseToPoint } from '@/hooks/missions/useCourseToPoint';
import { useShootAtPoint } from '@/hooks/missions/useShootAtPoint';
import type { ClusterPoint } from '@/services/map/listClusterMembers';
import { spacing } from '@/theme/dimensions';
import { defectStyle } from '@/theme/mapStyles';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import { joinLabels } from '@/utils/photoLabels';

interface ClusterPointRowProps {
  point: ClusterPoint;
}

export const ClusterPointRow: FC<ClusterPointRowProps> = ({ point }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shootAtPoint = useShootAtPoint();
  const course = useCourseToPoint(point);
  const status = point.visitOutcome ?? 'pending';
  const statusName = t(`missions.pointStatus.${status}`);
  const defects = point.defectCount > 0 && t('missions.defectCount', { count: point.defectCount });
  const caption = joinLabels([course?.distanceText ?? null, point.visitComment, point.missionName]);

  return (
    <View style={styles.row}>
      <Touchable
        label={t('map.openPoint', { pointName: point.name })}
        accessibilityHint={joinLabels([statusName, defects, caption])}
        style={styles.summary}
        onPress={() => navigation.navigate('PointDetail', { pointId: point.id })}
      >
        <View style={styles.texts}>
          <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle">
            {point.name}
          </AppText>
          <AppText variant="caption" color="caption" numberOfLines={2}>
            {caption}
          </AppText>
        </View>
        <View style={styles.badges}>
          <StatusBadge text={statusName} {...pointStatusStyles[status]} />
          {defects && <StatusBadge text={defects} {...defectStyle} />}
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <ButtonRow
        buttons={[
          {
            variant: 'secondary',
            icon: 'navigation',
            label: t('guidance.guideMe'),
            onPress: () => navigation.navigate('Guidance', { pointId: point.id }),
          },
          { icon: 'photo-camera', label: t('missions.shootHere'), onPress: () => shootAtPoint(point.id) },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});
