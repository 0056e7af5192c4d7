import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ImportedColumn } from '@/services/missions/pointColumns';
import { useListImportedColumnsQuery } from '@/store/missionEndpoints';
import { useAppSelector } from '@/store/storeHooks';
import { useGetTemplateQuery } from '@/store/templateEndpoints';
import type { Mission } from '@/types/mission.types';
import type { TemplateField } from '@/types/template.types';

/**
 * Returns the columns of the mission's list, and the fields that they can prefill: those of its template, or else of
 * Capture's. Each is empty while it loads.
 */
export const usePairingInputs = (mission: Mission): { fields: TemplateField[]; columns: ImportedColumn[] } => {
  const captureTemplateId = useAppSelector((state) => state.capture.selection.templateId);
  const { currentData: template } = useGetTemplateQuery(mission.templateId ?? captureTemplateId ?? skipToken);
  const { data: columns = [] } = useListImportedColumnsQuery(mission.id);
  return { fields: template?.fields ?? [], columns };
};
