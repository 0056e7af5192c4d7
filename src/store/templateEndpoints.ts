import { readCaptureJob, type CaptureSelection } from '@/services/capture/captureTarget';
import { findTemplate, listTemplates } from '@/services/templates/templateQueries';
import type { Template } from '@/types/template.types';
import { serviceApi } from './serviceApi';

export const { useListTemplatesQuery, useGetTemplateQuery, useGetCaptureTemplateNameQuery } =
  serviceApi.injectEndpoints({
    endpoints: (build) => ({
      listTemplates: build.query<Template[], void>({
        query: () => (services) => listTemplates(services.database),
        providesTags: ['templates'],
      }),
      getTemplate: build.query<Template | null, string>({
        query: (templateId) => (services) => findTemplate(services.database, templateId),
        providesTags: ['templates'],
      }),
      // A series in progress keeps its template, even if that has since been renamed or deleted.
      getCaptureTemplateName: build.query<string | null, CaptureSelection>({
        query: (selection) => (services) => readCaptureJob(services.database, selection).templateSnapshot?.name ?? null,
        providesTags: ['templates', 'photos'],
      }),
    }),
  });
