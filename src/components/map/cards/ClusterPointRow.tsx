import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { StatusBadge } from '@/components/shared/StatusBadge';
import { Touchable } from '@/components/shared/Touchable';
import { useShootAtPoint } from '@/hooks/missions/useShootAtPoint';
import type { ClusterPoint } from '@/services/map/listClusterMembers';
import { spacing } from '@/theme/dimensions';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import { joinLabels } from '@/utils/photoLabels';

interface ClusterPointRowProps {
  point: ClusterPoint;
}

export const ClusterPointRow: FC<ClusterPointRowProps> = ({ point }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shootAtPoint = useShootAtPoint();
  const status = point.visitOutcome ?? 'pending';
  const statusName = t(`missions.pointStatus.${status}`);
  const caption = joinLabels([point.visitComment, point.missionName]);

  return (
    <View style={styles.row}>
      <Touchable
        label={t('map.openPoint', { pointName: point.name })}
        accessibilityHint={joinLabels([statusName, caption])}
        style={styles.summary}
        onPress={() => navigation.navigate('PointDetail', { pointId: point.id })}
      >
        <View style={styles.nameRow}>
          <AppText variant="heading" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
            {point.name}
          </AppText>
          <Icon name="chevron-right" />
        </View>
        <AppText variant="small" color="caption" numberOfLines={2}>
          {caption}
        </AppText>
        <View style={styles.status}>
          <StatusBadge text={statusName} {...pointStatusStyles[status]} />
        </View>
      </Touchable>
      <Button
        icon="photo-camera"
        label={t('missions.shootHere')}
        accessibilityHint={point.name}
        style={styles.action}
        onPress={() => shootAtPoint(point.id)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
  status: { alignItems: 'flex-start', marginTop: spacing.xs },
  action: { maxWidth: '50%', paddingHorizontal: spacing.md },
});
