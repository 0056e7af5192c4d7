import { createContext } from 'react';
import type { Services } from '@/services/createServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => useRequiredContext(ServicesContext, 'ServicesContext');
