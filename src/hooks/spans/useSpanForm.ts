import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/feedback/useSingleFlight';
import {
  applySpanForm,
  createSpan,
  createSpanFormSchema,
  toSpanFormValues,
  type SpanFormValues,
} from '@/services/spans/spanForm';
import { updateSurveyDraft } from '@/services/surveys/editDraft';
import type { SurveyFormView } from '@/services/surveys/surveyViews';
import { useAppSettings } from '@/store/storeHooks';
import type { OutgoingSpan, SpanPoint } from '@/types/span.types';
import type { Span } from '@/types/survey.types';
import type { TemplateField } from '@/types/template.types';

export interface SpanFormOptions {
  view: SurveyFormView;
  fields: TemplateField[];
  /** Null for a new span whose target is still to be chosen. */
  initialEntry: OutgoingSpan | null;
  onClose: () => void;
}

export interface SpanFormController {
  form: UseFormReturn<SpanFormValues>;
  entry: OutgoingSpan | null;
  isNew: boolean;
  /** Null chooses something that is not in the list. */
  selectTarget: (target: SpanPoint | null) => void;
  saveAndClose: () => void;
  removeAndClose: () => void;
}

/** Adds, edits or removes one span of the survey's draft. */
export const useSpanForm = ({ view, fields, initialEntry, onClose }: SpanFormOptions): SpanFormController => {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useFeedback();
  const { runSingleFlight } = useSingleFlight();
  const settings = useAppSettings();
  const [entry, setEntry] = useState(initialEntry);
  const { surveyId, spans } = view.draft;
  const context = { origin: view.context.origin, fields, settings };
  const form = useForm<SpanFormValues>({
    defaultValues: initialEntry ? toSpanFormValues({ ...context, ...initialEntry }) : undefined,
    resolver: zodResolver(createSpanFormSchema(fields)),
  });
  const isNew = !spans.some(({ id }) => id === entry?.span.id);

  const storeSpans = (newSpans: Span[]): void => updateSurveyDraft(services, surveyId, { spans: newSpans });

  const saveSpan = (values: SpanFormValues): void => {
    if (!entry) return;
    const savedSpan = applySpanForm({ ...context, ...entry }, values);
    storeSpans(isNew ? [...spans, savedSpan] : spans.map((span) => (span.id === savedSpan.id ? savedSpan : span)));
    onClose();
  };

  const removeSpan = (): void => {
    storeSpans(spans.filter(({ id }) => id !== entry?.span.id));
    onClose();
    showToast({ message: t('spans.removed'), action: { label: t('common.undo'), onPress: () => storeSpans(spans) } });
  };

  return {
    form,
    entry,
    isNew,
    selectTarget: (target) => {
      const newEntry = { span: createSpan(context.origin, target), target };
      form.reset(toSpanFormValues({ ...context, ...newEntry }));
      setEntry(newEntry);
    },
    saveAndClose: () => runSingleFlight(form.handleSubmit(saveSpan)),
    removeAndClose: () => runSingleFlight(removeSpan),
  };
};
