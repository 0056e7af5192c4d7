import { lightFormat } from 'date-fns/lightFormat';
import { i18n } from '@/i18n/i18n';
import { matchCoordinateColumns } from '@/services/routeImport/headerMatching';
import type { TableColumn } from '@/types/export.types';
import type { Mission, MissionPoint } from '@/types/mission.types';
import { buildProjectedColumns, deduplicateHeaders, qualifyColumn } from './tableColumns';

/** True for a header such as `latitude_wgs84`, which route import could not tell from the point's own coordinate. */
const isCoordinateHeader = (header: string): boolean =>
  matchCoordinateColumns(['latitude', 'longitude', header])[0]?.isAmbiguous ?? false;

const buildAttributeColumn = (name: string): TableColumn<MissionPoint> => {
  const column: TableColumn<MissionPoint> = {
    header: name,
    qualifier: i18n.t('exporting.importedQualifier'),
    getValue: ({ importedAttributes }) => {
      const value = importedAttributes[name];
      // A name such as `constructor` also matches an inherited property.
      return typeof value === 'string' ? value : null;
    },
  };
  return isCoordinateHeader(name) ? qualifyColumn(column) : column;
};

/** The columns of `points.csv` and `points.geojson`. Route import recognizes the first three headers. */
export const buildPointColumns = (
  missions: Mission[],
  points: MissionPoint[],
  photoCountsByPoint: Map<string | null, number>,
): TableColumn<MissionPoint>[] => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const outcomeLabels = i18n.t('missions.pointStatus', { returnObjects: true });
  const missionNames = new Map(missions.map(({ id, name }) => [id, name]));
  const attributeNames = new Set(points.flatMap(({ importedAttributes }) => Object.keys(importedAttributes)));

  return deduplicateHeaders<MissionPoint>([
    { header: headers.pointName, getValue: ({ name }) => name },
    { header: headers.latitude, getValue: ({ lat }) => lat },
    { header: headers.longitude, getValue: ({ lon }) => lon },
    ...buildProjectedColumns<MissionPoint>(missions, (point) => point),
    { header: headers.mission, getValue: ({ missionId }) => missionNames.get(missionId) ?? null },
    { header: headers.visited, getValue: ({ visited }) => visited },
    {
      header: headers.visitedAt,
      isTemporal: true,
      getValue: ({ visitedAt }) => (visitedAt === null ? null : lightFormat(visitedAt, 'yyyy-MM-dd HH:mm:ss')),
    },
    { header: headers.visitOutcome, getValue: ({ visitOutcome }) => visitOutcome && outcomeLabels[visitOutcome] },
    { header: headers.visitComment, getValue: ({ visitComment }) => visitComment },
    { header: headers.photoCount, getValue: ({ id }) => photoCountsByPoint.get(id) ?? 0 },
    ...[...attributeNames].map(buildAttributeColumn),
  ]);
};
