import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectionMark } from '@/components/library/SelectionMark';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { radii, sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { TrashedPhoto } from '@/types/library.types';
import { formatCaptureDateTime } from '@/utils/captureTime';
import { describePhoto, joinLabels } from '@/utils/photoLabels';

const WARNING_THRESHOLD_DAYS = 3;

interface TrashedPhotoCardProps {
  photo: TrashedPhoto;
  isSelected: boolean;
  onToggle: () => void;
  onEnlarge: () => void;
}

export const TrashedPhotoCard: FC<TrashedPhotoCardProps> = ({ photo, isSelected, onToggle, onEnlarge }) => {
  const { t } = useTranslation();
  const { remainingDays, note } = photo;
  const subject = joinLabels([photo.pointName, photo.photoStep]);
  const expiryText = remainingDays > 0 ? t('trash.remainingDays', { count: remainingDays }) : t('trash.expired');

  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        label={describePhoto(photo)}
        accessibilityHint={joinLabels([expiryText, note])}
        style={styles.checkbox}
        onPress={onToggle}
      >
        <SelectionMark isSelected={isSelected} />
        <View style={styles.texts}>
          {subject !== '' && (
            <AppText variant="label" numberOfLines={2}>
              {subject}
            </AppText>
          )}
          <AppText variant="caption">{formatCaptureDateTime(photo)}</AppText>
          {note !== '' && (
            <AppText variant="caption" color="caption" numberOfLines={1}>
              {note}
            </AppText>
          )}
          <AppText variant="caption" color={remainingDays <= WARNING_THRESHOLD_DAYS ? 'error' : 'accent'}>
            {expiryText}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        label={t('photo.enlarge')}
        accessibilityHint={describePhoto(photo)}
        style={styles.thumbnail}
        onPress={onEnlarge}
      >
        <PhotoThumbnail photo={photo} size={sizes.largeTouchTarget} />
        <View style={styles.zoomMark}>
          <Icon name="zoom-in" />
        </View>
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, marginBottom: spacing.sm, padding: 0 },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    padding: spacing.md,
  },
  thumbnail: { marginVertical: spacing.md, marginRight: spacing.md },
  zoomMark: { position: 'absolute', right: 0, bottom: 0, borderRadius: radii.input, backgroundColor: palette.navy },
  selected: { borderColor: palette.accent },
  texts: { flex: 1 },
});
