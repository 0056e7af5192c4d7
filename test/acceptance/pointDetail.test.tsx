import { screen } from '@testing-library/react-native';
import {
  createTestPhone,
  enterText,
  expectText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressMenuAction,
  selectOption,
  waitUntilAbsent,
} from '@test/support/app';
import { pressPointRow } from '@test/support/checklist';
import { insertMission, insertTemplate } from '@test/support/records';
import { captureDraftPhotos, POLE_TEMPLATE, surveyPoint } from '@test/support/surveys';
import { getPoint } from '@/services/missions/pointQueries';
import { listPointVisits, recordVisit } from '@/services/missions/pointVisits';
import { getPhoto } from '@/services/photos/photoQueries';
import { reportProblem } from '@/services/surveys/closeDraft';

let phone;
let pointIds;

beforeEach(async () => {
  phone = await createTestPhone();
  const template = insertTemplate(phone, { ...POLE_TEMPLATE, photoSteps: ['Overview', 'Head'] });
  pointIds = insertMission(phone, { templateId: template.id, points: [{}, {}] }).points.map(({ id }) => id);
});

const openMission = async () => {
  await launchApp(phone);
  await openTab('Missions');
  await pressButton('Clermont nord');
  await selectOption('All, 2');
};

const openPoint = async (name = 'P-001') => {
  await openMission();
  await pressPointRow(name);
  await screen.findByText('Coordinates');
};

describe('survey record after a photo is moved from another surveyed point', () => {
  let movedPhotoId;

  beforeEach(async () => {
    await surveyPoint(phone, pointIds[0], { Height: '8' });
    [movedPhotoId] = (await surveyPoint(phone, pointIds[1], { Height: '11' })).photoIds;
    await openPoint('P-002');
    await pressButton('Overview');
    await pressButton('Move to a point');
    await pressPointRow('P-001');
    await screen.findByText('Photo moved to P-001');
  });

  it('shows only the values of the target point', async () => {
    await pressButton('Back');
    await pressButton('Back');
    await pressPointRow('P-001');

    await expectText('8');
    expect(screen.queryByText('11')).not.toBeOnTheScreen();
  });

  it('returns the photo to its point on Undo', async () => {
    await pressButton('Undo');
    await waitUntilAbsent('Undoing the move');

    expect(getPhoto(phone.database, movedPhotoId).pointId).toBe(pointIds[1]);
  });
});

describe('survey record in Point detail', () => {
  it('shows an edited value', async () => {
    await surveyPoint(phone, pointIds[0], { Height: '8' });
    await openPoint();
    await pressButton('Edit values');
    await enterText('Height', '9,5');
    await pressButton('Save');

    await expectText('9.5');
  });

  it('restores a deleted survey on Undo', async () => {
    await surveyPoint(phone, pointIds[0], { Height: '8' });
    await openPoint();
    await pressMenuAction('Delete survey');
    await waitUntilAbsent('8');
    await pressButton('Undo');

    await expectText('8');
  });

  it('keeps the comment of an unticked point', async () => {
    recordVisit(phone, pointIds[0], 'inaccessible', 'Locked gate');
    await openMission();
    await pressControl('checkbox', 'P-001 visited');
    await pressPointRow('P-001');
    await screen.findByText('Earlier surveys and visits');

    await expectText('Locked gate');
  });

  it('opens the proof of an earlier problem', async () => {
    await captureDraftPhotos(phone, pointIds[0], 1);
    reportProblem(phone, { pointId: pointIds[0], outcome: 'inaccessible', comment: 'Locked gate' });
    recordVisit(phone, pointIds[0], 'done');
    await openPoint();
    await pressButton(/^Inaccessible · Today/);
    await screen.findByText('Proof of the problem');

    expect(screen.getByRole('button', { name: 'Overview' })).toBeOnTheScreen();
  });
});

describe('Point detail', () => {
  it('corrects a comment without adding a visit', async () => {
    const visitId = recordVisit(phone, pointIds[0], 'inaccessible', 'Gate');
    await openPoint();
    await pressMenuAction('Edit visit');
    await enterText('Comment', 'Locked gate');
    await pressButton('Save');

    expect(listPointVisits(phone.database, pointIds[0])).toMatchObject([{ id: visitId, comment: 'Locked gate' }]);
  });

  it.each([
    ['renames the point', 'Corner', 'Corner'],
    ['refuses the name of another point', 'p-002', 'Another point of this mission has this name'],
  ])('%s', async (_description, name, expectedText) => {
    await openPoint();
    await pressMenuAction('Rename point');
    await enterText('Point name', name);
    await pressButton('Save');

    await expectText(expectedText);
  });

  it('deletes the point after saying what goes with it', async () => {
    recordVisit(phone, pointIds[0], 'done');
    await openPoint();
    await pressMenuAction('Delete point');
    await screen.findByText(/1 visit and its comment/);
    await pressButton('Delete');

    expect(() => getPoint(phone.database, pointIds[0])).toThrow('Point not found');
  });
});
