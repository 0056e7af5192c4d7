import { i18n } from '@/i18n/i18n';
import type { TableColumn } from '@/types/export.types';
import type { Coordinates } from '@/types/geo.types';
import type { Mission } from '@/types/mission.types';
import type { Survey } from '@/types/survey.types';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { buildProjectedColumns, roundCoordinate, roundToHundredths } from './tableColumns';
import type { ContentIndex } from './tableContext';

type Measurement = Coordinates & { accuracyM: number; pointId: string | null };

const findPointMission = ({ missionsById, pointsById }: ContentIndex, pointId: string | null): Mission | undefined =>
  missionsById.get(pointsById.get(pointId)?.missionId ?? null);

export const buildPointLinkColumns = <Row>(
  index: ContentIndex,
  getPointId: (row: Row) => string | null,
): TableColumn<Row>[] => [
  { header: i18n.t('exporting.columns.point'), getValue: (row) => index.pointsById.get(getPointId(row))?.name ?? null },
  {
    header: i18n.t('exporting.columns.mission'),
    getValue: (row) => findPointMission(index, getPointId(row))?.name ?? null,
  },
];

/** Who did the work, and for which order. */
export const buildAuthorColumns = <Row>(
  index: ContentIndex,
  getWork: (row: Row) => Pick<Survey, 'pointId' | 'surveyorName'> | undefined,
): TableColumn<Row>[] => [
  { header: i18n.t('exporting.columns.surveyor'), getValue: (row) => getWork(row)?.surveyorName || null },
  { header: i18n.t('exporting.columns.company'), getValue: () => index.companyName || null },
  {
    header: i18n.t('exporting.columns.order'),
    getValue: (row) => findPointMission(index, getWork(row)?.pointId ?? null)?.orderReference || null,
  },
];

/** The measured position, its accuracy and its distance from the listed one. Empty if none of `rows` has one. */
export const buildMeasurementColumns = <Row>(
  index: ContentIndex,
  rows: Row[],
  getMeasurement: (row: Row) => Measurement | null,
): TableColumn<Row>[] => {
  if (!rows.some((row) => getMeasurement(row) !== null)) return [];
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const computeOffset = (row: Row): number | null => {
    const measurement = getMeasurement(row);
    const point = index.pointsById.get(measurement?.pointId ?? null);
    return measurement && point
      ? computeGreatCircleDistance({ lat: point.listedLat, lon: point.listedLon }, measurement)
      : null;
  };
  const projectedColumns = buildProjectedColumns<Row>(index.content.missions, (row) => {
    const { lat = null, lon = null, pointId = null } = getMeasurement(row) ?? {};
    return { lat, lon, missionId: findPointMission(index, pointId)?.id ?? null };
  });

  return [
    { header: headers.measuredLatitude, getValue: (row) => roundCoordinate(getMeasurement(row)?.lat) },
    { header: headers.measuredLongitude, getValue: (row) => roundCoordinate(getMeasurement(row)?.lon) },
    ...projectedColumns
      .slice(0, 2)
      .map((column) => ({ ...column, header: i18n.t('exporting.measuredAxis', { axis: column.header }) })),
    { header: headers.measuredAccuracy, getValue: (row) => roundToHundredths(getMeasurement(row)?.accuracyM) },
    { header: headers.offset, getValue: (row) => roundToHundredths(computeOffset(row)) },
  ];
};
