import { formatDateRange } from '@/i18n/dateRangeFormats';
import { i18n } from '@/i18n/i18n';
import { formatDayLabel } from '@/i18n/localizedFormats';
import type { Grouping, LibraryFilters, NamedGroup, NamedGrouping } from '@/types/library.types';
import { joinLabels } from '@/utils/photoLabels';
import { UNASSIGNED_KEY } from './libraryGroups';

/** A `groupKey` that is absent from `namedGroups`, because it has no active photo, gets the grouping's name. */
export const formatGroupLabel = (grouping: Grouping, groupKey: string, namedGroups: NamedGroup[]): string => {
  if (grouping === 'day') return formatDayLabel(groupKey);
  if (groupKey === UNASSIGNED_KEY) return i18n.t(`library.unassignedGroup.${grouping}`);

  const group = namedGroups.find((candidate) => candidate.groupKey === groupKey);
  const name = group?.name ?? i18n.t(`library.grouping.${grouping}`);
  return group?.isDeleted ? i18n.t(`library.deletedGroup.${grouping}`, { name }) : name;
};

/** Lists the active filters other than the search query, which its own field shows. */
export const describeFilters = (filters: LibraryFilters, groups: Record<NamedGrouping, NamedGroup[]>): string => {
  const { dateRange, missionId, templateId } = filters;
  const classNames = filters.accuracyClasses.map((name) => i18n.t(`position.accuracyClass.${name}`)).join(', ');
  return joinLabels([
    (dateRange.startDate ?? dateRange.endDate) && formatDateRange(dateRange),
    missionId && formatGroupLabel('mission', missionId, groups.mission),
    templateId && formatGroupLabel('template', templateId, groups.template),
    classNames && i18n.t('library.accuracySummary', { classNames }),
    filters.requiresDefect && i18n.t('library.hasDefect'),
    filters.requiresVoiceNote && i18n.t('library.hasVoice'),
  ]);
};
