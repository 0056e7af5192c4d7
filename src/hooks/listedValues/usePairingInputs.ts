import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ImportedColumn } from '@/services/missions/pointColumns';
import { useListImportedColumnsQuery } from '@/store/missionEndpoints';
import { useGetTemplateQuery } from '@/store/templateEndpoints';
import type { Mission } from '@/types/mission.types';
import type { TemplateField } from '@/types/template.types';

/** Returns the fields of the mission's template and the columns of its list. Each is empty while it loads. */
export const usePairingInputs = (mission: Mission): { fields: TemplateField[]; columns: ImportedColumn[] } => {
  const { currentData: template } = useGetTemplateQuery(mission.templateId ?? skipToken);
  const { data: columns = [] } = useListImportedColumnsQuery(mission.id);
  return { fields: template?.fields ?? [], columns };
};
