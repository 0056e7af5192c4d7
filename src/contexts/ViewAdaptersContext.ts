import { createContext } from 'react';
import type { ViewAdapters } from '@/types/adapters.types';
import { useRequiredContext } from './useRequiredContext';

export const ViewAdaptersContext = createContext<ViewAdapters | null>(null);

export const useViewAdapters = (): ViewAdapters => useRequiredContext(ViewAdaptersContext, 'ViewAdaptersContext');
