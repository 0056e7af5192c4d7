import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectionMark } from '@/components/library/SelectionMark';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Touchable } from '@/components/shared/Touchable';
import { sizes, spacing } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { TrashedPhoto } from '@/types/library.types';
import { formatCaptureDateTime } from '@/utils/captureTime';
import { describePhoto, joinLabels } from '@/utils/photoLabels';

const WARNING_THRESHOLD_DAYS = 3;

interface TrashedPhotoCardProps {
  photo: TrashedPhoto;
  isSelected: boolean;
  onToggle: () => void;
}

export const TrashedPhotoCard: FC<TrashedPhotoCardProps> = ({ photo, isSelected, onToggle }) => {
  const { t } = useTranslation();
  const { remainingDays, note } = photo;
  const subject = joinLabels([photo.pointName, photo.photoStep]);
  const expiryText = remainingDays > 0 ? t('trash.remainingDays', { count: remainingDays }) : t('trash.expired');

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      label={describePhoto(photo)}
      accessibilityHint={joinLabels([expiryText, note])}
      style={styles.row}
      onPress={onToggle}
    >
      <Card style={[styles.card, isSelected && styles.selected]}>
        <SelectionMark isSelected={isSelected} />
        <PhotoThumbnail photo={photo} size={sizes.largeTouchTarget} />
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
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  selected: { borderColor: palette.accent },
  texts: { flex: 1 },
});
