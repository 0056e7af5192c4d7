import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { getDateLocale } from '@/i18n/i18n';
import type { MissingItem } from '@/services/missions/pointCompleteness';
import type { PointSummary } from '@/types/mission.types';
import { joinLabels } from '@/utils/photoLabels';

const NAME_PREFIX_LENGTH = 5;
const NAME_SUFFIX_LENGTH = 10;

/** Removes the middle of a long name, since the names of a mission's points usually differ at the end. */
export const abbreviatePointName = (name: string): string => {
  const graphemes = [...splitGraphemes(name)];
  if (graphemes.length <= NAME_PREFIX_LENGTH + NAME_SUFFIX_LENGTH + 1) return name;
  return [...graphemes.slice(0, NAME_PREFIX_LENGTH), '…', ...graphemes.slice(-NAME_SUFFIX_LENGTH)].join('');
};

/** Returns a row's caption, such as "4 photos · 14:21" or "Inaccessible · 6 Jan". */
export const describePointProgress = ({ visitOutcome, visitedAt, photoCount }: PointSummary, t: TFunction): string => {
  const isProblem = visitOutcome !== null && visitOutcome !== 'done';
  const photoText = photoCount > 0 ? t('common.photoCount', { count: photoCount }) : t('missions.noPhotos');
  return joinLabels([
    isProblem ? t(`missions.pointStatus.${visitOutcome}`) : photoText,
    visitedAt !== null && format(visitedAt, isToday(visitedAt) ? 'HH:mm' : 'd MMM', { locale: getDateLocale() }),
    isProblem && photoCount > 0 && photoText,
  ]);
};

export const describeMissingItem = (item: MissingItem, t: TFunction): string => {
  if (item.kind === 'fix') return t('missions.missing.fix', { count: item.photoCount });
  if (!('labels' in item)) return t(`missions.missing.${item.kind}`);
  return t(`missions.missing.${item.kind}`, { count: item.labels.length, labels: item.labels.join(', ') });
};
