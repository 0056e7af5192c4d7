import { restoreChoices } from '@/services/routeImport/mapping/importSettings';
import type { SourceLayer } from '@/services/routeImport/sourceLayer';
import type { ImportSettings, RouteChoices } from '@/types/routeImport.types';
import { findPointTableLanguage } from './pointTable';

/** Repeats the mission's last import, for `layerName` if the user chose one. A point table needs none of its choices. */
export const buildUpdateChoices = (
  layers: SourceLayer[],
  settings: ImportSettings | null,
  layerName?: string,
): RouteChoices => {
  const pointTable = layers.find(
    ({ name, headers }) => name === (layerName ?? name) && findPointTableLanguage(headers),
  );
  if (pointTable) return { layerName: pointTable.name };
  return settings ? restoreChoices(layers, { ...settings, layerName: layerName ?? settings.layerName }) : { layerName };
};
