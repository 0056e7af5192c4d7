import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';
import { buildCaptureRecord, buildShutterReading } from '@/services/capture/captureRecord';
import { resolveCaptureTarget } from '@/services/capture/captureState';
import { prepareCaptureStorage } from '@/services/capture/storeCapture';
import type { Services } from '@/services/createServices';
import { missionPoints, missions } from '@/services/database/schema';
import { createRevisionPath } from '@/services/photos/photoFiles';
import { saveSurvey } from '@/services/surveys/closeDraft';
import { getSurveyDraft } from '@/services/surveys/draftQueries';
import { updatePhotoDraft } from '@/services/surveys/editDraft';
import { createTemplate } from '@/services/templates/editTemplates';
import { buildStarterTemplates } from '@/services/templates/starterTemplates';
import type { Stroke } from '@/types/annotation.types';
import type { MissionPoint } from '@/types/mission.types';
import type { CaptureRecord } from '@/types/photo.types';
import type { Template } from '@/types/template.types';
import { MEMORY_URI_PREFIX } from '../adapters/createMemoryFileStorage';
import { encodeToneWav } from '../adapters/encodeToneWav';
import { createSampleMissions } from './createSampleMissions';
import { renderStreetScene } from './renderStreetScene';
import { addSampleMeasurements, buildSampleInputs } from './sampleAnswers';

const SAMPLE_NOTES = [
  'Slack guy wire, road side [REF:CAB-0043]',
  '',
  'Boîtier ouvert côté rue',
  '',
  'Duct 100% full',
  'Élagage à prévoir',
  '',
];
const SAMPLE_ACCURACIES_M = [4, 5, 3, 18, 6, 4, 42, 5];
const SAMPLE_IMAGE_SIZE = { width: 600, height: 800 };
const SAMPLE_VOICE_DURATION_SEC = 8;
const SAMPLE_CIRCLE: Stroke = {
  color: 'red',
  width: 'medium',
  points: Array.from({ length: 27 }, (_, index) => [
    0.5 + 0.28 * Math.cos(index / 4),
    0.25 + 0.15 * Math.sin(index / 4),
  ]),
};

const addSampleVoiceNote = (services: Services, { id: photoId, createdAt }: CaptureRecord): void => {
  const path = createRevisionPath(photoId, 'voice');
  services.fileStorage.writeFile(path, encodeToneWav(SAMPLE_VOICE_DURATION_SEC));
  updatePhotoDraft(services, photoId, {
    voiceNote: { id: createUuid(), photoId, path, durationSec: SAMPLE_VOICE_DURATION_SEC, createdAt },
  });
};

const surveyPoint = async (
  services: Services,
  point: MissionPoint,
  template: Template,
  startTime: number,
): Promise<void> => {
  const { database, fileStorage, temporaryFiles, graphics, renderQueue } = services;
  const notes: Record<string, string> = {};
  let surveyId = '';

  for (let stepIndex = 0; stepIndex < Math.max(1, template.photoSteps.length); stepIndex += 1) {
    const variant = point.order * 5 + stepIndex;
    const accuracyM = SAMPLE_ACCURACIES_M[variant % SAMPLE_ACCURACIES_M.length] ?? 5;
    const fix = { lat: point.lat - 0.00004, lon: point.lon, altitude: 396, accuracyM, isMocked: false, fixAgeMs: 400 };
    const time = new Date(startTime + variant * millisecondsInMinute);
    const reading = buildShutterReading(fix, { azimuthDeg: (variant * 47) % 360, azimuthRef: 'true' }, time);
    const target = resolveCaptureTarget(database, { templateId: template.id, pointId: point.id });
    surveyId = target.surveyId;
    const record = buildCaptureRecord(database, reading, target);

    const imagePath = temporaryFiles.createStagingPath();
    fileStorage.writeFile(imagePath, renderStreetScene(graphics.skia, SAMPLE_IMAGE_SIZE, variant + 2));
    await prepareCaptureStorage(services, record, MEMORY_URI_PREFIX + imagePath)();
    if (variant % 4 === 0) addSampleVoiceNote(services, record);
    if (variant % 6 === 0) updatePhotoDraft(services, record.id, { annotationStrokes: [SAMPLE_CIRCLE] });
    notes[record.id] = SAMPLE_NOTES[variant % SAMPLE_NOTES.length] ?? '';
  }

  if (template.spanFields) addSampleMeasurements(services, surveyId, point, template.spanFields);
  const { initialInputs } = getSurveyDraft(database, surveyId);
  saveSurvey(services, surveyId, { notes, templateInputs: buildSampleInputs(template.fields, point, initialInputs) });
  for (const photoId of Object.keys(notes)) await renderQueue.ensureRendered(photoId);
};

/** Creates the sample missions and templates, and photographs each visited point through the real services. */
export const loadSampleData = async (services: Services): Promise<void> => {
  const { database } = services;
  const sampleTemplates = buildStarterTemplates().map((starter) => createTemplate(services, starter));
  await createSampleMissions(services, sampleTemplates);

  for (const [index, mission] of database.select().from(missions).all().entries()) {
    const template = sampleTemplates[index];
    const startTime = Date.now() - index * millisecondsInDay - 60 * millisecondsInMinute;
    for (const point of database.select().from(missionPoints).where(eq(missionPoints.missionId, mission.id)).all()) {
      if (template && point.visitOutcome === 'done') await surveyPoint(services, point, template, startTime);
    }
  }
};
