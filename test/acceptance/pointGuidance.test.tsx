import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestPhone,
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  pressMenuAction,
  selectOption,
  takeAndSavePhoto,
} from '@test/support/app';
import { pressPointRow } from '@test/support/checklist';
import { openMission } from '@test/support/missionFlow';
import { insertMission, listPhotos } from '@test/support/records';
import { getPoint } from '@/services/missions/pointQueries';
import { palette } from '@/theme/palette';

let phone;
let mission;
let points;

beforeEach(async () => {
  phone = await createTestPhone();
  // P-001 is at the fix, P-002 is 25 km north and P-003 is 222 m north.
  ({ mission, points } = insertMission(phone, { points: [{}, { lat: 46 }, {}] }));
});

afterEach(() => jest.useRealTimers());

const readFirstPoint = () => getPoint(phone.database, points[0].id);

const emitFix = (changes) => act(async () => phone.location.emitFix(changes));

const expectSelectedPoint = (text) =>
  waitFor(() => expect(screen.getByRole('button', { name: 'Choose a point' })).toHaveAccessibilityValue({ text }));

describe('Capture without a selected point', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await screen.findByText('You are at P-001');
  });

  it('marks the suggested point only on confirmation', async () => {
    expect(readFirstPoint().visited).toBe(false);

    await pressButton('Mark visited');
    expect(readFirstPoint().visited).toBe(true);
  });

  it.each([{ accuracyM: 11 }, { lat: 45.77746 }])('drops the suggestion after 3 s of the fix %j', async (fix) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });
    await emitFix(fix);
    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.queryAllByText('You are at P-001').length).toBe(0);
  });

  it('keeps the suggestion through one fix beyond 25 m', async () => {
    await emitFix({ lat: 45.77746 });

    expect(screen.getByText('You are at P-001')).toBeOnTheScreen();
  });

  it('selects an unlisted point added from the picker', async () => {
    await pressButton('Choose a point');
    await pressButton('Add a point here');
    await emitFix();
    await enterText('Point name', 'P-001 bis');
    await pressButton('Add');

    await expectSelectedPoint('P-001 bis');
  });
});

describe('Capture with a selected point', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await pressButton('Shoot here');
    await expectSelectedPoint('P-001');
  });

  it('marks the saved point visited and selects the nearest unvisited one in one tap', async () => {
    await emitFix({ accuracyM: 40 });
    await takeAndSavePhoto();
    await pressButton('Mark visited');

    await expectSelectedPoint('P-003');
    expect(readFirstPoint().visitOutcome).toBe('done');
  });

  it('restores the point and the selection on Undo', async () => {
    await pressButton('Mark visited');
    await pressButton('Undo');

    await expectSelectedPoint('P-001');
    expect(readFirstPoint()).toEqual(points[0]);
  });

  it('shows no warning at the point that has just been closed', async () => {
    await pressButton('Mark visited');
    await expectSelectedPoint('P-003');

    expect(screen.queryByText(/^You are at/)).toBeNull();
  });

  it('offers to switch to the point that the user has reached', async () => {
    await emitFix({ lat: 46 });
    await pressButton('Switch to P-002');

    await expectSelectedPoint('P-002');
  });

  it('takes the photo for the selected point while the offer to switch is shown', async () => {
    await emitFix({ lat: 46 });
    await screen.findByText('You are at P-002, not P-001');
    await takeAndSavePhoto();

    expect(listPhotos(phone)).toMatchObject([{ pointName: 'P-001' }]);
  });

  it('reports the point inaccessible with a comment', async () => {
    await pressButton('Report a problem');
    await enterText('Comment', 'Locked gate');
    await pressButton('Inaccessible');

    expect(readFirstPoint()).toMatchObject({ visitOutcome: 'inaccessible', visitComment: 'Locked gate' });
  });

  it('keeps a typed comment until the user discards it', async () => {
    await pressButton('Report a problem');
    await enterText('Comment', 'Locked gate');
    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Locked gate');
  });

  it('reports a distant point not found through the picker', async () => {
    await emitFix({ lat: 45.7 });
    await pressButton('Choose a point');
    await pressButton('Report a problem');
    await pressButton('Not found');

    await expectSelectedPoint('P-003');
    expect(readFirstPoint().visitOutcome).toBe('notFound');
  });

  it('clears the point from the picker', async () => {
    await pressButton('Choose a point');
    await pressButton('Deselect');

    await expectSelectedPoint('No point');
  });

  it('clears the point when it is ticked in its mission', async () => {
    await openMission(mission);
    await pressControl('checkbox', 'P-001 visited');
    await openTab('Capture');

    await expectSelectedPoint('No point');
  });

  it('clears the point when its outcome is recorded in Point Detail', async () => {
    await openMission(mission);
    await pressPointRow('P-001');
    await pressMenuAction('Record visit');
    await selectOption('Inaccessible');
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Capture');

    await expectSelectedPoint('No point');
  });

  it('clears the point when its mission is deleted', async () => {
    await openMission(mission);
    await pressMenuAction('Delete mission');
    await pressButton('Delete');
    await openTab('Capture');

    await expectSelectedPoint('No point');
  });
});

describe('survey record at the wrong point', () => {
  it('stays in the current mission when another has the same poles', async () => {
    insertMission(phone, { name: 'Recheck', points: [{ name: 'P-002', lat: 46 }] });
    await launchApp(phone);
    await pressButton('Shoot here');
    await emitFix({ lat: 46 });
    await pressButton('Switch to P-002');
    await takeAndSavePhoto();

    expect(listPhotos(phone)).toMatchObject([{ pointId: points[1].id }]);
  });

  it('names the mission of a point from another one', async () => {
    insertMission(phone, { name: 'Recheck', points: [{ name: 'R-1', lat: 47 }] });
    await launchApp(phone);
    await pressButton('Shoot here');
    await emitFix({ lat: 47 });

    expect(await screen.findByText('You are at R-1 (Recheck), not P-001')).toBeOnTheScreen();
  });

  it('warns on a pole that is 20 m from the selected one', async () => {
    insertMission(phone, {
      points: [
        { name: 'A2', lat: 47 },
        { name: 'A3', lat: 47.00018 },
      ],
    });
    await emitFix({ lat: 47 });
    await launchApp(phone);
    await pressButton('Shoot here');
    await emitFix({ lat: 47.00018 });

    expect(await screen.findByText('You are at A3, not A2')).toHaveStyle({ color: palette.fair });
  });
});
