import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { radii, spacing } from '@/theme/dimensions';
import { accuracyColors, palette } from '@/theme/palette';
import type { AccuracyClass } from '@/types/geo.types';
import type { IconName } from '@/types/icon.types';
import type { LibraryPhoto } from '@/types/library.types';
import { formatCaptureTime } from '@/utils/captureTime';
import { describePhoto, joinLabels } from '@/utils/photoLabels';
import { SelectionMark } from './SelectionMark';

const CAPTION_ICON_SIZE = 14;

const ACCURACY_ICONS: Record<AccuracyClass, IconName> = {
  good: 'gps-fixed',
  fair: 'gps-not-fixed',
  poor: 'error-outline',
  none: 'gps-off',
};

interface PhotoTileProps {
  photo: LibraryPhoto;
  isSelecting: boolean;
  isSelected: boolean;
  onOpen: () => void;
  onToggle: () => void;
}

export const PhotoTile: FC<PhotoTileProps> = ({ photo, isSelecting, isSelected, onOpen, onToggle }) => {
  const { t } = useTranslation();
  const { accuracyClass } = photo;
  const hasVoiceNote = photo.voiceNoteId !== null;
  const accuracyText = t('library.accuracySummary', { classNames: t(`position.accuracyClass.${accuracyClass}`) });

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      label={describePhoto(photo)}
      accessibilityHint={joinLabels([
        photo.hasDefect && t('library.defect'),
        photo.note,
        accuracyText,
        hasVoiceNote && t('library.voiceNote'),
      ])}
      style={styles.tile}
      onPress={isSelecting ? onToggle : onOpen}
      onLongPress={onToggle}
    >
      <PhotoThumbnail photo={photo} size="100%" />
      <View style={styles.caption}>
        {photo.photoStep !== null && (
          <AppText variant="small" numberOfLines={1} style={styles.step}>
            {photo.photoStep}
          </AppText>
        )}
        <View style={styles.captionRow}>
          <Icon name={ACCURACY_ICONS[accuracyClass]} size={CAPTION_ICON_SIZE} color={accuracyColors[accuracyClass]} />
          <AppText variant="small" numberOfLines={1} ellipsizeMode="middle" style={styles.captionText}>
            {photo.pointName ?? formatCaptureTime(photo)}
          </AppText>
          {hasVoiceNote && <Icon name="mic" size={CAPTION_ICON_SIZE} />}
        </View>
      </View>
      {photo.hasDefect && (
        <View style={styles.defectMark}>
          <Icon name="warning" size={18} color={palette.poor} />
        </View>
      )}
      {isSelected && <View style={styles.selectedOutline} />}
      {isSelecting && <SelectionMark isSelected={isSelected} style={styles.mark} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: { borderRadius: radii.card, overflow: 'hidden' },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  step: { alignSelf: 'flex-start', paddingHorizontal: 6, backgroundColor: palette.backdrop },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: palette.backdrop,
  },
  captionText: { flex: 1 },
  selectedOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 4,
    borderColor: palette.primary,
    borderRadius: radii.card,
  },
  defectMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: palette.navy,
  },
  mark: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
