import fc from 'fast-check';
import { markExported } from '@/services/export/exportMarks';
import { isExportEmpty, summarizeExport } from '@/services/export/summarizeExport';
import { readChecklist } from '@/services/missions/readChecklist';
import { readPointDetail } from '@/services/surveys/readPointDetail';
import { findPhotoView, findSurveyFormView } from '@/services/surveys/surveyViews';
import { createArchive, exportEntries, parseCsvRecords, readArchiveEntries } from '../support/archives';
import { createSurveyJob, getValuesByLabel } from '../support/surveys';
import { createModel, findCurrentSurvey, getSurvey, POINT_NAMES } from './notebookModel';
import { findDraftSurveyId, runUserCommand } from './userCommands';

const FIELD_LABELS = ['Height', 'Height (cm)', 'Pruning needed'];
const CELL_TEXTS = { true: 'Yes', false: 'No', done: 'Done', inaccessible: 'Inaccessible' };

const commandArbitrary = fc.record({
  commandIndex: fc.noBias(fc.nat(999)),
  pointIndex: fc.nat(POINT_NAMES.length - 1),
  index: fc.nat(59),
  isUndone: fc.constantFrom(false, false, true),
});

/** The commands between two exports. */
const sessionArbitrary = fc.array(commandArbitrary, { maxLength: 50, size: 'max' });

const formatCell = (value) => CELL_TEXTS[value] ?? String(value ?? '');

const formatValues = (valuesByLabel = {}) => FIELD_LABELS.map((label) => formatCell(valuesByLabel[label]));

const listFinishedPhotos = ({ photos, draft }) =>
  photos.filter(({ id, isTrashed }) => !isTrashed && !draft?.newPhotoIds.includes(id));

const sortTables = ({ points, surveys, photos }) => ({ points, surveys: surveys.sort(), photos: photos.sort() });

const buildExpectedTables = (model) => {
  const photos = listFinishedPhotos(model);
  return sortTables({
    points: POINT_NAMES.map((name) => [
      name,
      formatCell(model.outcomesByPoint[name]),
      ...formatValues(findCurrentSurvey(model, name)?.values),
    ]),
    surveys: model.surveys
      .filter(({ key, state }) => state === 'saved' || photos.some(({ surveyKey }) => surveyKey === key))
      .map(({ pointName, values }) => [pointName, ...formatValues(values)]),
    photos: photos.map(({ id, step, note, surveyKey }) => {
      const { pointName, values } = getSurvey(model, surveyKey);
      return [id, pointName, step, note, ...formatValues(values)];
    }),
  });
};

/** Reads the queries of the mission screen, Point detail and Photo Detail. */
const readScreenTables = async ({ services, mission }) => {
  const { points } = await readChecklist(services.database, mission.id);
  const details = points.map(({ id }) => readPointDetail(services.database, id));
  const records = details.flatMap(({ currentRecords, history }) => [
    ...currentRecords,
    // Several visits can lead to one survey.
    ...new Set(history.flatMap(({ record }) => record ?? [])),
  ]);
  const newPhotoIds = (findSurveyFormView(services, findDraftSurveyId(services) ?? '')?.entries ?? [])
    .filter(({ draft }) => draft.isNewPhoto)
    .map(({ photo }) => photo.id);
  return sortTables({
    points: points.map(({ name, visitOutcome }, index) => [
      name,
      formatCell(visitOutcome),
      ...formatValues(Object.assign({}, ...details[index].currentRecords.map(getValuesByLabel))),
    ]),
    surveys: records.map((record) => [
      points.find(({ id }) => id === record.survey.pointId).name,
      ...formatValues(getValuesByLabel(record)),
    ]),
    photos: records
      .flatMap(({ photos }) => photos)
      .filter(({ id }) => !newPhotoIds.includes(id))
      .map(({ id, pointName, photoStep, note }) => [
        id,
        pointName,
        formatCell(photoStep),
        note,
        ...formatValues(getValuesByLabel(findPhotoView(services, id))),
      ]),
  });
};

const readFormValues = ({ services }) => {
  const form = findSurveyFormView(services, findDraftSurveyId(services) ?? '');
  const inputs = form?.template.fields.map(({ id, label }) => [label, form.draft.templateInputs[id]]);
  return formatValues(Object.fromEntries(inputs ?? []));
};

const parseExportedTables = (entries) => {
  const parseTable = (path, headers) =>
    parseCsvRecords(entries[path]).map((row) => [...headers.map((header) => row[header]), ...formatValues(row)]);
  return sortTables({
    points: parseTable('points.csv', ['Name', 'Visit outcome']),
    surveys: parseTable('surveys.csv', ['Point']),
    photos: parseTable('photos.csv', ['Photo ID', 'Point', 'Step', 'Note']),
  });
};

/** Sends what is not yet exported, and resolves to the rows of points.csv, or to null if there is nothing to send. */
const deliverChanges = async ({ services }) => {
  const scope = { kind: 'notExported' };
  if (isExportEmpty(await summarizeExport(services, scope))) return null;
  const archive = await createArchive(services, { scope });
  await markExported(services, archive);
  return parseExportedTables(await readArchiveEntries(await services.fileStorage.readFile(archive.paths[0]))).points;
};

it('export agrees with the screens', async () => {
  const sessionsArbitrary = fc.tuple(sessionArbitrary, fc.array(commandArbitrary, { maxLength: 3 }), sessionArbitrary);

  const property = fc.asyncProperty(sessionsArbitrary, fc.context(), async (sessions, context) => {
    const job = { ...(await createSurveyJob()), model: createModel() };
    let deliveredPoints = buildExpectedTables(job.model).points;

    for (const commands of sessions) {
      for (const command of commands) {
        await runUserCommand(job, command, (description) => context.log(description));
        expect(readFormValues(job)).toEqual(formatValues(job.model.draft?.values));
      }
      const expectedTables = buildExpectedTables(job.model);
      deliveredPoints = (await deliverChanges(job)) ?? deliveredPoints;

      expect(await readScreenTables(job)).toEqual(expectedTables);
      expect(deliveredPoints).toEqual(expectedTables.points);
    }
    expect(parseExportedTables(await exportEntries(job.services))).toEqual(buildExpectedTables(job.model));
  });

  // Shrinking would take minutes, since each run renders and exports its photos.
  await fc.assert(property, { numRuns: 4, endOnFailure: true });
});
