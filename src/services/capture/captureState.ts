import { v4 as createUuid } from 'uuid';
import { findMission } from '@/services/missions/missionQueries';
import { readPointLink } from '@/services/missions/pointQueries';
import { findCapturingDraft } from '@/services/surveys/draftQueries';
import { findJoinableSurvey, getSurvey, listSurveysAtPoint, readSurveyRecord } from '@/services/surveys/surveyQueries';
import { buildSurveySteps, findCurrentStep } from '@/services/surveys/surveySteps';
import { findTemplate } from '@/services/templates/templateQueries';
import { buildTemplateVersion } from '@/services/templates/templateVersions';
import type { CaptureTarget, PointLink } from '@/types/photo.types';
import type { Database } from '@/types/storage.types';
import type { SurveyDraft, SurveyStep } from '@/types/survey.types';
import type { TemplateVersion } from '@/types/template.types';

/** What the user has selected in Capture's header. Either row may have been deleted since. */
export interface CaptureSelection {
  pointId: string | null;
  /** Applies unless the point's mission has a template. */
  templateId: string | null;
  /** True if the user has chosen `templateId` at this point, in place of the mission's. */
  overridesMissionTemplate?: boolean;
}

/** What the next photo belongs to. */
export interface CaptureState {
  link: PointLink;
  template: TemplateVersion | null;
  /** Null if the photo starts a survey. */
  surveyId: string | null;
  steps: SurveyStep[];
  /** Null if the photo belongs to no step. */
  currentStep: SurveyStep | null;
  /** True if `surveyId` has the capturing draft. */
  hasDraft: boolean;
}

export const findSelectedTemplate = (
  database: Database,
  selection: CaptureSelection,
  { missionId }: PointLink,
): TemplateVersion | null => {
  const mission = selection.overridesMissionTemplate ? null : findMission(database, missionId);
  const template = findTemplate(database, mission?.templateId ?? null) ?? findTemplate(database, selection.templateId);
  return template && buildTemplateVersion(template.id, template);
};

export const readDraftState = (database: Database, draft: SurveyDraft): CaptureState => {
  const { survey, template, photos } = readSurveyRecord(database, getSurvey(database, draft.surveyId));
  const steps = buildSurveySteps(template?.photoSteps ?? [], photos, draft.skippedSteps);
  return {
    link: readPointLink(database, survey.pointId),
    template,
    surveyId: survey.id,
    steps,
    currentStep: findCurrentStep(steps, draft.selectedStep),
    hasDraft: true,
  };
};

const readSelectionState = (database: Database, selection: CaptureSelection): CaptureState => {
  const link = readPointLink(database, selection.pointId);
  const selectedTemplate = findSelectedTemplate(database, selection, link);
  const survey = findJoinableSurvey(listSurveysAtPoint(database, link.pointId), selectedTemplate?.templateId ?? null);
  // Each photo of a template without steps has its form, which must show the fields as they are now.
  const isOutdated = selectedTemplate?.photoSteps.length === 0 && selectedTemplate.id !== survey?.templateVersionId;
  const record = survey && !isOutdated ? readSurveyRecord(database, survey) : null;
  const template = record ? record.template : selectedTemplate;
  const steps = selectedTemplate && template ? buildSurveySteps(template.photoSteps, record?.photos ?? []) : [];
  const surveyId = record?.survey.id ?? null;
  return { link, template, surveyId, steps, currentStep: findCurrentStep(steps, null), hasDraft: false };
};

/** The capturing draft takes precedence over `selection`, until `releaseCapture` closes it. */
export const readCaptureState = (database: Database, selection: CaptureSelection): CaptureState => {
  const draft = findCapturingDraft(database);
  return draft ? readDraftState(database, draft) : readSelectionState(database, selection);
};

export const resolveCaptureTarget = (database: Database, selection: CaptureSelection): CaptureTarget => {
  const { link, template, surveyId, currentStep } = readCaptureState(database, selection);
  return {
    ...link,
    surveyId: surveyId ?? createUuid(),
    template,
    photoStep: currentStep?.name ?? null,
    photoStepIndex: currentStep?.stepIndex ?? null,
  };
};
