import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/shared/IconButton';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import type { LibrarySelection } from '@/hooks/library/useLibrarySelection';

interface LibraryHeaderProps {
  selection: LibrarySelection;
  hasPhotos: boolean;
}

export const LibraryHeader: FC<LibraryHeaderProps> = ({ selection, hasPhotos }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (selection.isSelecting) {
    return (
      <ScreenHeader
        title={t('library.selectedCount', { count: selection.selectedPhotos.size })}
        subtitle={selection.hiddenCount > 0 ? t('library.hiddenCount', { count: selection.hiddenCount }) : undefined}
      >
        <IconButton icon="close" label={t('library.endSelection')} onPress={selection.endSelection} />
      </ScreenHeader>
    );
  }
  return (
    <ScreenHeader title={t('library.title')}>
      <IconButton
        icon="checklist"
        label={t('library.select')}
        disabled={!hasPhotos}
        onPress={selection.startSelection}
      />
      <IconButton icon="delete-outline" label={t('trash.title')} onPress={() => navigation.navigate('Trash')} />
    </ScreenHeader>
  );
};
