import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { autosaveForm } from '@/services/surveys/editDraft';
import type { SurveyFormValues } from '@/types/survey.types';

const AUTOSAVE_INTERVAL_MS = 1000;

/**
 * Writes `form` to its draft at most once in `AUTOSAVE_INTERVAL_MS`, since each commit flushes the database to disk.
 * A pending change is written at once when the app leaves the foreground, on unmount and by the returned function.
 */
export const useAutosave = (form: UseFormReturn<SurveyFormValues>, surveyId: string): (() => void) => {
  const services = useServices();
  const isDirtyRef = useRef(false);

  const flushAutosave = useCallback((): void => {
    if (isDirtyRef.current) autosaveForm(services, surveyId, form.getValues());
    isDirtyRef.current = false;
  }, [services, surveyId, form]);

  useEffect(() => {
    const flushSilently = (): void => {
      try {
        flushAutosave();
      } catch {
        // The form keeps the input, and Save reports the cause. A dialog here would interrupt typing.
      }
    };
    let cooldownTimer: ReturnType<typeof setTimeout> | undefined;
    const flushAndStartCooldown = (): void => {
      cooldownTimer = isDirtyRef.current ? setTimeout(flushAndStartCooldown, AUTOSAVE_INTERVAL_MS) : undefined;
      flushSilently();
    };
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: () => {
        isDirtyRef.current = true;
        if (cooldownTimer === undefined) flushAndStartCooldown();
      },
    });
    // This includes iOS's `inactive` state, from which the app switcher can end the process.
    const appStateSubscription = AppState.addEventListener('change', flushSilently);
    return () => {
      unsubscribeFromForm();
      appStateSubscription.remove();
      clearTimeout(cooldownTimer);
      flushSilently();
    };
  }, [form, flushAutosave]);

  return flushAutosave;
};
