import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { formatDayLabel } from '@/i18n/localizedFormats';
import type { ClusterPhoto } from '@/services/map/listClusterMembers';
import { sizes, spacing } from '@/theme/dimensions';
import { formatCaptureDate, formatCaptureTime } from '@/utils/captureTime';
import { formatAccuracy } from '@/utils/geoFormatting';
import { describePhoto, joinLabels } from '@/utils/photoLabels';

const LARGE_THUMBNAIL_SIZE = 88;

interface ClusterPhotoRowProps {
  photo: ClusterPhoto;
  /** The photos of the card, which Photo Detail swipes through. */
  photoIds: string[];
  isCompact: boolean;
}

export const ClusterPhotoRow: FC<ClusterPhotoRowProps> = ({ photo, photoIds, isCompact }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      label={t('map.openPhoto', { photo: describePhoto(photo) })}
      accessibilityHint={photo.note}
      style={styles.row}
      onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id, list: { photoIds } })}
    >
      <PhotoThumbnail photo={photo} size={isCompact ? sizes.touchTarget : LARGE_THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <AppText variant={isCompact ? 'label' : 'heading'} numberOfLines={1} ellipsizeMode="middle">
          {joinLabels([photo.pointName, photo.photoStep]) || t('map.untitledPhoto')}
        </AppText>
        {photo.note !== '' && (
          <AppText variant="caption" numberOfLines={1}>
            {photo.note}
          </AppText>
        )}
        <AppText variant="small" color="caption">
          {joinLabels([
            `${formatDayLabel(formatCaptureDate(photo))} ${formatCaptureTime(photo)}`,
            photo.accuracyM !== null && formatAccuracy(photo.accuracyM),
          ])}
        </AppText>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
