import { i18n } from '@/i18n/i18n';
import type { Defect } from '@/services/templates/listDefects';
import type { Table } from '@/types/export.types';
import type { Photo } from '@/types/photo.types';
import type { SurveyRecord } from '@/types/survey.types';
import { listNotes, listOtherPhotos, listSurveyDefects } from './buildFindingColumns';
import { buildAuthorColumns, buildPointLinkColumns } from './sharedColumns';
import { formatTimestamp, joinValues } from './tableColumns';
import type { TableContext } from './tableContext';

export type DefectRow = Defect & { record: SurveyRecord };

/** One row for each defect of a current survey, or of a survey without a point. */
export const buildDefectTable = (context: TableContext): Table<DefectRow> => {
  const headers = i18n.t('exporting.columns', { returnObjects: true });
  const getPosition = ({ record }: DefectRow): Partial<Pick<Photo, 'lat' | 'lon'>> =>
    context.pointsById.get(record.survey.pointId) ?? record.photos[0] ?? {};
  // An additional photo is more likely to show the defect than that of a step.
  const findPhotoId = ({ record }: DefectRow): string | null =>
    (listOtherPhotos(record)[0] ?? record.photos[0])?.id ?? null;

  return {
    rows: context.content.surveys
      .filter(({ survey }) => survey.defectCount > 0 && (survey.isCurrent || survey.pointId === null))
      .flatMap((record) => listSurveyDefects(record).map((defect) => ({ ...defect, record }))),
    columns: [
      ...buildPointLinkColumns<DefectRow>(context, ({ record }) => record.survey.pointId),
      { header: headers.field, getValue: ({ field }) => field.label },
      { header: headers.answer, getValue: ({ answer }) => answer, isDefect: () => true },
      { header: headers.notes, getValue: ({ record }) => joinValues(listNotes(record)) },
      {
        header: headers.photo,
        textFormat: 'path',
        getValue: (row) => context.imagePathsByPhotoId.get(findPhotoId(row)) ?? null,
      },
      { header: headers.latitude, getValue: (row) => getPosition(row).lat ?? null },
      { header: headers.longitude, getValue: (row) => getPosition(row).lon ?? null },
      { header: headers.template, getValue: ({ record }) => record.template?.name ?? null },
      {
        header: headers.surveyedAt,
        textFormat: 'dateTime',
        getValue: ({ record }) => formatTimestamp(record.survey.createdAt),
      },
      ...buildAuthorColumns<DefectRow>(context, ({ record }) => record.survey),
    ],
  };
};
