import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { palette } from '@/theme/palette';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import type { MapCluster } from '@/types/mapCluster.types';
import { MarkerCount } from './MarkerCount';
import { MarkerDisc } from './MarkerDisc';

const DIAMETERS = { single: 38, cluster: 46, largeCluster: 52 };
/** A larger count and its icon overflow the `cluster` diameter. */
const MAX_REGULAR_POINT_COUNT = 99;
const ICON_SIZE = 20;

interface ClusterSymbolProps {
  cluster: MapCluster;
  isSelected: boolean;
}

/** Draws a photo, a point with the count of its photos, or a cluster with separate photo and point counts. */
export const ClusterSymbol: FC<ClusterSymbolProps> = ({ cluster, isSelected }) => {
  const { photoCount, pointCount, pointStatus } = cluster;
  const haloColor = isSelected ? palette.primary : undefined;

  if (pointStatus === null) {
    return photoCount === 1 ? (
      <MarkerDisc diameter={DIAMETERS.single} color={palette.primary} haloColor={haloColor}>
        <Icon name="photo-camera" size={ICON_SIZE} color={palette.white} />
      </MarkerDisc>
    ) : (
      <MarkerDisc diameter={DIAMETERS.cluster} color={palette.navy} haloColor={haloColor}>
        <MarkerCount count={photoCount} variant="badge" />
      </MarkerDisc>
    );
  }

  const statusStyle = pointStatusStyles[pointStatus];
  const photoCountView = photoCount > 0 && <MarkerCount count={photoCount} variant="small" icon="photo-camera" />;

  if (pointCount === 1) {
    return (
      <View>
        <MarkerDisc diameter={DIAMETERS.single} color={statusStyle.color} haloColor={haloColor}>
          <Icon name={statusStyle.icon} size={ICON_SIZE} color={palette.navy} />
        </MarkerDisc>
        {photoCountView && <View style={styles.badge}>{photoCountView}</View>}
      </View>
    );
  }

  const isLarge = photoCount > 0 || pointCount > MAX_REGULAR_POINT_COUNT;
  return (
    <MarkerDisc
      diameter={isLarge ? DIAMETERS.largeCluster : DIAMETERS.cluster}
      color={palette.navy}
      haloColor={haloColor}
    >
      <MarkerCount count={pointCount} variant={isLarge ? 'small' : 'badge'} icon="flag" iconColor={statusStyle.color} />
      {photoCountView}
    </MarkerDisc>
  );
};

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: 9,
    borderColor: palette.white,
    backgroundColor: palette.primary,
  },
});
