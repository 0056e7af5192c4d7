import type { ImportedRoute, ImportSettings, RouteChoices } from '@/types/routeImport.types';
import type { SourceLayer } from '../sourceLayer';
import { selectLayers } from './layerSelection';

export const buildImportSettings = (
  { layerName, columns, columnMapping, isCrsRequired, crs }: ImportedRoute,
  { rowFilter, omitsDistantPoints = false }: RouteChoices,
  keyHeader: string | null = null,
): ImportSettings => {
  const findHeader = (index: number | null): string | null => columns[index ?? -1]?.header ?? null;
  return {
    layerName,
    nameHeader: findHeader(columnMapping.nameColumnIndex),
    latHeader: findHeader(columnMapping.latColumnIndex),
    lonHeader: findHeader(columnMapping.lonColumnIndex),
    areAxesSwapped: columnMapping.areAxesSwapped,
    crs: isCrsRequired ? crs : null,
    rowFilter: rowFilter ? { header: findHeader(rowFilter.columnIndex) ?? '', values: rowFilter.values } : null,
    omitsDistantPoints,
    keyHeader,
  };
};

/** Returns the choices that repeat an earlier import. A column that is no longer there is detected again. */
export const restoreChoices = (layers: SourceLayer[], settings: ImportSettings): RouteChoices => {
  const [layer, otherLayer] = selectLayers(layers, settings.layerName);
  if (!layer || otherLayer) return {};
  const { headers, headerCells, detectedMapping } = layer;
  const findIndex = (header: string | null): number | null =>
    header !== null && headers.includes(header) ? headers.indexOf(header) : null;

  const { nameHeader, latHeader, lonHeader, areAxesSwapped, crs, rowFilter, omitsDistantPoints } = settings;
  const nameColumnIndex = nameHeader === null ? null : (findIndex(nameHeader) ?? detectedMapping.nameColumnIndex);
  const latColumnIndex = findIndex(latHeader);
  const lonColumnIndex = findIndex(lonHeader);
  // The order and the system describe the coordinates that they were chosen for.
  const hasSameCoordinates = headerCells ? latColumnIndex !== null && lonColumnIndex !== null : latHeader === null;
  const filterColumnIndex = findIndex(rowFilter?.header ?? null);
  return {
    layerName: layer.name,
    columnMapping: hasSameCoordinates
      ? { nameColumnIndex, latColumnIndex, lonColumnIndex, areAxesSwapped }
      : { ...detectedMapping, nameColumnIndex },
    crs: hasSameCoordinates ? crs : null,
    rowFilter:
      rowFilter && filterColumnIndex !== null ? { columnIndex: filterColumnIndex, values: rowFilter.values } : null,
    omitsDistantPoints,
  };
};
