import { createContext } from 'react';
import type { Feedback, FeedbackState } from '@/types/feedback.types';
import { useRequiredContext } from './useRequiredContext';

export const FeedbackContext = createContext<Feedback | null>(null);

/** Separate from `FeedbackContext`, so that a dialog or a progress update re-renders only its host. */
export const FeedbackStateContext = createContext<FeedbackState | null>(null);

export const useFeedback = (): Feedback => useRequiredContext(FeedbackContext, 'FeedbackContext');

export const useFeedbackState = (): FeedbackState => useRequiredContext(FeedbackStateContext, 'FeedbackStateContext');
