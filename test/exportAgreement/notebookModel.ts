// What the user has entered, as plain objects. This module restates the rules of surveys, and imports none of the app.

/** A template is `{ heightLabel, hasSteps }`. `surveys` are in order of creation, and a photo names its own by key. */
export const createModel = (points, template) => ({
  template,
  points: points.map(({ id, name }) => ({ id, name, outcome: null })),
  surveys: [],
  photos: [],
  draft: null,
});

export const findPoint = (model, pointId) => model.points.find(({ id }) => id === pointId);

export const getSurvey = (model, surveyKey) => model.surveys.find(({ key }) => key === surveyKey);

export const getDraftSurvey = (model) => getSurvey(model, model.draft.surveyKey);

const listPhotos = (model, survey) => model.photos.filter(({ surveyKey }) => surveyKey === survey.key);

export const listActivePhotos = (model, survey) => listPhotos(model, survey).filter(({ isTrashed }) => !isTrashed);

const listNewPhotos = ({ photos, draft }) => photos.filter(({ id }) => draft.newPhotoIds.includes(id));

export const hasNewPhoto = (model) => listNewPhotos(model).some(({ isTrashed }) => !isTrashed);

const hasValues = (survey) => Object.keys(survey.values).length > 0;

const getEditedValues = ({ values, initialValues }) =>
  Object.fromEntries(Object.entries(values).filter(([label, value]) => value !== initialValues[label]));

const hasEditedValues = (draft) => Object.keys(getEditedValues(draft)).length > 0;

const listSavedSurveys = (model, pointId) =>
  model.surveys
    .filter((survey) => pointId !== null && survey.pointId === pointId)
    .filter((survey) => survey.state === 'saved' && (!survey.isProof || hasValues(survey)));

/** Returns the survey that gives the point its values. */
export const findCurrentSurvey = (model, pointId) =>
  listSavedSurveys(model, pointId).findLast(({ template }) => template);

const addSurvey = (model, properties, photos = []) => {
  const survey = { state: 'open', isProof: false, ...properties, values: {}, key: model.surveys.length };
  model.surveys.push(survey);
  for (const photo of photos) photo.surveyKey = survey.key;
  return survey;
};

const openDraft = (model, survey, values) => {
  model.draft = { surveyKey: survey.key, values, initialValues: { ...values }, notes: {}, newPhotoIds: [] };
};

export const startSurvey = (model, pointId, template, values = {}) =>
  openDraft(model, addSurvey(model, { pointId, template }), values);

export const openSurvey = (model, survey) => openDraft(model, survey, { ...survey.values });

const startPrefilledSurvey = (model, pointId, template) => {
  const survey = findCurrentSurvey(model, pointId);
  const values = { ...survey?.values };
  if (survey && survey.template.heightLabel !== template.heightLabel) delete values[survey.template.heightLabel];
  startSurvey(model, pointId, template, values);
};

export const openPointForm = (model, pointId) => {
  const survey = findCurrentSurvey(model, pointId);
  if (survey && !survey.isProof) openSurvey(model, survey);
  else startPrefilledSurvey(model, pointId, model.template);
};

