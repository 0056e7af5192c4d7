import type { Services } from '@/services/createServices';
import { buildStarterTemplates } from '@/services/templates/buildStarterTemplates';
import { createTemplate } from '@/services/templates/editTemplates';

/** Creates the pole survey, then the chamber inspection. */
export const createSampleTemplates = (services: Services): void => {
  for (const starter of buildStarterTemplates()) createTemplate(services, starter);
};
