import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { pressButton } from '@test/support/app';
import { createTestServices } from '@test/support/createTestServices';
import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { i18n } from '@/i18n/i18n';
import { OverflowMenu } from './OverflowMenu';

let services;
let onRename;

beforeEach(async () => {
  services = await createTestServices();
  onRename = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <ServicesContext value={services}>
        <FeedbackProvider>
          <OverflowMenu title="P-006" actions={[{ icon: 'edit', label: 'Rename', onPress: onRename }]} />
        </FeedbackProvider>
      </ServicesContext>
    </I18nextProvider>,
  );
  await pressButton('More actions');
});

it('runs the chosen action and closes', async () => {
  await pressButton('Rename');

  expect(onRename).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('P-006')).toBeNull();
});

it('shows the cause if the action fails', async () => {
  onRename.mockRejectedValue(new Error('write failed'));

  await pressButton('Rename');

  expect(await screen.findByText('write failed')).toBeOnTheScreen();
});

it('closes on the Android back button', async () => {
  await act(async () => services.system.backHandlers.forEach((handleBack) => handleBack()));

  expect(screen.queryByText('P-006')).toBeNull();
});
