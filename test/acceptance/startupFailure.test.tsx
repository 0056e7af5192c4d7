import { screen } from '@testing-library/react-native';
import { createTestPhone, launchApp, pressButton } from '@test/support/app';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('start-up', () => {
  it('offers a retry when the database does not open', async () => {
    const openDatabase = jest.fn(phone.openDatabase).mockImplementationOnce(() => {
      throw new Error('file is not a database');
    });
    await launchApp({ ...phone, openDatabase });
    await screen.findByText('Jalon can’t open its notebook');
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});
