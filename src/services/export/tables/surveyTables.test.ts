import { exportRecords, exportEntries, deliverExport } from '@test/support/archives';
import { createSavedPhoto, insertTemplate } from '@test/support/records';
import { captureDraftPhotos, createSurveyJob, POLE_TEMPLATE, surveyPoint } from '@test/support/surveys';
import { startNewSurvey } from '@/services/capture/captureCommands';
import { templates } from '@/services/database/schema';
import { setMissionTemplate } from '@/services/missions/editMission';
import { recordVisit } from '@/services/missions/pointVisits';
import { movePhotosToPoint } from '@/services/surveys/movePhotos';
import { summarizeExport } from '../summarizeExport';

const NOT_EXPORTED = { kind: 'notExported' };

let services;
let template;
let mission;
let pointIds;

beforeEach(async () => {
  ({ services, template, mission, pointIds } = await createSurveyJob());
});

const exportPoints = (scope) => exportRecords(services, 'points.csv', { scope });

const surveyAgain = (pointId, inputsByLabel) => {
  startNewSurvey(services, { pointId, templateId: null });
  return surveyPoint(services, pointId, inputsByLabel, 1);
};

describe('survey record in the export', () => {
  it('gives a point its values', async () => {
    await surveyPoint(services, pointIds[0], { Height: '8', 'Pruning needed': true }, 1);

    expect((await exportPoints())[0]).toMatchObject({ Template: 'Pole survey', Height: '8', 'Pruning needed': 'Yes' });
  });

  it('types the values in points.geojson', async () => {
    await surveyPoint(services, pointIds[0], { Height: '8', 'Pruning needed': false }, 1);

    const { features } = JSON.parse((await exportEntries(services))['points.geojson']);

    expect(features[0].properties).toMatchObject({ Height: 8, 'Pruning needed': false });
  });

  it('gives a point the path of the photo of each step', async () => {
    await surveyPoint(services, pointIds[0], { Height: '8' }, 2);

    const photos = await exportRecords(services, 'photos.csv');

    expect((await exportPoints())[0]).toMatchObject({
      'Photo Overview': photos.find(({ Step }) => Step === 'Overview').File,
      'Photo Head': photos.find(({ Step }) => Step === 'Head').File,
      'Photo Label': '',
      'Other photos': '',
    });
  });

  it('gives a point the notes of its photos', async () => {
    const templateInputs = { [template.fields[0].id]: '8' };
    await createSavedPhoto(services, { pointId: pointIds[0], note: 'Leaning', templateInputs });
    await createSavedPhoto(services, { pointId: pointIds[0], note: 'Split' });

    expect((await exportPoints())[0].Notes).toBe('Overview: Leaning | Head: Split');
  });

  it('gives a point the values of its latest survey', async () => {
    await surveyPoint(services, pointIds[0], { Height: '8' }, 1);
    await surveyAgain(pointIds[0], { Height: '9' });

    expect((await exportPoints())[0].Height).toBe('9');
  });

  it('lists earlier surveys in surveys.csv', async () => {
    await surveyPoint(services, pointIds[0], { Height: '8' }, 1);
    await surveyAgain(pointIds[0], { Height: '9' });

    expect(await exportRecords(services, 'surveys.csv')).toMatchObject([
      { Point: 'P-001', Height: '8', Current: 'No' },
      { Point: 'P-001', Height: '9', Current: 'Yes' },
    ]);
  });

  it('lists earlier visits in visits.csv', async () => {
    recordVisit(services, pointIds[0], 'inaccessible', 'Locked gate');
    recordVisit(services, pointIds[0], 'done');

    expect(await exportRecords(services, 'visits.csv')).toMatchObject([
      { Point: 'P-001', 'Visit outcome': 'Inaccessible', 'Visit comment': 'Locked gate' },
      { Point: 'P-001', 'Visit outcome': 'Done', 'Visit comment': '' },
    ]);
  });

  it('gives a moved photo the values of its new point', async () => {
    await surveyPoint(services, pointIds[0], { Height: '8' }, 1);
    const { photoIds } = await surveyPoint(services, pointIds[1], { Height: '11' }, 2);
    await movePhotosToPoint(services, [photoIds[1]], pointIds[0]);

    const photos = await exportRecords(services, 'photos.csv');

    expect(photos.filter(({ Point }) => Point === 'P-001').map(({ Height }) => Height)).toEqual(['8', '8']);
    expect((await exportPoints()).map(({ Height }) => Height)).toEqual(['8', '11', '']);
  });

  it('keeps a value under the label that it was entered with', async () => {
    const relabelField = (label) =>
      services.database
        .update(templates)
        .set({ fields: [{ ...template.fields[0], label }] })
        .run();
    relabelField('Depth (m)');
    await surveyPoint(services, pointIds[0], { 'Depth (m)': '1.2' }, 1);
    relabelField('Depth (cm)');
    await surveyPoint(services, pointIds[1], { 'Depth (cm)': '90' }, 1);

    expect(await exportPoints()).toMatchObject([
      { 'Depth (m)': '1.2', 'Depth (cm)': '' },
      { 'Depth (m)': '', 'Depth (cm)': '90' },
      {},
    ]);
  });

  it('has one column for a field or a step of a template that was deleted and added again', async () => {
    await surveyPoint(services, pointIds[0], { Height: '8' }, 1);
    services.database.delete(templates).run();
    await setMissionTemplate(services, mission.id, insertTemplate(services, POLE_TEMPLATE).id);
    await surveyPoint(services, pointIds[1], { Height: '11' }, 1);

    const points = await exportPoints();

    expect(Object.keys(points[0]).filter((header) => /Height|Head/.test(header))).toEqual(['Height', 'Photo Head']);
    expect(points.map(({ Height }) => Height)).toEqual(['8', '11', '']);
  });

  it('has nothing new after a delivery', async () => {
    await surveyPoint(services, pointIds[0], { Height: '8' }, 1);
    recordVisit(services, pointIds[0], 'done');
    await deliverExport(services);

    expect(await exportPoints(NOT_EXPORTED)).toEqual([]);
  });

  it('counts a pole reported inaccessible after a delivery as not yet exported', async () => {
    await deliverExport(services);
    recordVisit(services, pointIds[1], 'inaccessible');

    expect((await exportPoints(NOT_EXPORTED))[1]).toMatchObject({ Name: 'P-002', 'Visit outcome': 'Inaccessible' });
  });

  it('counts the photos of an unfinished survey as left out', async () => {
    await captureDraftPhotos(services, pointIds[0], 2);

    expect(await summarizeExport(services, NOT_EXPORTED)).toMatchObject({
      photoCount: 0,
      unfinishedPhotoCount: 2,
    });
  });

  it('leaves an unfinished survey out of surveys.csv', async () => {
    await captureDraftPhotos(services, pointIds[0], 1);

    expect(await exportRecords(services, 'surveys.csv')).toEqual([]);
  });
});