export const openPointInCapture = (model, pointId) => {
  const { template } = model;
  const { hasSteps, heightLabel } = findCurrentSurvey(model, pointId)?.template ?? {};
  const canJoin = template.hasSteps || (!hasSteps && heightLabel === template.heightLabel);
  if (canJoin) openPointForm(model, pointId);
  else startPrefilledSurvey(model, pointId, template);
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

const closeDraft = (model, photos) => {
  for (const photo of photos) photo.note = model.draft.notes[photo.id] ?? photo.note;
  model.draft = null;
};

/** Returns the survey that takes the draft. Without steps, changed values describe the new photos alone. */
const resolveDraftSurvey = (model) => {
  const survey = getDraftSurvey(model);
  const isAnotherAsset = hasEditedValues(model.draft) && !survey.template.hasSteps && hasNewPhoto(model);
  return isAnotherAsset && survey.state !== 'open'
    ? addSurvey(model, { ...survey, state: 'open' }, listNewPhotos(model))
    : survey;
};

export const saveDraft = (model) => {
  const survey = resolveDraftSurvey(model);
  const replacedIds = listNewPhotos(model).map(({ isTrashed, replacedPhotoId }) => !isTrashed && replacedPhotoId);
  for (const photo of model.photos) photo.isTrashed ||= replacedIds.includes(photo.id);
  const isSuperseded = listSavedSurveys(model, survey.pointId).some(({ template }) => !template === !survey.template);
  if (survey.state !== 'discarded' || !isSuperseded) survey.state = 'saved';
  survey.values = model.draft.values;
  closeDraft(model, model.photos);
};

export const discardDraft = (model) => {
  const survey = resolveDraftSurvey(model);
  if (survey.state === 'open')
    Object.assign(survey, { state: 'discarded', isProof: false, values: model.draft.values });
  for (const photo of listNewPhotos(model)) photo.isTrashed = true;
  closeDraft(model, listNewPhotos(model));
};

export const closeDraftWithProblem = (model) => {
  const survey = getDraftSurvey(model);
  const hasEditedNote = listActivePhotos(model, survey).some(
    ({ id, note }) => (model.draft.notes[id] ?? note) !== note,
  );
  if (!hasNewPhoto(model) && !hasEditedNote && !hasEditedValues(model.draft)) return discardDraft(model);
  if (survey.isProof || (!hasNewPhoto(model) && survey.state !== 'open')) return saveDraft(model);

  const proof = survey.state === 'open' ? survey : addSurvey(model, survey, listNewPhotos(model));
  const values = hasEditedValues(model.draft) ? model.draft.values : {};
  Object.assign(proof, { state: 'saved', isProof: true, values });
  closeDraft(model, model.photos);
};

export const moveDraft = (model, pointId) => {
  const { draft } = model;
  const { template } = getDraftSurvey(model);
  const newPhotos = listNewPhotos(model);
  closeDraft(model, model.photos);
  startPrefilledSurvey(model, pointId, template);
  Object.assign(model.draft.values, getEditedValues(draft));
  model.draft.newPhotoIds = draft.newPhotoIds;
  for (const photo of newPhotos) {
    Object.assign(photo, { surveyKey: model.draft.surveyKey, replacedPhotoId: null, deletedPointName: null });
  }
};

/** `photos` are active photos of one survey. A null `pointId` unlinks them. */
export const movePhotos = (model, photos, pointId) => {
  const source = getSurvey(model, photos[0].surveyKey);
  if (source.pointId === pointId && !photos[0].deletedPointName) return;

  const target = source.template ? findCurrentSurvey(model, pointId) : listSavedSurveys(model, pointId).at(-1);
  const isWhole = listActivePhotos(model, source).length === photos.length;
  const fillsTarget = target && !hasValues(target) && hasValues(source) && source.state === 'saved' && !source.isProof;
  const movesSurvey = isWhole && (!target || fillsTarget);
  for (const photo of movesSurvey ? listPhotos(model, source) : photos) delete photo.deletedPointName;

  if (movesSurvey) {
    source.pointId = pointId;
    model.surveys = [...model.surveys.filter((survey) => survey !== source), source];
    if (!target) return;
    target.state = 'discarded';
    for (const photo of listPhotos(model, target)) photo.surveyKey = source.key;
  } else if (target) {
    for (const photo of photos) photo.surveyKey = target.key;
  } else {
    addSurvey(model, { ...source, pointId }, photos).values = pointId === null ? { ...source.values } : {};
  }
};

export const moveVisit = (model, sourceId, targetId) => {
  const [source, target] = [findPoint(model, sourceId), findPoint(model, targetId)];
  if (target.outcome !== 'done') target.outcome = source.outcome;
  source.outcome = null;
};

export const deleteSurvey = (model, survey) => {
  for (const photo of listActivePhotos(model, survey)) photo.isTrashed = true;
  survey.state = 'discarded';
};

export const deletePoint = (model, point) => {
  model.points = model.points.filter((other) => other !== point);
  for (const survey of model.surveys.filter(({ pointId }) => pointId === point.id)) {
    survey.pointId = null;
    for (const photo of listPhotos(model, survey)) photo.deletedPointName = point.name;
    if (survey.key === model.draft?.surveyKey && listPhotos(model, survey).length === 0) model.draft = null;
  }
};
