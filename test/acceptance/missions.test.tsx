import { act, screen, waitFor } from '@testing-library/react-native';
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
  takeAndSavePhoto,
} from '@test/support/app';
import { listRowNames } from '@test/support/checklist';
import { createSavedPhoto, insertMission } from '@test/support/records';
import { getPoint } from '@/services/missions/pointQueries';
import * as checklistQueries from '@/services/missions/readChecklist';
import * as geodesy from '@/utils/geodesy';

// A module's exports are read-only, so `spyOn` needs a copy.
jest.mock('@/utils/geodesy', () => ({ __esModule: true, ...jest.requireActual('@/utils/geodesy') }));
jest.mock('@/services/missions/readChecklist', () => ({
  __esModule: true,
  ...jest.requireActual('@/services/missions/readChecklist'),
}));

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
    await pressControl('checkbox', 'P-004 visited');
    await pressButton('Back');

    await expectText('In progress');
  });
});

describe('Mission Detail', () => {
  it('re-renders only the mounted rows of 2,000 at a new fix', async () => {
    await openMission({ points: Array(2000).fill({}) });
    const computeBearing = jest.spyOn(geodesy, 'computeInitialBearing');
    await act(async () => phone.location.emitFix({ lat: 45.7 }));

    const mountedRowCount = listRowNames().length;
    expect(mountedRowCount).toBe(14);
    // The card of the nearest point also shows a bearing.
    expect(computeBearing).toHaveBeenCalledTimes(mountedRowCount + 1);
  });

  it('keeps the nearest-first order at a new fix', async () => {
    await openMission({ points: [{ lat: 45.9 }, { lat: 45.8 }] });
    await pressMenuAction('Sort nearest first');
    await act(async () => phone.location.emitFix({ lat: 45.9 }));
    expect(listRowNames()).toEqual(['P-002', 'P-001']);
  });

  describe('searched for an imported address', () => {
    beforeEach(async () => {
      await openMission({ points: [{}, { importedAttributes: { Address: 'Place de l’Église' } }] });
      await pressButton('Search points');
      await enterText('Search', 'eGLi');
    });

    it('lists only the matching point', () => waitFor(() => expect(listRowNames()).toEqual(['P-002'])));

    it('shows the address', async () => {
      await expectText('Place de l’Église');
    });
  });

  it('undoes the confirmation of the suggested point', async () => {
    const [point] = await openMission();
    await pressButton('Mark visited');
    await pressButton('Undo');

    expect(getPoint(phone.database, point.id)).toEqual(point);
  });

  it('lists only the incomplete points', async () => {
    const { points } = insertMission(phone, {
      points: [{ visited: true }, { visited: true }, { visited: true, visitOutcome: 'notFound' }, {}],
    });
    await createSavedPhoto(phone, { pointId: points[0].id });
    await openFromMissionsTab('Clermont nord');
    await selectOption('Incomplete, 1');

    await waitFor(() => expect(listRowNames()).toEqual(['P-002']));
  });

  it('restores the outcome and the comment when an untick is undone', async () => {
    const [point] = await openMission({
      points: [{ visited: true, visitOutcome: 'notFound', visitComment: 'Removed' }],
    });
    await pressControl('checkbox', 'P-001 visited');
    await pressButton('Undo');

    expect(getPoint(phone.database, point.id)).toEqual(point);
  });

  describe('after a point is ticked', () => {
    beforeEach(async () => {
      await openMission({ points: [{}, {}] });
      await pressControl('checkbox', 'P-001 visited');
      await screen.findByRole('radio', { name: 'To visit, 1' });
    });

    it('keeps it among those to visit', () => {
      expect(listRowNames()).toEqual(['P-001', 'P-002']);
    });

    it('removes it when the filter is pressed again', async () => {
      await selectOption('To visit, 1');

      expect(listRowNames()).toEqual(['P-002']);
    });
  });

  it('has no defects filter if neither the template nor a point uses defects', async () => {
    await openMission();

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'To visit, 1',
      'Incomplete, 0',
      'All, 1',
    ]);
  });

  it('does not read its points for a photo that is saved from Capture', async () => {
    await openMission();
    await pressButton('Shoot here');
    const readChecklist = jest.spyOn(checklistQueries, 'readChecklist');
    await takeAndSavePhoto();

    expect(readChecklist).not.toHaveBeenCalled();
  });

  it('shows the instruction on the way to a point', async () => {
    const distantPoint = { lat: 46, importedAttributes: { Safety: 'Guard dog' } };
    await openMission({ instructionColumn: 'Safety', points: [distantPoint] });

    await pressButton('Guide me');
    await screen.findByRole('button', { name: 'Drive there' });

    await expectText('Guard dog');
  });
});
