import { eq, sql } from 'drizzle-orm';
import { i18n } from '@/i18n/i18n';
import { formatDecimal, formatFieldValue } from '@/i18n/localizedFormats';
import { formatBackupTime } from '@/services/backup/backupMessages';
import { missions, pointVisits, spans } from '@/services/database/schema';
import { selectValues } from '@/services/database/selectValues';
import { getPoint, readPointLink } from '@/services/missions/pointQueries';
import { findVoiceNote, getPhoto } from '@/services/photos/photoQueries';
import { findSurveyDraft } from '@/services/surveys/draftQueries';
import { getSurvey } from '@/services/surveys/surveyQueries';
import { findTemplate } from '@/services/templates/templateQueries';
import { findTemplateVersion } from '@/services/templates/templateVersions';
import type { Coordinates } from '@/types/geo.types';
import type { RestoreConflict } from '@/types/restore.types';
import type { Database } from '@/types/storage.types';
import type { TemplateField, TemplateValues } from '@/types/template.types';
import { formatAudioTime } from '@/utils/formatAudioTime';
import { describePhoto, joinLabels } from '@/utils/photoLabels';

type Detail = string | false | null | undefined;
type DetailLabel = 'name' | 'note' | 'point' | 'step' | 'voiceNote' | 'position' | 'template' | 'fields' | 'steps';
type RowDescriber = (database: Database, id: string) => { titleParts: Detail[]; details: Detail[] };

const formatDetail = (label: DetailLabel, value: Detail): Detail =>
  value && i18n.t(`restore.details.${label}`, { value });

const formatPosition = ({ lat, lon }: Coordinates): Detail =>
  formatDetail('position', `${lat.toFixed(6)}, ${lon.toFixed(6)}`);

const formatValues = (fields: TemplateField[], values: TemplateValues): Detail[] =>
  fields.map((field) => {
    const value = values[field.id];
    return (
      value !== undefined &&
      i18n.t('restore.details.field', { label: field.label, value: formatFieldValue(field, value) })
    );
  });

const describeDraft = (database: Database, surveyId: string): Detail =>
  findSurveyDraft(database, surveyId) && i18n.t('restore.details.draft');

const describePhotoRow: RowDescriber = (database, id) => {
  const photo = getPhoto(database, id);
  const voiceNote = findVoiceNote(database, id);
  const strokeCount = photo.annotationStrokes?.length ?? 0;
  return {
    titleParts: [i18n.t('restore.kinds.photo'), describePhoto(photo)],
    details: [
      formatDetail('note', photo.note) || i18n.t('restore.details.noNote'),
      formatDetail('point', photo.pointName),
      formatDetail('step', photo.photoStep),
      voiceNote &&
        formatDetail(
          'voiceNote',
          joinLabels([formatAudioTime(voiceNote.durationSec), formatBackupTime(voiceNote.createdAt)]),
        ),
      strokeCount > 0 && i18n.t('restore.details.strokes', { count: strokeCount }),
      i18n.t(photo.status === 'active' ? 'restore.details.active' : 'restore.details.trashed'),
      describeDraft(database, photo.surveyId),
    ],
  };
};

const describeSurveyRow: RowDescriber = (database, id) => {
  const survey = getSurvey(database, id);
  const template = findTemplateVersion(database, survey.templateVersionId);
  const { pointName } = readPointLink(database, survey.pointId);
  return {
    titleParts: [template?.name ?? i18n.t('restore.kinds.survey'), pointName, formatBackupTime(survey.createdAt)],
    details: [
      formatDetail('point', pointName),
      ...formatValues(template?.fields ?? [], survey.templateValues),
      survey.measuredPosition && formatPosition(survey.measuredPosition),
      survey.state === 'discarded' && i18n.t('restore.details.deleted'),
      describeDraft(database, id),
    ],
  };
};

