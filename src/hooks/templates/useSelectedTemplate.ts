import { useAppSelector } from '@/store/storeHooks';
import { useListTemplatesQuery } from '@/store/templateEndpoints';
import type { Template } from '@/types/template.types';

/** Returns Capture's template, or null if none is selected or the selected one was deleted. */
export const useSelectedTemplate = (): Template | null => {
  const templateId = useAppSelector((state) => state.capture.selection.templateId);
  const { data: templates } = useListTemplatesQuery();
  return templates?.find(({ id }) => id === templateId) ?? null;
};
