import { findPreviousRecord, pairPhotos } from '@/services/surveys/previousSurvey';
import { isProofOnly } from '@/services/surveys/surveyQueries';
import type { PointRecord } from '@/types/export.types';
import type { Mission, MissionPoint } from '@/types/mission.types';
import type { ReportFigure, ReportSurvey } from '@/types/report.types';
import type { Database } from '@/types/storage.types';
import type { Survey, SurveyRecord } from '@/types/survey.types';

const KIND_ORDER = { current: 0, earlier: 1, unsaved: 2 };

interface SurveySource {
  database: Database;
  /** Null if a sheet shows every photo of its point. */
  selectedPhotoIds: Set<string> | null;
}

const listFigures = ({ photos }: SurveyRecord, selectedPhotoIds: Set<string> | null): ReportFigure[] =>
  photos.filter((photo) => selectedPhotoIds?.has(photo.id) ?? true).map((photo) => ({ photo }));

const classifySurvey = (survey: Survey, { visits }: PointRecord): ReportSurvey['kind'] => {
  if (survey.state !== 'saved') return 'unsaved';
  const isCurrent = isProofOnly(survey) ? survey.id === visits.at(-1)?.surveyId : survey.isCurrent;
  return isCurrent ? 'current' : 'earlier';
};

/** Pairs one current survey with the survey of the same point in the mission that `mission` repeats. */
const pairWithPreviousSurvey = (
  { database, selectedPhotoIds }: SurveySource,
  { templateId }: Mission,
  point: MissionPoint,
  surveys: ReportSurvey[],
): ReportSurvey[] => {
  const candidates = surveys.filter(({ kind, record }) => kind === 'current' && !record.survey.hasProblem);
  if (point.previousPointId === null || candidates.length === 0) return surveys;
  const previousRecord = findPreviousRecord(database, point, templateId);
  if (!previousRecord) return surveys;

  const pairedSurvey =
    candidates.find(({ record }) => record.survey.templateId === previousRecord.survey.templateId) ?? candidates[0];
  const pairFigures = ({ record }: ReportSurvey): ReportFigure[] =>
    pairPhotos(previousRecord, record)
      .filter(({ after }) => !selectedPhotoIds || (after && selectedPhotoIds.has(after.id)))
      .flatMap(({ before, after }) => [
        { photo: before, side: 'before' },
        { photo: after, side: 'after' },
      ]);
  return surveys.map((survey) =>
    survey === pairedSurvey ? { ...survey, previousRecord, figures: pairFigures(survey) } : survey,
  );
};

/** Returns the current surveys, then the others, each latest first. */
export const buildPointSurveys = (source: SurveySource, mission: Mission, pointRecord: PointRecord): ReportSurvey[] => {
  const { selectedPhotoIds } = source;
  const { point, visits } = pointRecord;
  const surveys = pointRecord.surveys
    .map((record): ReportSurvey => ({
      kind: classifySurvey(record.survey, pointRecord),
      record,
      visit: visits.find(({ surveyId }) => surveyId === record.survey.id) ?? null,
      previousRecord: null,
      figures: listFigures(record, selectedPhotoIds),
    }))
    .filter(({ kind, figures }) => !selectedPhotoIds || kind === 'current' || figures.length > 0)
    .sort(
      (first, second) =>
        KIND_ORDER[first.kind] - KIND_ORDER[second.kind] ||
        second.record.survey.creationOrder - first.record.survey.creationOrder,
    );
  return pairWithPreviousSurvey(source, mission, point, surveys);
};

/** Merges consecutive surveys without a template, so that their photos share one grid. */
export const buildUnassignedSurveys = (records: SurveyRecord[], scopePhotoIds: Set<string>): ReportSurvey[] => {
  const surveys: ReportSurvey[] = [];
  for (const record of records) {
    const figures = listFigures(record, scopePhotoIds);
    const lastSurvey = surveys.at(-1);
    if (lastSurvey && !lastSurvey.record.template && !record.template) {
      lastSurvey.figures.push(...figures);
    } else {
      const kind = record.survey.state === 'saved' || !record.template ? 'current' : 'unsaved';
      surveys.push({ kind, record, visit: null, previousRecord: null, figures });
    }
  }
  return surveys;
};
