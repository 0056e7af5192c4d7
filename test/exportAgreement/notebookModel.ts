// What the user has entered, as plain objects. This module restates the rules of surveys, and imports none of the app.

export const POINT_NAMES = ['P-001', 'P-002', 'P-003'];

/** `surveys` are in order of creation. A photo names its survey by `surveyKey`. */
export const createModel = () => ({
  heightLabel: 'Height',
  surveys: [],
  photos: [],
  outcomesByPoint: Object.fromEntries(POINT_NAMES.map((pointName) => [pointName, null])),
  draft: null,
});

export const getSurvey = (model, surveyKey) => model.surveys.find(({ key }) => key === surveyKey);

export const listActivePhotos = (model, survey) =>
  model.photos.filter(({ surveyKey, isTrashed }) => surveyKey === survey.key && !isTrashed);

const hasValues = (survey) => Object.keys(survey.values).length > 0;

/** Returns the survey that gives the point its values. */
export const findCurrentSurvey = (model, pointName) =>
  model.surveys.findLast(
    (survey) => survey.pointName === pointName && survey.state === 'saved' && (!survey.isProof || hasValues(survey)),
  );

const addSurvey = (model, properties) => {
  model.surveys.push({ state: 'open', isProof: false, ...properties, values: {}, key: model.surveys.length });
  return model.surveys.at(-1);
};

const openDraft = (model, survey, values) => {
  model.draft = { surveyKey: survey.key, values, initialValues: { ...values }, notes: {}, newPhotoIds: [] };
};

export const startSurvey = (model, pointName, values = {}) =>
  openDraft(model, addSurvey(model, { pointName, heightLabel: model.heightLabel }), values);

export const openSurvey = (model, survey) => openDraft(model, survey, { ...survey.values });

export const openPoint = (model, pointName) => {
  const survey = findCurrentSurvey(model, pointName);
  if (survey && !survey.isProof) return openSurvey(model, survey);

  const values = { ...survey?.values };
  if (survey?.heightLabel !== model.heightLabel) delete values[survey?.heightLabel];
  startSurvey(model, pointName, values);
};

export const addPhoto = (model, id, step, retakenPhotoId) => {
  const { draft } = model;
  const retakenPhoto = model.photos.find((photo) => photo.id === retakenPhotoId);
  const retakesNewPhoto = draft.newPhotoIds.includes(retakenPhotoId);
  if (retakesNewPhoto) retakenPhoto.isTrashed = true;

  const replacedPhotoId = retakesNewPhoto ? retakenPhoto.replacedPhotoId : retakenPhotoId;
  const note = draft.notes[retakenPhotoId] ?? retakenPhoto?.note ?? '';
  model.photos.push({ id, step, note, replacedPhotoId, surveyKey: draft.surveyKey, isTrashed: false });
  draft.newPhotoIds.push(id);
};

const listNewPhotos = ({ photos, draft }) => photos.filter(({ id }) => draft.newPhotoIds.includes(id));

const hasEditedValues = ({ values, initialValues }) =>
  Object.keys(values).some((label) => values[label] !== initialValues[label]);

const closeDraft = (model, photos) => {
  for (const photo of photos) photo.note = model.draft.notes[photo.id] ?? photo.note;
  model.draft = null;
};

export const saveDraft = (model) => {
  const survey = getSurvey(model, model.draft.surveyKey);
  const replacedIds = listNewPhotos(model).map(({ isTrashed, replacedPhotoId }) => !isTrashed && replacedPhotoId);
  for (const photo of model.photos) photo.isTrashed ||= replacedIds.includes(photo.id);
  if (survey.state !== 'discarded' || !findCurrentSurvey(model, survey.pointName)) survey.state = 'saved';
  survey.values = model.draft.values;
  closeDraft(model, model.photos);
};

export const discardDraft = (model) => {
  const survey = getSurvey(model, model.draft.surveyKey);
  if (survey.state === 'open') Object.assign(survey, { state: 'discarded', values: model.draft.values });
  for (const photo of listNewPhotos(model)) photo.isTrashed = true;
  closeDraft(model, listNewPhotos(model));
};

export const closeDraftWithProblem = (model) => {
  const survey = getSurvey(model, model.draft.surveyKey);
  const hasNewPhoto = listNewPhotos(model).some(({ isTrashed }) => !isTrashed);
  const hasEditedNote = listActivePhotos(model, survey).some(
    ({ id, note }) => (model.draft.notes[id] ?? note) !== note,
  );
  if (!hasNewPhoto && !hasEditedNote && !hasEditedValues(model.draft)) return discardDraft(model);
  if (survey.isProof || (!hasNewPhoto && survey.state !== 'open')) return saveDraft(model);

  const proof = survey.state === 'open' ? survey : addSurvey(model, survey);
  const values = hasEditedValues(model.draft) ? model.draft.values : {};
  Object.assign(proof, { state: 'saved', isProof: true, values });
  for (const photo of listNewPhotos(model)) photo.surveyKey = proof.key;
  closeDraft(model, model.photos);
};

export const movePhoto = (model, photo, pointName) => {
  const source = getSurvey(model, photo.surveyKey);
  if (source.pointName === pointName) return;

  const target = findCurrentSurvey(model, pointName);
  const isLastPhoto = listActivePhotos(model, source).length === 1;
  const fillsTarget = target && !hasValues(target) && hasValues(source) && source.state === 'saved' && !source.isProof;
  if (isLastPhoto && (!target || fillsTarget)) {
    source.pointName = pointName;
    model.surveys = [...model.surveys.filter((survey) => survey !== source), source];
    if (!target) return;
    target.state = 'discarded';
    for (const other of model.photos) if (other.surveyKey === target.key) other.surveyKey = source.key;
  } else {
    photo.surveyKey = (target ?? addSurvey(model, { ...source, pointName })).key;
  }
};

export const deleteSurvey = (model, survey) => {
  for (const photo of listActivePhotos(model, survey)) photo.isTrashed = true;
  survey.state = 'discarded';
};
