import { useRef, type FC } from 'react';
import { FormProvider } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { MissingStepsBanner } from '@/components/series/MissingStepsBanner';
import { SeriesPhotoPicker } from '@/components/series/SeriesPhotoPicker';
import { FormLayout } from '@/components/shared/FormLayout';
import { TemplateFieldList } from '@/components/templates/TemplateFieldList';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useEditorExit } from '@/hooks/note/useEditorExit';
import { useNoteForm } from '@/hooks/note/useNoteForm';
import { buildSeriesSteps } from '@/services/capture/seriesSteps';
import { isInOpenSeries } from '@/services/drafts/draftQueries';
import type { DraftEntry } from '@/types/photo.types';
import { NoteActions } from './NoteActions';
import { PhotoNoteFields, type PhotoNoteHandle } from './PhotoNoteFields';

interface NoteFormProps {
  /** One entry, or one for each photo of a series. */
  entries: DraftEntry[];
  selectedEntry: DraftEntry;
  onSelectPhoto: (photoId: string) => void;
}

export const NoteForm: FC<NoteFormProps> = ({ entries, selectedEntry, onSelectPhoto }) => {
  const { runAction } = useFeedback();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const photoNoteRef = useRef<PhotoNoteHandle>(null);
  const form = useNoteForm(entries);

  const finishPendingInput = async (): Promise<void> => photoNoteRef.current?.finishPendingInput();
  const { photo, draft } = selectedEntry;
  const { fields = [], photoSteps = [] } = photo.templateSnapshot ?? {};
  const photos = entries.map((entry) => entry.photo);
  const isSeries = isInOpenSeries(selectedEntry);
  const steps = isSeries ? buildSeriesSteps(photoSteps, photos) : [];
  const { saveAndClose, discardAndClose, returnToStep } = useEditorExit(form, selectedEntry, steps, finishPendingInput);
  const noteFields = <PhotoNoteFields key={photo.id} ref={photoNoteRef} entry={selectedEntry} />;

  // After a series the template values are the main task, so they come first.
  return (
    <FormProvider {...form}>
      <MissingStepsBanner steps={steps} onTakeStep={returnToStep} />
      <FormLayout
        scrollRef={scrollRef}
        actions={<NoteActions isNewPhoto={draft.isNewPhoto} onDiscard={discardAndClose} onSave={saveAndClose} />}
      >
        {!isSeries && noteFields}
        {fields.length > 0 && (
          <TemplateFieldList fields={fields} onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })} />
        )}
        {isSeries && (
          <>
            <SeriesPhotoPicker
              photos={photos}
              selectedPhoto={photo}
              onSelect={(photoId) => runAction(() => finishPendingInput().then(() => onSelectPhoto(photoId)))}
              onRetake={returnToStep}
            />
            {noteFields}
          </>
        )}
      </FormLayout>
    </FormProvider>
  );
};
