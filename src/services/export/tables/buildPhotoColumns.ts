import { i18n } from '@/i18n/i18n';
import type { ArchivedPhoto, TableColumn } from '@/types/export.types';
import type { Mission, MissionPoint } from '@/types/mission.types';
import type { Photo } from '@/types/photo.types';
import { formatCaptureDateTime, formatUtcOffset } from '@/utils/captureTime';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { extractScanReferences } from '@/utils/scanReference';
import { buildProjectedColumns, deduplicateHeaders, qualifyColumn, roundToHundredths } from './tableColumns';

const formatIsoDateTime = (photo: Photo): string =>
  formatCaptureDateTime(photo).replace(' ', 'T') + formatUtcOffset(photo.utcOffsetMinutes);

/** Returns one column per template field. A renamed field keeps one column, under its label on the last row. */
const buildTemplateColumns = (rows: ArchivedPhoto[]): TableColumn<ArchivedPhoto>[] => {
  const columnsByField = new Map<string, TableColumn<ArchivedPhoto>>();
  for (const row of rows) {
    const { templateId, templateSnapshot } = row.photo;
    for (const field of templateSnapshot?.fields ?? []) {
      columnsByField.set(`${templateId}/${field.id}`, {
        header: field.label,
        qualifier: templateSnapshot?.name,
        getValue: ({ photo }) => (photo.templateId === templateId ? (photo.templateValues[field.id] ?? null) : null),
      });
    }
  }
  const columns = [...columnsByField.values()];
  // Every use of a shared label is qualified, so that a header's meaning does not depend on the order of `rows`.
  return columns.map((column) =>
    columns.some(({ header, qualifier }) => header === column.header && qualifier !== column.qualifier)
      ? qualifyColumn(column)
      : column,
  );
};

/** The record definition shared by `photos.csv`, `photos.geojson` and `photos.kml`. */
export const buildPhotoColumns = (
  rows: ArchivedPhoto[],
  missions: Mission[],
  points: MissionPoint[],
): TableColumn<ArchivedPhoto>[] => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const accuracyLabels = i18n.t('position.accuracyClass', { returnObjects: true });
  const northLabels = i18n.t('position.azimuthReference', { returnObjects: true });
  const pointsById = new Map(points.map((point) => [point.id, point]));
  const missionsById = new Map(missions.map((mission) => [mission.id, mission]));

  // The current name, as in the point tables. The photo's copy predates a rename, but survives a deletion.
  const getMissionName = ({ missionId, missionName }: Photo): string | null =>
    missionsById.get(missionId ?? '')?.name ?? missionName;

  const computePointDistance = ({ pointId, lat, lon }: Photo): number | null => {
    const point = pointsById.get(pointId ?? '');
    return !point || lat === null || lon === null ? null : computeGreatCircleDistance({ lat, lon }, point);
  };

  return deduplicateHeaders<ArchivedPhoto>([
    { header: headers.file, getValue: ({ imagePath }) => imagePath },
    { header: headers.date, isTemporal: true, getValue: ({ photo }) => photo.localDate },
    { header: headers.time, isTemporal: true, getValue: ({ photo }) => formatCaptureDateTime(photo).slice(-8) },
    { header: headers.mission, getValue: ({ photo }) => getMissionName(photo) },
    { header: headers.point, getValue: ({ photo }) => photo.pointName },
    { header: headers.photoStep, getValue: ({ photo }) => photo.photoStep },
    { header: headers.note, getValue: ({ photo }) => photo.note || null },
    { header: headers.scanReferences, getValue: ({ photo }) => extractScanReferences(photo.note).join(' | ') || null },
    { header: headers.latitude, getValue: ({ photo }) => photo.lat },
    { header: headers.longitude, getValue: ({ photo }) => photo.lon },
    ...buildProjectedColumns<ArchivedPhoto>(missions, ({ photo }) => photo),
    { header: headers.altitude, getValue: ({ photo }) => roundToHundredths(photo.altitude) },
    { header: headers.accuracy, getValue: ({ photo }) => roundToHundredths(photo.accuracyM) },
    { header: headers.accuracyClass, getValue: ({ photo }) => accuracyLabels[photo.accuracyClass] },
    { header: headers.fixAge, getValue: ({ photo }) => roundToHundredths(photo.fixAgeMs) },
    { header: headers.isMocked, getValue: ({ photo }) => (photo.lat === null ? null : photo.isMocked) },
    { header: headers.azimuth, getValue: ({ photo }) => roundToHundredths(photo.azimuthDeg) },
    { header: headers.azimuthRef, getValue: ({ photo }) => photo.azimuthRef && northLabels[photo.azimuthRef] },
    { header: headers.pointDistance, getValue: ({ photo }) => roundToHundredths(computePointDistance(photo)) },
    { header: headers.isAnnotated, getValue: ({ photo }) => Boolean(photo.annotationStrokes?.length) },
    { header: headers.voiceFile, getValue: ({ voiceNote }) => voiceNote?.path ?? null },
    { header: headers.voiceDuration, getValue: ({ voiceNote }) => roundToHundredths(voiceNote?.durationSec) },
    { header: headers.originalFile, getValue: ({ originalPath }) => originalPath },
    { header: headers.isoDateTime, isTemporal: true, getValue: ({ photo }) => formatIsoDateTime(photo) },
    { header: headers.photoId, getValue: ({ photo }) => photo.id },
    { header: headers.template, getValue: ({ photo }) => photo.templateSnapshot?.name ?? null },
    ...buildTemplateColumns(rows),
  ]);
};
