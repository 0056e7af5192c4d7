import fc from 'fast-check';
import { updateDeliverySettings } from '@/services/export/deliverySettings';
import { readChecklist } from '@/services/missions/readChecklist';
import { readPointDetail } from '@/services/surveys/readPointDetail';
import { findPhotoView, findSurveyFormView } from '@/services/surveys/surveyViews';
import { listPhotos } from '../support/records';
import { createSurveyJob, getValuesByLabel, POLE_TEMPLATE } from '../support/surveys';
import { createModel, findCurrentSurvey, findPoint, getSurvey } from './notebookModel';
import { deliverScope, exportScope } from './office';
import { findDraftSurveyId } from './surveyCommands';
import { runUserCommand } from './userCommands';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 20);
const SEQUENCE_LENGTH = Number(process.env.SEQUENCE_LENGTH ?? 16);
const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const getSystemTime = Date.now;
const FIELD_LABELS = ['Height', 'Height (cm)', 'Pruning needed'];
const CELL_TEXTS = { true: 'Yes', false: 'No', done: 'Done', inaccessible: 'Inaccessible' };

const commandArbitrary = fc.record({
  commandIndex: fc.nat(9999),
  pointIndex: fc.nat(59),
  index: fc.nat(59),
  isUndone: fc.constantFrom(false, false, true),
});

const sequenceArbitrary = fc.noBias(
  fc.record({
    hasSteps: fc.boolean(),
    fileNamePattern: fc.constantFrom('{pointName}_{photoIndex}_{date}', '{pointName}_{stepNumber}'),
    writesZip: fc.nat(11).map((value) => value === 0),
    commands: fc.array(commandArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH }),
  }),
);

const formatCell = (value) => CELL_TEXTS[value] ?? String(value ?? '');

const formatRow = (cells, valuesByLabel = {}) =>
  [...cells, ...FIELD_LABELS.map((label) => valuesByLabel[label])].map(formatCell);

const sortTables = ({ points, surveys, photos }) => ({ points, surveys: surveys.sort(), photos: photos.sort() });

const buildExpectedTables = (model) => {
  const photos = model.photos.filter(({ id, isTrashed }) => !isTrashed && !model.draft?.newPhotoIds.includes(id));
  const isListed = ({ key, state, pointId }) =>
    (state === 'saved' && pointId !== null) || photos.some(({ surveyKey }) => surveyKey === key);
  return sortTables({
    points: model.points.map(({ id, name, outcome }) =>
      formatRow([name, outcome], findCurrentSurvey(model, id)?.values),
    ),
    surveys: model.surveys
      .filter(isListed)
      .map(({ pointId, values }) => formatRow([findPoint(model, pointId)?.name], values)),
    photos: photos.map(({ id, step, note, surveyKey, deletedPointName }) => {
      const { pointId, values } = getSurvey(model, surveyKey);
      return formatRow([id, findPoint(model, pointId)?.name ?? deletedPointName, step, note], values);
    }),
  });
};

const findOpenForm = (services) => findSurveyFormView(services, findDraftSurveyId(services) ?? '');

/** Reads the queries of the mission screen, Point detail and Photo Detail. */
const readScreenTables = async ({ services, mission }) => {
  const { points } = await readChecklist(services.database, mission.id);
  const details = points.map(({ id }) => readPointDetail(services.database, id));
  const newEntries = findOpenForm(services)?.entries.filter(({ draft }) => draft.isNewPhoto) ?? [];
  const photoViews = listPhotos(services)
    .filter(({ id, status }) => status === 'active' && !newEntries.some(({ photo }) => photo.id === id))
    // Photo Detail previews an unsaved note, whereas the Library has the saved one.
    .map((photo) => ({ ...findPhotoView(services, photo.id), photo }));
  const records = [
    ...details.flatMap(({ currentRecords, history }) => [
      ...currentRecords,
      ...history.flatMap(({ record }) => record ?? []),
    ]),
    ...photoViews.filter(({ survey }) => survey.pointId === null),
  ];
  const recordsById = new Map(records.map((record) => [record.survey.id, record]));
  return sortTables({
    points: points.map(({ name, visitOutcome }, index) =>
      formatRow([name, visitOutcome], Object.assign({}, ...details[index].currentRecords.map(getValuesByLabel))),
    ),
    surveys: [...recordsById.values()].map((record) =>
      formatRow([findPoint({ points }, record.survey.pointId)?.name], getValuesByLabel(record)),
    ),
    photos: photoViews.map(({ photo, ...record }) =>
      formatRow([photo.id, photo.pointName, photo.photoStep, photo.note], getValuesByLabel(record)),
    ),
  });
};

const readFormValues = ({ services }) => {
  const form = findOpenForm(services);
  const inputs = form?.template?.fields.map(({ id, label }) => [label, form.draft.templateInputs[id]]);
  return formatRow([], Object.fromEntries(inputs ?? []));
};

const formatCsvTables = ({ points, surveys = [], photos }) => {
  const formatRecords = (records, headers) =>
    records.map((record) =>
      formatRow(
        headers.map((header) => record[header]),
        record,
      ),
    );
  return sortTables({
    points: formatRecords(points, ['Name', 'Visit outcome']),
    surveys: formatRecords(surveys, ['Point']),
    photos: formatRecords(photos, ['Photo ID', 'Point', 'Step', 'Note']),
  });
};

const listPhotoPaths = ({ photos }) => photos.map((record) => [record['Photo ID'], record.File]).sort();

const createJob = async ({ hasSteps, fileNamePattern, writesZip }, clock) => {
  const job = await createSurveyJob(hasSteps ? POLE_TEMPLATE : { ...POLE_TEMPLATE, photoSteps: [] });
  updateDeliverySettings(job.services, null, { fileNamePattern });
  const { points } = await readChecklist(job.database, job.mission.id);
  const office = { points: points.map(({ name }) => ({ Name: name })), photos: [] };
  return { ...job, clock, writesZip, office, model: createModel(points, { heightLabel: 'Height', hasSteps }) };
};

afterEach(() => (Date.now = getSystemTime));

it('export agrees with the screens', async () => {
  const clock = { offsetMs: 0 };
  // A Jest spy would record each of sql.js's many calls.
  Date.now = () => getSystemTime() + clock.offsetMs;

  const property = fc.asyncProperty(sequenceArbitrary, fc.context(), async (sequence, context) => {
    const job = await createJob(sequence, clock);
    for (const command of sequence.commands) {
      await runUserCommand(job, command, (description) => context.log(description));
    }
    await deliverScope(job, { kind: 'notExported' });
    const fullExport = await exportScope(job, { kind: 'library' });

    const expectedTables = buildExpectedTables(job.model);
    expect(readFormValues(job)).toEqual(formatRow([], job.model.draft?.values));
    expect(await readScreenTables(job)).toEqual(expectedTables);
    expect(formatCsvTables(job.office)).toEqual({ ...expectedTables, surveys: [] });
    expect(formatCsvTables(fullExport)).toEqual(expectedTables);
    expect(listPhotoPaths(job.office)).toEqual(listPhotoPaths(fullExport));
  });

  // Shrinking would take minutes.
  await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEQUENCE_SEED, endOnFailure: true });
});
