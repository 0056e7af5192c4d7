import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LibrarySelection } from '@/hooks/library/useLibrarySelection';
import { GRID_COLUMN_COUNT } from '@/services/library/buildGridRows';
import { spacing } from '@/theme/dimensions';
import type { LibraryPhoto } from '@/types/library.types';
import { PhotoTile } from './PhotoTile';

interface PhotoRowProps {
  photos: LibraryPhoto[];
  selection: LibrarySelection;
  onOpen: (photoId: string) => void;
}

export const PhotoRow: FC<PhotoRowProps> = ({ photos, selection, onOpen }) => {
  const cells = Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) => photos[columnIndex]);

  // Cells are keyed by column, so that the list recycles their views.
  return (
    <View style={styles.row}>
      {cells.map((photo, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {photo && (
            <PhotoTile
              photo={photo}
              isSelecting={selection.isSelecting}
              isSelected={selection.selectedPhotos.has(photo.id)}
              onOpen={() => onOpen(photo.id)}
              onToggle={() => selection.togglePhoto(photo)}
            />
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { flex: 1 },
});
