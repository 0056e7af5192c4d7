import { i18n } from '@/i18n/i18n';
import type { PointRecord, TableColumn } from '@/types/export.types';
import type { SurveyRecord } from '@/types/survey.types';
import { buildFindingColumns } from './buildFindingColumns';
import { buildAuthorColumns, buildMeasurementColumns } from './sharedColumns';
import type { TableContext } from './tableContext';
import { buildProjectedColumns, deduplicateHeaders, formatTimestamp } from './tableColumns';

const listCurrentSurveys = ({ surveys }: PointRecord): SurveyRecord[] =>
  surveys.filter(({ survey }) => survey.isCurrent);

const findSurveyorName = (record: PointRecord): string =>
  (listCurrentSurveys(record).at(-1)?.survey ?? record.visits.at(-1))?.surveyorName ?? '';

const buildAttributeColumn = (name: string): TableColumn<PointRecord> => ({
  header: name,
  qualifier: i18n.t('exporting.importedQualifier'),
  getValue: ({ point }) => {
    const value = point.importedAttributes[name];
    // A name such as `constructor` also matches an inherited property.
    return typeof value === 'string' ? value : null;
  },
});

/** The columns of `points.csv` and `points.geojson`. Route import recognizes the first three headers. */
export const buildPointColumns = (context: TableContext): TableColumn<PointRecord>[] => {
  const { missions, points } = context.content;
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const outcomeLabels = i18n.t('missions.pointStatus', { returnObjects: true });
  const originLabels = i18n.t('exporting.origins', { returnObjects: true });
  const attributeNames = new Set(points.flatMap(({ point }) => Object.keys(point.importedAttributes)));

  return deduplicateHeaders<PointRecord>([
    { header: headers.pointName, getValue: ({ point }) => point.name },
    { header: headers.latitude, getValue: ({ point }) => point.listedLat },
    { header: headers.longitude, getValue: ({ point }) => point.listedLon },
    ...buildProjectedColumns<PointRecord>(missions, ({ point }) => ({
      missionId: point.missionId,
      lat: point.listedLat,
      lon: point.listedLon,
    })),
    { header: headers.mission, getValue: ({ point }) => context.missionsById.get(point.missionId)?.name ?? null },
    { header: headers.visited, getValue: ({ point }) => point.visited },
    { header: headers.visitedAt, textFormat: 'dateTime', getValue: ({ point }) => formatTimestamp(point.visitedAt) },
    { header: headers.visitOutcome, getValue: ({ point }) => point.visitOutcome && outcomeLabels[point.visitOutcome] },
    { header: headers.visitComment, getValue: ({ point }) => point.visitComment },
    { header: headers.photoCount, getValue: ({ surveys }) => surveys.flatMap(({ photos }) => photos).length },
    ...buildFindingColumns(context, points, listCurrentSurveys),
    ...buildMeasurementColumns(context, points, ({ point: { id, lat, lon, measuredAccuracyM } }) =>
      measuredAccuracyM === null ? null : { pointId: id, lat, lon, accuracyM: measuredAccuracyM },
    ),
    {
      header: headers.origin,
      getValue: ({ point }) => originLabels[point.isRemovedFromList ? 'removed' : point.origin],
    },
    ...buildAuthorColumns<PointRecord>(context, (record) => ({
      pointId: record.point.id,
      surveyorName: findSurveyorName(record),
    })),
    ...[...attributeNames].map(buildAttributeColumn),
  ]);
};