const describeSpanRow: RowDescriber = (database, id) => {
  const [span] = database.select().from(spans).where(eq(spans.id, id)).all();
  if (!span) throw new Error(`Span not found: id=${id}`);
  const survey = getSurvey(database, span.surveyId);
  return {
    titleParts: [i18n.t('restore.kinds.span'), readPointLink(database, survey.pointId).pointName],
    details: [
      readPointLink(database, span.targetPointId).pointName ?? span.targetLabel,
      span.lengthM !== null && `${formatDecimal(Number(span.lengthM.toFixed(1)))} m`,
      span.azimuthDeg !== null && `${Math.round(span.azimuthDeg)}°`,
      ...formatValues(findTemplateVersion(database, survey.templateVersionId)?.spanFields ?? [], span.templateValues),
    ],
  };
};

const describeVisitRow: RowDescriber = (database, id) => {
  const [visit] = database.select().from(pointVisits).where(eq(pointVisits.id, id)).all();
  return {
    titleParts: [i18n.t('restore.kinds.visit'), readPointLink(database, visit?.pointId ?? null).pointName],
    details: [i18n.t(`missions.pointStatus.${visit?.outcome ?? 'pending'}`), visit?.comment],
  };
};

const describePointRow: RowDescriber = (database, id) => {
  const { name, listedLat, listedLon, importedAttributes } = getPoint(database, id);
  return {
    titleParts: [i18n.t('restore.kinds.point'), name],
    details: [
      formatDetail('name', name),
      formatPosition({ lat: listedLat, lon: listedLon }),
      ...Object.entries(importedAttributes).map(([label, value]) => i18n.t('restore.details.field', { label, value })),
    ],
  };
};

const describeMissionRow: RowDescriber = (database, id) => {
  const [mission] = database.select().from(missions).where(eq(missions.id, id)).all();
  return {
    titleParts: [i18n.t('restore.kinds.mission'), mission?.name],
    details: [
      formatDetail('name', mission?.name),
      formatDetail('template', findTemplate(database, mission?.templateId ?? null)?.name),
      mission?.isArchived && i18n.t('restore.details.archived'),
      mission?.orderReference,
    ],
  };
};

const describeTemplateRow: RowDescriber = (database, id) => {
  const template = findTemplate(database, id);
  return {
    titleParts: [i18n.t('restore.kinds.template'), template?.name],
    details: [
      formatDetail('name', template?.name),
      formatDetail('fields', template?.fields.map(({ label }) => label).join(', ')),
      formatDetail('steps', template?.photoSteps.join(', ')),
    ],
  };
};

const describeLayerRow: RowDescriber = (database, id) => {
  const [name] = selectValues(database, sql`select name as value from missionLayers where id = ${id}`);
  return { titleParts: [i18n.t('restore.kinds.layer'), name], details: [formatDetail('name', name)] };
};

export const ROW_DESCRIBERS: Record<string, RowDescriber> = {
  templates: describeTemplateRow,
  missions: describeMissionRow,
  missionLayers: describeLayerRow,
  missionPoints: describePointRow,
  pointVisits: describeVisitRow,
  surveys: describeSurveyRow,
  spans: describeSpanRow,
  photos: describePhotoRow,
};

const subtractDetails = (details: Detail[], otherDetails: Detail[]): string[] =>
  details.filter((detail): detail is string => Boolean(detail) && !otherDetails.includes(detail));

/** Describes a row in each database, and keeps the details that differ. */
export const describeConflict = (
  phoneDatabase: Database,
  indexDatabase: Database,
  { tableName, rowKey }: { tableName: string; rowKey: string },
): RestoreConflict => {
  const describeRow = ROW_DESCRIBERS[tableName];
  if (!describeRow) throw new Error(`Table has no describer: tableName=${tableName}`);
  const phoneRow = describeRow(phoneDatabase, rowKey);
  const backupRow = describeRow(indexDatabase, rowKey);
  return {
    conflictKey: `${tableName}/${rowKey}`,
    title: joinLabels(phoneRow.titleParts),
    phoneDetails: subtractDetails(phoneRow.details, backupRow.details),
    backupDetails: subtractDetails(backupRow.details, phoneRow.details),
  };
};
