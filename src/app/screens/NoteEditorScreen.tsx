import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteForm } from '@/components/note/NoteForm';
import { PhotoNotFoundView } from '@/components/photo/PhotoNotFoundView';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { useListEditorEntriesQuery } from '@/store/draftEndpoints';
import type { RootScreenProps } from '@/types/navigation.types';
import type { DraftEntry } from '@/types/photo.types';

export const NoteEditorScreen: FC<RootScreenProps<'NoteEditor'>> = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useListEditorEntriesQuery(route.params.photoId);
  // Save deletes the drafts. The last entries keep the form on screen during the closing transition.
  const [entries, setEntries] = useState<DraftEntry[]>([]);
  if (query.data?.length && query.data !== entries) setEntries(query.data);
  const [selectedPhotoId, setSelectedPhotoId] = useState(route.params.photoId);
  const selectedEntry = entries.find(({ photo }) => photo.id === selectedPhotoId);

  return (
    <Screen tone="light" header={<ScreenHeader title={t('note.title')} onBack={() => navigation.goBack()} />}>
      {selectedEntry ? (
        <NoteForm entries={entries} selectedEntry={selectedEntry} onSelectPhoto={setSelectedPhotoId} />
      ) : (
        <QueryView query={query}>{() => <PhotoNotFoundView />}</QueryView>
      )}
    </Screen>
  );
};
