import { getCurrentLanguage, i18n } from '@/i18n/i18n';
import { formatTemplateValue } from '@/i18n/localizedFormats';
import { getListedValues, listDifferingFields } from '@/services/listedValues/listedValues';
import { findStepPhoto } from '@/services/surveys/surveySteps';
import { listDefects, type Defect } from '@/services/templates/listDefects';
import type { TableColumn } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { SurveyRecord } from '@/types/survey.types';
import type { TableContext } from './tableContext';
import { buildValueColumns, listTemplates } from './buildValueColumns';
import { joinValues, qualifySharedHeaders } from './tableColumns';

// Not a translation key, since i18next would interpolate it for each note of each table.
const LABEL_SEPARATORS = { en: ': ', fr: ' : ' } as const;

const formatLabelledValue = (label: string | null, value: string): string =>
  label === null ? value : label + LABEL_SEPARATORS[getCurrentLanguage()] + value;

export const formatDefect = ({ field, answer }: Defect): string =>
  answer === true ? field.label : formatLabelledValue(field.label, formatTemplateValue(answer));

export const listSurveyDefects = ({ template, survey }: SurveyRecord): Defect[] =>
  listDefects(template?.fields ?? [], survey.templateValues);

export const listNotes = ({ photos }: SurveyRecord): string[] =>
  photos.filter(({ note }) => note !== '').map(({ photoStep, note }) => formatLabelledValue(photoStep, note));

export const listOtherPhotos = ({ template, photos }: SurveyRecord): Photo[] => {
  const stepPhotos = (template?.photoSteps ?? []).map((photoStep) => findStepPhoto(photos, photoStep));
  return photos.filter((photo) => !stepPhotos.includes(photo));
};

const listDifferingLabels = (
  { missionsById, pointsById }: TableContext,
  { template, survey }: SurveyRecord,
): string[] => {
  const point = pointsById.get(survey.pointId);
  const mission = missionsById.get(point?.missionId ?? null);
  if (!template || !point || !mission) return [];
  const listedValues = getListedValues(mission, point, template.fields);
  return listDifferingFields(template.fields, survey.templateValues, listedValues).map(({ label }) => label);
};

/** Returns one column for each template name and step. */
const buildStepColumns = <Row>(
  { imagePathsByPhotoId }: TableContext,
  records: SurveyRecord[],
  listSurveys: (row: Row) => SurveyRecord[],
): TableColumn<Row>[] => {
  const columnsByKey = new Map<string, TableColumn<Row>>();
  for (const { name, photoSteps } of listTemplates(records)) {
    for (const photoStep of photoSteps) {
      const findPhoto = (row: Row): Photo | undefined =>
        listSurveys(row)
          .filter(({ template }) => template?.name === name)
          .flatMap(({ photos }) => findStepPhoto(photos, photoStep) ?? [])
          .at(-1);
      columnsByKey.set(`${name}\n${photoStep}`, {
        header: i18n.t('exporting.stepPhotoHeader', { photoStep }),
        qualifier: name,
        textFormat: 'path',
        getValue: (row) => imagePathsByPhotoId.get(findPhoto(row)?.id ?? null) ?? null,
      });
    }
  }
  return qualifySharedHeaders([...columnsByKey.values()]);
};

/** The values, defects, notes and photos of the surveys that `listSurveys` gives each of `rows`, oldest first. */
export const buildFindingColumns = <Row>(
  context: TableContext,
  rows: Row[],
  listSurveys: (row: Row) => SurveyRecord[],
): TableColumn<Row>[] => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const records = rows.flatMap(listSurveys);
  const listImagePaths = (photos: Photo[]): string[] =>
    photos.flatMap(({ id }) => context.imagePathsByPhotoId.get(id) ?? []);

  return [
    {
      header: headers.template,
      getValue: (row) => joinValues([...new Set(listSurveys(row).flatMap(({ template }) => template?.name ?? []))]),
    },
    ...buildValueColumns(records, listSurveys),
    {
      header: headers.defects,
      getValue: (row) => joinValues(listSurveys(row).flatMap(listSurveyDefects).map(formatDefect)),
      isDefect: () => true,
    },
    {
      header: headers.changedFields,
      getValue: (row) => joinValues(listSurveys(row).flatMap((record) => listDifferingLabels(context, record))),
    },
    { header: headers.notes, getValue: (row) => joinValues(listSurveys(row).flatMap(listNotes)) },
    ...buildStepColumns(context, records, listSurveys),
    {
      header: headers.otherPhotos,
      getValue: (row) => joinValues(listImagePaths(listSurveys(row).flatMap(listOtherPhotos))),
    },
  ];
};
