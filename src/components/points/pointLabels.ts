import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';
import type { IconCaptionProps } from '@/components/shared/IconCaption';
import { getDateLocale, i18n } from '@/i18n/i18n';
import type { MissingItem } from '@/services/missions/pointCompleteness';
import { palette } from '@/theme/palette';
import type { ChecklistPoint } from '@/types/checklist.types';
import type { SurveyRecord } from '@/types/survey.types';
import { joinLabels } from '@/utils/photoLabels';

const formatShortDate = (time: number): string =>
  format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy', { locale: getDateLocale() });

/** Returns "Today 14:32" or "6 Jan 14:32". */
export const formatVisitDateTime = (time: number): string =>
  `${isToday(time) ? i18n.t('common.today') : formatShortDate(time)} ${format(time, 'HH:mm')}`;

export const describePhotoCount = (count: number, t: TFunction): string =>
  count > 0 ? t('common.photoCount', { count }) : t('missions.noPhotos');

/**
 * Returns "4 photos · 14:21" or "Inaccessible · 6 Jan", and an empty string for a point with no visit or photo. The time
 * is omitted if a caption shares the line.
 */
export const describePointProgress = (
  { visitOutcome, visitedAt, photoCount, caption }: ChecklistPoint,
  t: TFunction,
): string =>
  joinLabels([
    visitOutcome !== null && visitOutcome !== 'done' && t(`missions.pointStatus.${visitOutcome}`),
    (visitOutcome === 'done' || photoCount > 0) && describePhotoCount(photoCount, t),
    visitedAt !== null &&
      caption === null &&
      (isToday(visitedAt) ? format(visitedAt, 'HH:mm') : formatShortDate(visitedAt)),
  ]);

/** Returns the lines that follow a point's caption on navy. */
export const listPointRemarks = (point: ChecklistPoint, t: TFunction): IconCaptionProps[] => {
  const remarks: IconCaptionProps[] = [];
  if (point.isRemovedFromList) {
    remarks.push({ icon: 'playlist-remove', color: palette.captionOnNavy, text: t('missions.removedFromList') });
  }
  if (point.defectCount > 0) {
    const text = t('missions.defectCount', { count: point.defectCount });
    remarks.push({ icon: 'warning', color: palette.errorOnNavy, text });
  }
  if (point.instruction !== null) remarks.push({ icon: 'info', color: palette.fair, text: point.instruction });
  return remarks;
};

export const describeSurvey = ({ survey, template }: SurveyRecord, t: TFunction): string => {
  if (survey.state === 'discarded') return t('point.surveyTitle.discarded');
  if (survey.hasProblem) return t('point.surveyTitle.proof');
  return template?.name ?? t('point.surveyTitle.withoutTemplate');
};

export const describeMissingItem = (item: MissingItem, t: TFunction): string => {
  if (item.kind === 'fix') return t('missions.missing.fix', { count: item.photoCount });
  if (!('labels' in item)) return t(`missions.missing.${item.kind}`);
  return t(`missions.missing.${item.kind}`, { count: item.labels.length, labels: item.labels.join(', ') });
};
