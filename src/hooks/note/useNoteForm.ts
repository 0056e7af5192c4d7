import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useServices } from '@/contexts/ServicesContext';
import { autosaveForm } from '@/services/drafts/editDraft';
import { createTemplateInputsSchema } from '@/services/templates/templateValues';
import type { DraftEntry, NoteFormValues } from '@/types/photo.types';

/** Creates the editor's form from `entries`, and autosaves each change to their drafts. */
export const useNoteForm = (entries: DraftEntry[]): UseFormReturn<NoteFormValues> => {
  const { database } = useServices();
  const fields = entries[0]?.photo.templateSnapshot?.fields ?? [];
  const form = useForm<NoteFormValues>({
    defaultValues: {
      notes: Object.fromEntries(entries.map(({ draft }) => [draft.photoId, draft.note])),
      templateInputs: entries[0]?.draft.templateInputs ?? {},
    },
    resolver: zodResolver(
      z.object({ notes: z.record(z.string(), z.string()), templateInputs: createTemplateInputsSchema(fields) }),
    ),
    shouldFocusError: false,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          try {
            autosaveForm(database, values);
          } catch {
            // The form keeps the input, and Save reports the cause. A dialog at each keystroke would block typing.
          }
        },
      }),
    [form, database],
  );

  return form;
};
