import { i18n } from '@/i18n/i18n';
import type { PhotoEntry, TableColumn } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { SurveyRecord } from '@/types/survey.types';
import { formatCaptureDateTime, formatUtcOffset } from '@/utils/captureTime';
import { computeGreatCircleDistance } from '@/utils/geodesy';
import { extractScanReferences } from '@/utils/scanReference';
import { findIncludedPath } from '../archive/photoEntries';
import { buildValueColumns } from './buildValueColumns';
import { buildAuthorColumns } from './sharedColumns';
import type { ContentIndex } from './tableContext';
import { buildProjectedColumns, deduplicateHeaders, formatTimestamp, roundToHundredths } from './tableColumns';

const formatIsoDateTime = (photo: Photo): string =>
  formatCaptureDateTime(photo).replace(' ', 'T') + formatUtcOffset(photo.utcOffsetMinutes);

/** The record definition shared by `photos.csv`, `photos.geojson` and `photos.kml`. */
export const buildPhotoColumns = (index: ContentIndex): TableColumn<PhotoEntry>[] => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const accuracyLabels = i18n.t('position.accuracyClass', { returnObjects: true });
  const northLabels = i18n.t('position.azimuthReference', { returnObjects: true });
  const { content, missionsById, pointsById, surveysById } = index;
  const listSurveys = ({ surveyId }: Photo): SurveyRecord[] => {
    const record = surveysById.get(surveyId);
    return record ? [record] : [];
  };

  // The current name, as in the point tables. The photo's copy predates a rename, but survives a deletion.
  const getMissionName = ({ missionId, missionName }: Photo): string | null =>
    missionsById.get(missionId ?? '')?.name ?? missionName;

  const computePointDistance = ({ pointId, lat, lon }: Photo): number | null => {
    const point = pointsById.get(pointId ?? '');
    return !point || lat === null || lon === null ? null : computeGreatCircleDistance({ lat, lon }, point);
  };

  return deduplicateHeaders<PhotoEntry>([
    { header: headers.file, textFormat: 'path', getValue: (entry) => findIncludedPath(entry, 'image') },
    { header: headers.date, textFormat: 'date', getValue: ({ photo }) => photo.localDate },
    { header: headers.time, textFormat: 'time', getValue: ({ photo }) => formatCaptureDateTime(photo).slice(-8) },
    { header: headers.mission, getValue: ({ photo }) => getMissionName(photo) },
    { header: headers.point, getValue: ({ photo }) => photo.pointName },
    { header: headers.photoStep, getValue: ({ photo }) => photo.photoStep },
    { header: headers.note, getValue: ({ photo }) => photo.note || null },
    { header: headers.scanReferences, getValue: ({ photo }) => extractScanReferences(photo.note).join(' | ') || null },
    { header: headers.latitude, getValue: ({ photo }) => photo.lat },
    { header: headers.longitude, getValue: ({ photo }) => photo.lon },
    ...buildProjectedColumns<PhotoEntry>(content.missions, ({ photo }) => photo),
    { header: headers.altitude, getValue: ({ photo }) => roundToHundredths(photo.altitude) },
    { header: headers.accuracy, getValue: ({ photo }) => roundToHundredths(photo.accuracyM) },
    { header: headers.accuracyClass, getValue: ({ photo }) => accuracyLabels[photo.accuracyClass] },
    { header: headers.fixAge, getValue: ({ photo }) => roundToHundredths(photo.fixAgeMs) },
    { header: headers.isMocked, getValue: ({ photo }) => (photo.lat === null ? null : photo.isMocked) },
    { header: headers.azimuth, getValue: ({ photo }) => roundToHundredths(photo.azimuthDeg) },
    { header: headers.azimuthRef, getValue: ({ photo }) => photo.azimuthRef && northLabels[photo.azimuthRef] },
    { header: headers.pointDistance, getValue: ({ photo }) => roundToHundredths(computePointDistance(photo)) },
    { header: headers.isAnnotated, getValue: ({ photo }) => Boolean(photo.annotationStrokes?.length) },
    { header: headers.voiceFile, textFormat: 'path', getValue: (entry) => findIncludedPath(entry, 'voice') },
    { header: headers.voiceDuration, getValue: ({ voiceNote }) => roundToHundredths(voiceNote?.durationSec) },
    { header: headers.originalFile, textFormat: 'path', getValue: (entry) => findIncludedPath(entry, 'original') },
    { header: headers.isoDateTime, getValue: ({ photo }) => formatIsoDateTime(photo) },
    { header: headers.photoId, getValue: ({ photo }) => photo.id },
    { header: headers.template, getValue: ({ photo }) => surveysById.get(photo.surveyId)?.template?.name ?? null },
    ...buildValueColumns<PhotoEntry>(content.surveys, ({ photo }) => listSurveys(photo)),
    ...buildAuthorColumns<PhotoEntry>(index, ({ photo }) => surveysById.get(photo.surveyId)?.survey),
    { header: headers.editedAt, textFormat: 'dateTime', getValue: ({ photo }) => formatTimestamp(photo.editedAt) },
    { header: headers.originalSha256, getValue: ({ photo }) => photo.originalSha256 },
    { header: headers.surveyId, getValue: ({ photo }) => photo.surveyId },
  ]);
};
