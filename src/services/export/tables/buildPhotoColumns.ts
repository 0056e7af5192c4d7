import { i18n } from '@/i18n/i18n';
import type { ArchivedPhoto, TableColumn } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { SurveyRecord } from '@/types/survey.types';
import { formatCaptureDateTime, formatUtcOffset } from '@/utils/captureTime';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { extractScanReferences } from '@/utils/scanReference';
import { buildValueColumns } from './buildValueColumns';
import type { TableContext } from './buildTableContext';
import { buildProjectedColumns, deduplicateHeaders, roundToHundredths } from './tableColumns';

const formatIsoDateTime = (photo: Photo): string =>
  formatCaptureDateTime(photo).replace(' ', 'T') + formatUtcOffset(photo.utcOffsetMinutes);

/** The record definition shared by `photos.csv`, `photos.geojson` and `photos.kml`. */
export const buildPhotoColumns = (context: TableContext): TableColumn<ArchivedPhoto>[] => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const accuracyLabels = i18n.t('position.accuracyClass', { returnObjects: true });
  const northLabels = i18n.t('position.azimuthReference', { returnObjects: true });
  const { content, missionsById, pointsById, surveysById } = context;
  const listSurveys = ({ surveyId }: Photo): SurveyRecord[] => [surveysById.get(surveyId) ?? []].flat();

  // The current name, as in the point tables. The photo's copy predates a rename, but survives a deletion.
  const getMissionName = ({ missionId, missionName }: Photo): string | null =>
    missionsById.get(missionId ?? '')?.name ?? missionName;

  const computePointDistance = ({ pointId, lat, lon }: Photo): number | null => {
    const point = pointsById.get(pointId ?? '');
    return !point || lat === null || lon === null ? null : computeGreatCircleDistance({ lat, lon }, point);
  };

  return deduplicateHeaders<ArchivedPhoto>([
    { header: headers.file, getValue: ({ imagePath }) => imagePath },
    { header: headers.date, textFormat: 'date', getValue: ({ photo }) => photo.localDate },
    { header: headers.time, textFormat: 'time', getValue: ({ photo }) => formatCaptureDateTime(photo).slice(-8) },
    { header: headers.mission, getValue: ({ photo }) => getMissionName(photo) },
    { header: headers.point, getValue: ({ photo }) => photo.pointName },
    { header: headers.photoStep, getValue: ({ photo }) => photo.photoStep },
    { header: headers.note, getValue: ({ photo }) => photo.note || null },
    { header: headers.scanReferences, getValue: ({ photo }) => extractScanReferences(photo.note).join(' | ') || null },
    { header: headers.latitude, getValue: ({ photo }) => photo.lat },
    { header: headers.longitude, getValue: ({ photo }) => photo.lon },
    ...buildProjectedColumns<ArchivedPhoto>(content.missions, ({ photo }) => photo),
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
    { header: headers.isoDateTime, getValue: ({ photo }) => formatIsoDateTime(photo) },
    { header: headers.photoId, getValue: ({ photo }) => photo.id },
    { header: headers.template, getValue: ({ photo }) => surveysById.get(photo.surveyId)?.template?.name ?? null },
    ...buildValueColumns<ArchivedPhoto>(content.photos.flatMap(listSurveys), ({ photo }) => listSurveys(photo)),
  ]);
};
