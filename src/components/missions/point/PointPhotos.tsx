import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { AppText } from '@/components/shared/AppText';
import { QueryView } from '@/components/shared/QueryView';
import { Section } from '@/components/shared/Section';
import { Touchable } from '@/components/shared/Touchable';
import { useListPointRecordsQuery } from '@/store/missionEndpoints';
import { spacing } from '@/theme/dimensions';
import { describePhoto } from '@/utils/photoLabels';

const THUMBNAIL_SIZE = 76;

interface PointPhotosProps {
  pointId: string;
}

export const PointPhotos: FC<PointPhotosProps> = ({ pointId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListPointRecordsQuery(pointId);
  const photos = query.data?.flatMap((record) => record.photos) ?? [];
  return (
    <QueryView query={query}>
      {() => (
        <Section
          title={t('missions.photosSection')}
          aside={photos.length > 0 ? t('common.photoCount', { count: photos.length }) : t('missions.noPhotos')}
        >
          <FlatList
            horizontal
            data={photos}
            contentContainerStyle={styles.photos}
            renderItem={({ item: photo }) => (
              <Touchable
                label={describePhoto(photo)}
                style={styles.photo}
                onPress={() => navigation.navigate('PhotoDetail', { photoId: photo.id })}
              >
                <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />
                {photo.photoStep !== null && (
                  <AppText variant="small" color="caption" numberOfLines={1}>
                    {photo.photoStep}
                  </AppText>
                )}
              </Touchable>
            )}
          />
        </Section>
      )}
    </QueryView>
  );
};

const styles = StyleSheet.create({
  photos: { gap: spacing.sm },
  photo: { width: THUMBNAIL_SIZE, gap: spacing.xs },
});
