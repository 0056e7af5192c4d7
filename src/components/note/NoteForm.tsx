import { useRef, type FC } from 'react';
import { FormProvider } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { FormLayout } from '@/components/shared/FormLayout';
import { TemplateFieldList } from '@/components/templates/TemplateFieldList';
import { useEditorExit } from '@/hooks/note/useEditorExit';
import { useNoteForm } from '@/hooks/note/useNoteForm';
import type { DraftEntry } from '@/types/photo.types';
import { NoteActions } from './NoteActions';
import { PhotoNoteFields, type PhotoNoteHandle } from './PhotoNoteFields';

interface NoteFormProps {
  /** One entry, or one for each photo of a series. */
  entries: DraftEntry[];
  selectedEntry: DraftEntry;
}

export const NoteForm: FC<NoteFormProps> = ({ entries, selectedEntry }) => {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const photoNoteRef = useRef<PhotoNoteHandle>(null);
  const form = useNoteForm(entries);
  const finishPendingInput = async (): Promise<void> => photoNoteRef.current?.finishPendingInput();
  const { saveAndClose, discardAndClose } = useEditorExit(form, selectedEntry, finishPendingInput);
  const { photo, draft } = selectedEntry;

  return (
    <FormProvider {...form}>
      <FormLayout
        scrollRef={scrollRef}
        actions={<NoteActions isNewPhoto={draft.isNewPhoto} onDiscard={discardAndClose} onSave={saveAndClose} />}
      >
        <PhotoNoteFields key={photo.id} ref={photoNoteRef} entry={selectedEntry} />
        {photo.templateSnapshot && (
          <TemplateFieldList
            fields={photo.templateSnapshot.fields}
            onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
          />
        )}
      </FormLayout>
    </FormProvider>
  );
};
