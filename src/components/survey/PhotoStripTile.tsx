import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable, type TouchableProps } from '@/components/shared/Touchable';
import { ToneContext } from '@/contexts/ToneContext';
import { radii, sizes } from '@/theme/dimensions';
import { palette } from '@/theme/palette';
import type { Photo } from '@/types/photo.types';

// Percentage widths ignore `gap`, so the cells are padded instead.
export const TILE_PADDING = 2;
const MARK_SIZE = 14;

interface PhotoStripTileProps extends TouchableProps {
  /** Null for a photo that is still to take. */
  photo: Photo | null;
  caption: string | null;
}

export const PhotoStripTile: FC<PhotoStripTileProps> = ({ photo, caption, ...touchableProps }) => (
  <View style={styles.cell}>
    <ToneContext value={photo ? 'dark' : 'light'}>
      <Touchable
        {...touchableProps}
        style={[styles.tile, photo ? styles.taken : styles.empty, touchableProps['aria-checked'] && styles.selected]}
      >
        {photo ? (
          <>
            <PhotoThumbnail photo={photo} size="100%" />
            <View style={styles.marks}>
              {photo.note !== '' && <Icon name="notes" size={MARK_SIZE} />}
              {photo.voiceNoteId !== null && <Icon name="mic" size={MARK_SIZE} />}
            </View>
          </>
        ) : (
          <View style={styles.placeholder}>
            <Icon name={caption === null ? 'add-a-photo' : 'photo-camera'} />
          </View>
        )}
        {(photo !== null || caption !== null) && (
          <AppText variant="small" numberOfLines={1} style={styles.caption}>
            {caption ?? touchableProps.label}
          </AppText>
        )}
      </Touchable>
    </ToneContext>
  </View>
);

const styles = StyleSheet.create({
  cell: { width: '19.99%', minWidth: sizes.touchTarget + 2 * TILE_PADDING, padding: TILE_PADDING },
  tile: { flexGrow: 1, justifyContent: 'center', borderWidth: 1, borderRadius: radii.card, borderColor: palette.navy },
  taken: { backgroundColor: palette.navy },
  empty: { borderStyle: 'dashed', backgroundColor: palette.offWhite },
  selected: {
    borderColor: palette.primary,
    backgroundColor: palette.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.primary,
  },
  placeholder: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  marks: {
    position: 'absolute',
    top: 2,
    right: 2,
    flexDirection: 'row',
    borderRadius: radii.input,
    backgroundColor: palette.navy,
  },
  caption: { paddingVertical: 2, textAlign: 'center' },
});
