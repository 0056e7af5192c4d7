import { millisecondsInDay } from 'date-fns/constants';
import { appendPoint, deletePoint, renamePoint } from '@/services/missions/editPoints';
import { deleteVisit, recordVisit } from '@/services/missions/pointVisits';
import { removeDeletedPhotos } from '@/services/photos/removeDeletedPhotos';
import { deletePhotosForever, restorePhotos, trashPhotos } from '@/services/photos/trash';
import { reconcileStorage } from '@/services/recovery/reconcileStorage';
import { updateTemplate } from '@/services/templates/editTemplates';
import { resolveDatePreset } from '@/utils/dateRange';
import { createTestServices } from '../support/createTestServices';
import { POLE_TEMPLATE } from '../support/surveys';
import * as notebook from './notebookModel';
import { deliverScope } from './office';
import { COMMANDS_WITH_DRAFT, COMMANDS_WITHOUT_DRAFT, pickItem } from './surveyCommands';

/** These are picked more often, so that a short sequence has saved photos and values for the others to work on. */
const COMMAND_WEIGHTS = {
  shootTypeAndSave: 10,
  shootAtPoint: 4,
  takeNextPhoto: 3,
  typeValue: 5,
  saveSurvey: 7,
  discardDraft: 2,
  movePhoto: 3,
};

const restartApp = async (job) => {
  job.services = await createTestServices(job.services);
  await reconcileStorage(job.services);
};

const COMMON_COMMANDS = {
  trashPhoto: async ({ services }, { photo }) => {
    if (!photo) return;
    await trashPhotos(services, [photo.id]);
    photo.isTrashed = true;
  },
  restorePhoto: async ({ services }, { trashedPhoto }) => {
    if (!trashedPhoto) return;
    await restorePhotos(services, [trashedPhoto.id]);
    trashedPhoto.isTrashed = false;
  },
  deletePhotoForever: async ({ services, model }, { trashedPhoto }) => {
    if (!trashedPhoto) return;
    await deletePhotosForever(services, [trashedPhoto.id]);
    await removeDeletedPhotos(services);
    model.photos = model.photos.filter((photo) => photo !== trashedPhoto);
  },
  togglePoint: ({ services }, { point }) => {
    point.outcome = point.outcome ? null : 'done';
    const visitId = recordVisit(services, point.id, point.outcome);
    return () => deleteVisit(services, visitId);
  },
  addPoint: ({ services, model, mission }, { index }) => {
    const name = `N-${index}`;
    model.points.push({ id: appendPoint(services, mission.id, name, { lat: 45, lon: 3 }), name, outcome: null });
  },
  renamePoint: ({ services }, { point }) => {
    point.name += 'b';
    renamePoint(services, point.id, point.name);
  },
  deletePoint: ({ services, model }, { point }) => {
    if (model.points.length === 1) return;
    deletePoint(services, point.id);
    notebook.deletePoint(model, point);
  },
  editTemplate: ({ services, model, template }, { index }) => {
    model.template = { heightLabel: pickItem(['Height', 'Height (cm)'], index), hasSteps: index % 4 < 2 };
    const fields = template.fields.with(0, { ...template.fields[0], label: model.template.heightLabel });
    const photoSteps = model.template.hasSteps ? POLE_TEMPLATE.photoSteps : [];
    updateTemplate(services, template.id, { ...template, fields, photoSteps });
  },
  restartApp,
  startNextDay: (job) => {
    job.clock.offsetMs += millisecondsInDay;
    return restartApp(job);
  },
  exportChanges: (job) => deliverScope(job, { kind: 'notExported' }),
  exportSubset: (job, { photo, index }) =>
    photo && index % 2 === 0
      ? deliverScope(job, { kind: 'selection', photoIds: [photo.id] })
      : deliverScope(job, { kind: 'dateRange', missionId: job.mission.id, range: resolveDatePreset('today') }),
};

/** Runs one of the commands that the screens offer in the present state, and passes its description to `logCommand`. */
export const runUserCommand = async (job, { commandIndex, pointIndex, index, isUndone }, logCommand) => {
  const { draft, points, photos } = job.model;
  const commands = { ...(draft ? COMMANDS_WITH_DRAFT : COMMANDS_WITHOUT_DRAFT), ...COMMON_COMMANDS };
  const weightedNames = Object.keys(commands).flatMap((name) => Array(COMMAND_WEIGHTS[name] ?? 1).fill(name));
  const commandName = pickItem(weightedNames, commandIndex);
  const point = pickItem(points, pointIndex);
  const pickPhoto = (isTrashed) =>
    pickItem(
      photos.filter((photo) => photo.isTrashed === isTrashed),
      index,
    );
  const previousModel = structuredClone(job.model);
  logCommand(`${commandName}: pointName=${point.name}, index=${index}, isUndone=${isUndone}`);

  const undoCommand = await commands[commandName](job, {
    point,
    index,
    photo: pickPhoto(false),
    trashedPhoto: pickPhoto(true),
  });
  if (isUndone && undoCommand) {
    await undoCommand();
    job.model = previousModel;
  }
};
