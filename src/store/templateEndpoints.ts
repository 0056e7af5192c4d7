import { findTemplate, listTemplates } from '@/services/templates/templateQueries';
import type { Template } from '@/types/template.types';
import { serviceApi } from './serviceApi';

export const { useListTemplatesQuery, useGetTemplateQuery } = serviceApi.injectEndpoints({
  endpoints: (build) => ({
    listTemplates: build.query<Template[], void>({
      query: () => (services) => listTemplates(services.database),
      providesTags: ['templates'],
    }),
    getTemplate: build.query<Template | null, string>({
      query: (templateId) => (services) => findTemplate(services.database, templateId),
      providesTags: ['templates'],
    }),
  }),
});
