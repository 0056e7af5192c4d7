import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createTestPhone,
  enterText,
  expectText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectOption,
} from '@test/support/app';
import { listRowNames } from '@test/support/checklist';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { getPoint } from '@/services/missions/pointQueries';
import * as geodesy from '@/utils/geodesy';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

afterEach(() => jest.restoreAllMocks());

const openFromMissionsTab = async (buttonName) => {
  await launchApp(phone);
  await openTab('Missions');
  await pressButton(buttonName);
};

const openMission = async (missionValues) => {
  const { points } = insertMission(phone, missionValues);
  await openFromMissionsTab('Clermont nord');
  await screen.findAllByRole('checkbox');
  return points;
};

describe('acceptance 7: mission tick', () => {
  beforeEach(async () => {
    await openMission({ points: [{ visited: true }, { visited: true }, { visited: true }, {}] });
    await pressControl('checkbox', 'P-004 visited');
  });

  it('shows 4/4 and the completed status', async () => {
    await expectText('4/4 visited');
    await expectText('Completed');
  });

  it('reopens the mission when a point is unticked', async () => {
    await screen.findByText('Completed');
    await pressControl('checkbox', 'P-001 visited');

    await expectText('Open');
  });
});

describe('Mission Detail', () => {
  it('re-renders only the mounted rows of 2,000 at a new fix', async () => {
    await openMission({ points: Array(2000).fill({}) });
    const computeBearing = jest.spyOn(geodesy, 'computeInitialBearing');
    await act(async () => phone.location.emitFix({ lat: 45.7 }));

    const mountedRowCount = listRowNames().length;
    expect(mountedRowCount).toBeLessThan(25);
    // The card of the nearest point also shows a bearing.
    expect(computeBearing).toHaveBeenCalledTimes(mountedRowCount + 1);
  });

  it('keeps the nearest-first order at a new fix, until it is requested again', async () => {
    await openMission({ points: [{ lat: 45.9 }, { lat: 45.8 }] });
    await selectOption('Nearest');
    await act(async () => phone.location.emitFix({ lat: 45.9 }));
    expect(listRowNames()).toEqual(['P-002', 'P-001']);

    await selectOption('Nearest');
    expect(listRowNames()).toEqual(['P-001', 'P-002']);
  });

  it('finds a point by its imported address, and shows that address', async () => {
    await openMission({ points: [{}, { importedAttributes: { Address: 'Place de l’Église' } }] });
    await pressButton('Search points');
    await enterText('Search points', 'eGLi');

    await expectText('Place de l’Église');
    expect(listRowNames()).toEqual(['P-002']);
  });

  it('undoes the confirmation of the suggested point', async () => {
    const [point] = await openMission();
    await pressButton('Mark visited');
    await pressButton('Undo');

    expect(getPoint(phone.database, point.id)).toEqual(point);
  });

  it('asks before an edited name is lost', async () => {
    await openMission();
    await pressButton('More actions');
    await pressButton('Rename');
    await enterText('Mission name', 'Sector 4');
    await pressButton('Cancel');

    await expectText('Leave without saving?');
  });

  it('lists only the incomplete points', async () => {
    const { points } = insertMission(phone, {
      points: [{ visited: true }, { visited: true }, { visited: true, visitOutcome: 'notFound' }, {}],
    });
    await createSavedPhoto(phone, { pointId: points[0].id });
    await openFromMissionsTab('Clermont nord');
    await pressControl('switch', 'Incomplete points only');

    await waitFor(() => expect(listRowNames()).toEqual(['P-002', 'P-004']));
  });

  it('restores the outcome and the comment when an untick is undone', async () => {
    const [point] = await openMission({
      points: [{ visited: true, visitOutcome: 'notFound', visitComment: 'Removed' }],
    });
    await pressControl('checkbox', 'P-001 visited');
    await pressButton('Undo');

    expect(getPoint(phone.database, point.id)).toEqual(point);
  });

  it('opens a point with its imported attributes', async () => {
    await openMission({ points: [{ importedAttributes: { Material: 'Wood' } }] });
    await pressButton('P-001');

    await expectText('Wood');
  });

  it('renames the mission', async () => {
    await openMission();
    await pressButton('More actions');
    await pressButton('Rename');
    await enterText('Mission name', 'Sector 4');
    await pressButton('Save');

    await expectText('Sector 4');
  });
});
