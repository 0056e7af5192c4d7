import type { TFunction } from 'i18next';
import { i18n } from '@/i18n/i18n';
import type { CaptureRecord, Photo } from '@/types/photo.types';
import { abbreviatePointName } from '@/utils/abbreviatePointName';
import { formatCaptureDateTime } from '@/utils/captureTime';
import { formatAccuracy, formatAzimuth, formatCoordinates, formatLength } from '@/utils/geoFormatting';
import { joinLabels } from '@/utils/photoLabels';
import { collapseWhitespace } from '@/utils/text';
import { truncateStampText } from './truncateStampText';

const STAMPED_NOTE_LENGTH = 120;
const STAMPED_NAME_LENGTH = 40;

export type StampContent = Omit<CaptureRecord, 'template'> & Pick<Photo, 'note' | 'annotationStrokes'>;

type ProjectedFormat = typeof import('@/services/projection/projectedFormat');

export const buildPositionLine = (content: StampContent, t: TFunction): string => {
  const { lat, lon, altitude, accuracyM, isMocked, stampOptions } = content;
  if (lat === null || lon === null || accuracyM === null) return t('position.accuracyClass.none');

  const accuracy = formatAccuracy(accuracyM);
  return joinLabels([
    formatCoordinates({ lat, lon }, stampOptions.coordFormat),
    isMocked ? t('position.externalAccuracy', { accuracy }) : accuracy,
    altitude !== null && `Alt. ${formatLength(altitude, stampOptions.units)}`,
  ]);
};

const buildProjectedLine = ({ lat, lon, stampOptions }: StampContent): string => {
  if (lat === null || lon === null || !stampOptions.stampExtras?.includes('projectedCoordinates')) return '';
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- proj4 must not load at start-up.
  const { createProjectedFormatter, findUtmCrs } = require('@/services/projection/projectedFormat') as ProjectedFormat;
  const formatter = createProjectedFormatter(stampOptions.crs) ?? createProjectedFormatter(findUtmCrs({ lat, lon }));
  return joinLabels([formatter?.formatPosition({ lat, lon }), formatter?.displayName]);
};

export const buildTimeLine = (content: StampContent, t: TFunction): string => {
  const { azimuthDeg, azimuthRef } = content;
  return joinLabels([
    formatCaptureDateTime(content),
    azimuthDeg !== null && azimuthRef !== null && `Az. ${formatAzimuth({ azimuthDeg, azimuthRef }, t)}`,
  ]);
};

const joinNames = (names: (string | null | undefined)[]): string =>
  joinLabels(names.map((name) => truncateStampText(collapseWhitespace(name ?? ''), STAMPED_NAME_LENGTH)));

const buildCreditLine = ({ stampOptions }: StampContent): string =>
  joinNames(
    (stampOptions.stampExtras ?? [])
      .filter((extra) => extra !== 'projectedCoordinates')
      .map((key) => stampOptions[key]),
  );

/** Returns the stamp's text before wrapping. Missing values are omitted. */
export const buildStampLines = (content: StampContent): string[] => {
  const t = i18n.getFixedT(content.stampOptions.language);
  return [
    buildPositionLine(content, t),
    buildProjectedLine(content),
    buildTimeLine(content, t),
    joinNames([
      abbreviatePointName(content.pointName ?? '', STAMPED_NAME_LENGTH),
      content.missionName,
      content.photoStep,
    ]),
    buildCreditLine(content),
    truncateStampText(collapseWhitespace(content.note), STAMPED_NOTE_LENGTH),
  ].filter((line) => line !== '');
};
