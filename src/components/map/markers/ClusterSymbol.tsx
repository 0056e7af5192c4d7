import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { radii } from '@/theme/dimensions';
import { defectStyle } from '@/theme/mapStyles';
import { palette } from '@/theme/palette';
import { pointStatusStyles } from '@/theme/pointStatusStyles';
import type { MapCluster } from '@/types/mapCluster.types';
import { MarkerCount } from './MarkerCount';
import { MarkerDisc } from './MarkerDisc';

const DIAMETERS = { single: 38, cluster: 46, largeCluster: 54 };
/** A larger count and its icon overflow the `cluster` diameter. */
const MAX_REGULAR_POINT_COUNT = 99;
const ICON_SIZE = 20;
const MAX_NAME_LENGTH = 12;
const TAG_HEIGHT = 18;
/** How far a tag reaches into the empty margin of the disc's touch target. */
const TAG_OVERLAP = 9;

interface ClusterSymbolProps {
  cluster: MapCluster;
  isSelected: boolean;
  hasName: boolean;
}

/** Keeps the end of `name`, where asset names differ. */
const shortenName = (name: string): string => {
  const characters = [...name];
  return characters.length > MAX_NAME_LENGTH ? `…${characters.slice(1 - MAX_NAME_LENGTH).join('')}` : name;
};

/** The top padding balances the tags, so that the disc stays centred on the position. */
const renderWithTags = (disc: ReactNode, tags: ReactNode): ReactNode => (
  <View style={styles.taggedMarker}>
    {disc}
    <View style={styles.tags}>{tags}</View>
  </View>
);

/** Draws photos, one point with its name, or several points as the number left to visit and the number visited. */
export const ClusterSymbol: FC<ClusterSymbolProps> = ({ cluster, isSelected, hasName }) => {
  const { photoCount, pointCount, pendingPointCount, defectPointCount, pointStatus, pointName } = cluster;
  const haloColor = isSelected ? palette.primary : undefined;

  if (pointStatus === null) {
    return photoCount === 1 ? (
      <MarkerDisc diameter={DIAMETERS.single} color={palette.primary} haloColor={haloColor}>
        <Icon name="photo-camera" size={ICON_SIZE} color={palette.white} />
      </MarkerDisc>
    ) : (
      <MarkerDisc diameter={DIAMETERS.cluster} color={palette.primary} haloColor={haloColor}>
        <MarkerCount count={photoCount} variant="badge" />
      </MarkerDisc>
    );
  }

  const photoTag = photoCount > 0 && (
    <View style={[styles.tag, styles.photoTag, pointCount === 1 && styles.cornerTag]}>
      <MarkerCount count={photoCount} variant="small" icon="photo-camera" />
    </View>
  );

  if (pointCount === 1) {
    const { color, icon } = defectPointCount > 0 ? defectStyle : pointStatusStyles[pointStatus];
    return renderWithTags(
      <View>
        <MarkerDisc diameter={DIAMETERS.single} color={color} haloColor={haloColor}>
          <Icon name={icon} size={ICON_SIZE} color={palette.navy} />
        </MarkerDisc>
        {photoTag}
      </View>,
      hasName && (
        <View style={styles.tag}>
          <AppText variant="small" numberOfLines={1} allowFontScaling={false} selectable={false} style={styles.name}>
            {shortenName(pointName ?? '')}
          </AppText>
        </View>
      ),
    );
  }

  const countRows = [
    { count: pendingPointCount, ...pointStatusStyles.pending },
    { count: pointCount - pendingPointCount, ...pointStatusStyles[pointStatus] },
  ].filter(({ count }) => count > 0);
  const isLarge = countRows.length > 1 || pointCount > MAX_REGULAR_POINT_COUNT;
  return renderWithTags(
    <MarkerDisc
      diameter={isLarge ? DIAMETERS.largeCluster : DIAMETERS.cluster}
      color={palette.navy}
      haloColor={haloColor}
    >
      {countRows.map(({ count, icon, color }) => (
        <MarkerCount
          key={icon}
          count={count}
          variant={isLarge ? 'small' : 'badge'}
          icon={icon === 'flag' ? icon : 'check'}
          iconColor={color}
        />
      ))}
    </MarkerDisc>,
    <>
      {defectPointCount > 0 && (
        <View style={[styles.tag, styles.defectTag]}>
          <MarkerCount count={defectPointCount} variant="small" icon={defectStyle.icon} />
        </View>
      )}
      {photoTag}
    </>,
  );
};

const styles = StyleSheet.create({
  taggedMarker: { alignItems: 'center', paddingTop: TAG_HEIGHT - TAG_OVERLAP },
  tags: { flexDirection: 'row', height: TAG_HEIGHT, marginTop: -TAG_OVERLAP },
  tag: {
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: palette.white,
    backgroundColor: palette.navy,
  },
  photoTag: { backgroundColor: palette.primary },
  defectTag: { backgroundColor: palette.error },
  cornerTag: { position: 'absolute', top: 0, right: 0 },
  name: { color: palette.white },
});
