import type { JsonRow } from '@/services/database/jsonRows';
import { buildSearchText } from '@/services/photos/buildSearchText';
import { buildValueColumns } from '@/services/surveys/surveyRows';
import { getFieldKey } from '@/services/templates/fieldIdentity';
import { formatTemplateInputs } from '@/services/templates/templateValues';
import type { TemplateInputs } from '@/types/template.types';
import type { PhotoGroup } from './version1.types';

export interface SurveyRows {
  survey: JsonRow;
  /** The new columns of each photo. */
  photos: JsonRow[];
  draft: JsonRow | null;
}

/** Derives from the old rows, so that a migrated phone and its migrated backup agree. */
const getSurveyId = ({ photos }: PhotoGroup): string => {
  const [{ id, seriesId, seriesSize }] = photos;
  const hasWholeSeries = photos.filter((photo) => photo.seriesId === seriesId).length === seriesSize;
  return seriesId !== null && hasWholeSeries ? seriesId : id;
};

/** A field that was blank on the photo and in its draft keeps the value that another photo gave the survey. */
const mergeDraftInputs = ({ template, values, photos }: PhotoGroup): TemplateInputs => {
  const inputs = formatTemplateInputs(template?.fields ?? [], values);
  const fieldIdsByKey = new Map(template?.fields.map((field) => [getFieldKey(field), field.id]));
  for (const photo of photos) {
    for (const field of photo.template?.fields ?? []) {
      const input = photo.draft?.templateInputs[field.id];
      const fieldId = fieldIdsByKey.get(getFieldKey(field));
      const isEntered = input !== undefined && (input !== '' || field.id in photo.values);
      if (fieldId !== undefined && isEntered) inputs[fieldId] = input;
    }
  }
  return inputs;
};

const buildDraftRow = (group: PhotoGroup, surveyId: string): JsonRow | null => {
  const draftPhotos = group.photos.filter(({ draft }) => draft !== null);
  if (!draftPhotos[0]) return null;
  const { fields = [], photoSteps = [] } = group.template ?? {};
  const isOpen = group.state === 'open';
  const isTaken = (step: string): boolean => draftPhotos.some(({ photoStep }) => photoStep === step);
  const lastStepIndex = photoSteps.findLastIndex(isTaken);
  return {
    surveyId,
    isFormOpen: !isOpen || lastStepIndex === photoSteps.length - 1,
    skippedSteps: photoSteps.filter((step, index) => isOpen && index < lastStepIndex && !isTaken(step)),
    selectedPhotoId: draftPhotos[0].id,
    initialInputs: formatTemplateInputs(fields, isOpen ? {} : group.values),
    templateInputs: mergeDraftInputs(group),
  };
};

export const buildSurveyRows = (group: PhotoGroup, creationOrder: number): SurveyRows => {
  const { state, template, values, photos } = group;
  const id = getSurveyId(group);
  const valueColumns = buildValueColumns(template?.fields ?? [], values);
  const activePhotos = photos.filter(({ status }) => status === 'active');
  const isExported = activePhotos.every(({ exportedAt }) => exportedAt !== null);
  return {
    survey: {
      ...valueColumns,
      id,
      state,
      creationOrder,
      pointId: photos[0].pointId,
      templateId: template?.templateId ?? null,
      templateVersionId: template?.id ?? null,
      createdAt: photos[0].createdAt,
      updatedAt: (activePhotos.at(-1) ?? photos[0]).createdAt,
      exportedAt: isExported ? (activePhotos.at(-1)?.exportedAt ?? null) : null,
    },
    photos: photos.map((photo) => {
      const stepIndex = template?.photoSteps.indexOf(photo.photoStep ?? '') ?? -1;
      return {
        id: photo.id,
        surveyId: id,
        templateId: template?.templateId ?? null,
        photoStepIndex: stepIndex === -1 ? null : stepIndex,
        searchText: buildSearchText(photo, valueColumns),
      };
    }),
    draft: buildDraftRow(group, id),
  };
};
