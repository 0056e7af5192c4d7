import type { TFunction } from 'i18next';
import { i18n } from '@/i18n/i18n';
import type { CaptureRecord, Photo } from '@/types/photo.types';
import { formatCaptureDateTime } from '@/utils/captureTime';
import { formatAccuracy, formatAzimuth, formatCoordinates, formatLength } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';
import { collapseWhitespace } from '@/utils/text';
import { truncateStampText } from './truncateStampText';

const STAMPED_NOTE_LENGTH = 120;
const STAMPED_NAME_LENGTH = 40;

export type StampContent = Omit<CaptureRecord, 'template'> & Pick<Photo, 'note' | 'annotationStrokes'>;

const buildPositionLine = (content: StampContent, t: TFunction): string => {
  const { lat, lon, altitude, accuracyM, isMocked, stampOptions } = content;
  if (lat === null || lon === null || accuracyM === null) return t('position.accuracyClass.none');

  const accuracy = formatAccuracy(accuracyM);
  return joinLabels([
    formatCoordinates({ lat, lon }, stampOptions.coordFormat),
    isMocked ? t('position.externalAccuracy', { accuracy }) : accuracy,
    altitude !== null && `Alt. ${formatLength(altitude, stampOptions.units)}`,
  ]);
};

const buildTimeLine = (content: StampContent, t: TFunction): string => {
  const { azimuthDeg, azimuthRef } = content;
  return joinLabels([
    formatCaptureDateTime(content),
    azimuthDeg !== null && azimuthRef !== null && `Az. ${formatAzimuth({ azimuthDeg, azimuthRef }, t)}`,
  ]);
};

const buildPointLine = ({ pointName, missionName, photoStep }: StampContent): string =>
  joinLabels(
    [pointName, missionName, photoStep].map((name) =>
      truncateStampText(collapseWhitespace(name ?? ''), STAMPED_NAME_LENGTH),
    ),
  );

/** Returns the stamp's text before wrapping. Missing values are omitted. */
export const buildStampLines = (content: StampContent): string[] => {
  const t = i18n.getFixedT(content.stampOptions.language);
  return [
    buildPositionLine(content, t),
    buildTimeLine(content, t),
    buildPointLine(content),
    truncateStampText(collapseWhitespace(content.note), STAMPED_NOTE_LENGTH),
  ].filter((line) => line !== '');
};
