import { transferValues } from '@/services/templates/fieldIdentity';
import { parseTemplateInputs } from '@/services/templates/templateValues';
import type { SurveyState } from '@/types/survey.types';
import type { TemplateValues, TemplateVersion } from '@/types/template.types';
import { groupByKey } from '@/utils/groupByKey';
import type { LegacyPhoto, PhotoGroup } from './version1.types';

type Answers = Pick<LegacyPhoto, 'template' | 'values'>;

/** Returns the values by the field ids of `target`, or null if that would lose one or change its label. */
const convertValues = ({ template, values }: Answers, target: TemplateVersion | null): TemplateValues | null => {
  if (template?.id === target?.id) return values;
  if (!template || !target) return null;
  const convertedValues = transferValues(template.fields, values, target.fields);
  return Object.keys(convertedValues).length === Object.keys(values).length ? convertedValues : null;
};

const applyDraftValues = (photo: LegacyPhoto): LegacyPhoto => ({
  ...photo,
  values: parseTemplateInputs(photo.template?.fields ?? [], photo.draft?.templateInputs ?? {}),
});

/** Returns null if a field has two values, or if `template` has no field for a value, even an unsaved one. */
const mergeValues = (
  group: PhotoGroup,
  photo: LegacyPhoto,
  template: TemplateVersion | null,
): TemplateValues | null => {
  const groupValues = convertValues(group, template);
  const photoValues = convertValues(photo, template);
  const hasUnconvertibleDraft = (member: LegacyPhoto): boolean =>
    member.draft !== null && convertValues(applyDraftValues(member), template) === null;
  const convertedPhotos = template?.id === group.template?.id ? [photo] : group.photos;
  if (!groupValues || !photoValues || convertedPhotos.some(hasUnconvertibleDraft)) return null;

  const hasConflict = Object.entries(photoValues).some(([id, value]) => (groupValues[id] ?? value) !== value);
  return hasConflict ? null : { ...groupValues, ...photoValues };
};

/** Adds `photo` under its template version, or else under that of the group. Returns whether it did. */
const mergeIntoGroup = (group: PhotoGroup, photo: LegacyPhoto): boolean => {
  for (const template of [photo.template, group.template]) {
    const values = mergeValues(group, photo, template);
    if (!values) continue;
    Object.assign(group, { template, values });
    group.photos.push(photo);
    return true;
  }
  return false;
};

/** Starts a group at each photo that conflicts with the previous group, so the newest values are in the last one. */
const groupConsecutivePhotos = (photos: LegacyPhoto[], state: SurveyState): PhotoGroup[] => {
  const groups: PhotoGroup[] = [];
  for (const photo of photos) {
    const lastGroup = groups.at(-1);
    if (lastGroup && mergeIntoGroup(lastGroup, photo)) continue;
    groups.push({ state, template: photo.template, values: photo.values, photos: [photo] });
  }
  return groups;
};

const containsAllValues = (group: PhotoGroup, photo: LegacyPhoto): boolean => {
  const values = convertValues(photo, group.template);
  return values !== null && Object.entries(values).every(([id, value]) => group.values[id] === value);
};

const getState = ({ status, draft }: LegacyPhoto): SurveyState => {
  if (draft?.isNewPhoto) return 'open';
  return status === 'active' ? 'saved' : 'discarded';
};

const groupTemplatePhotos = (photos: LegacyPhoto[]): PhotoGroup[] => {
  const photosByState = groupByKey(photos, getState);
  const savedGroups = groupConsecutivePhotos(photosByState.get('saved') ?? [], 'saved');
  const openSeries = groupByKey(photosByState.get('open') ?? [], ({ id, seriesId }) => seriesId ?? id);
  const openGroups = [...openSeries.values()].flatMap((series) =>
    groupConsecutivePhotos(series.map(applyDraftValues), 'open'),
  );

  // A trashed photo adds no value to a survey. One that has a value of its own keeps it in a discarded survey.
  const unmatchedPhotos: LegacyPhoto[] = [];
  for (const photo of photosByState.get('discarded') ?? []) {
    const seriesGroups = [...savedGroups, ...openGroups].filter(
      (group) => photo.seriesId !== null && group.photos.some(({ seriesId }) => seriesId === photo.seriesId),
    );
    const group = [...savedGroups, ...seriesGroups].findLast((candidate) => containsAllValues(candidate, photo));
    (group?.photos ?? unmatchedPhotos).push(photo);
  }
  return [...savedGroups, ...groupConsecutivePhotos(unmatchedPhotos, 'discarded'), ...openGroups];
};

const getSortTime = ({ state, photos }: PhotoGroup): number =>
  state === 'open' ? Number.MAX_SAFE_INTEGER : photos[0].createdAt;

/** Splits the photos of one point, or of one series without a point, into surveys. Both lists are oldest first. */
export const groupLegacyPhotos = (photos: LegacyPhoto[]): PhotoGroup[] =>
  [...groupByKey(photos, ({ template }) => template?.templateId).values()]
    .flatMap(groupTemplatePhotos)
    .sort((first, second) => getSortTime(first) - getSortTime(second));
