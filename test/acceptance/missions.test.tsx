import { act, screen, waitFor, within } from '@testing-library/react-native';
import { createTestPhone, launchApp, pressButton, takeAndSavePhoto } from '@test/support/app';
import { insertMission } from '@test/support/records';
import { getPoint } from '@/services/missions/pointQueries';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const expectSelectedPoint = (name) =>
  waitFor(() =>
    expect(screen.getByRole('button', { name: 'Choose a point' })).toHaveAccessibilityValue({ text: name }),
  );

describe('guidance on Capture', () => {
  it('marks the saved point visited and selects the nearest unvisited one in one tap', async () => {
    const { points } = insertMission(phone, { points: [{}, { lat: 46 }, {}] });
    await launchApp(phone);
    await pressButton('Shoot here');
    await takeAndSavePhoto();
    await screen.findByText('Saved at P-001');
    await pressButton('Mark visited');

    await expectSelectedPoint('P-003');
    expect(getPoint(phone.database, points[0].id).visitOutcome).toBe('done');
  });
});
