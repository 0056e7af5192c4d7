import { fireEvent, screen } from '@testing-library/react-native';
import { createTestPhone, launchApp, openTab, pressButton, relaunchApp, selectOption } from '@test/support/app';
import { createPickedFile } from '@test/support/files';
import { getSmallJpeg } from '@test/support/records';
import { readSettings } from '@/services/settings/storedSettings';
import { readLogoUri } from '@/services/settings/surveyorProfile';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

describe('Settings', () => {
  beforeEach(async () => {
    await launchApp(phone);
    await openTab('Settings');
  });

  it('keeps the coordinate format after a relaunch', async () => {
    await selectOption('Degrees, minutes, seconds');
    await relaunchApp(phone);

    expect(await screen.findByText('45°46′38.0″N 3°05′13.3″E')).toBeOnTheScreen();
  });

  it('does not shorten the trash retention without confirmation', async () => {
    await selectOption('7 days');
    await pressButton('Cancel');

    expect(readSettings(phone.database).retentionDays).toBe(30);
  });

  it('saves the surveyor, the company and the logo', async () => {
    phone.system.pickedFile = createPickedFile('logo.jpg', getSmallJpeg(phone));
    await pressButton('Surveyor and company');
    await fireEvent.changeText(screen.getByLabelText('Surveyor'), 'Léa Roux ');
    await fireEvent.changeText(screen.getByLabelText('Company'), 'Fibre 63');
    await pressButton('Choose a logo');
    await screen.findByText('Remove');
    await pressButton('Save');

    expect(await screen.findByText('Léa Roux · Fibre 63')).toBeOnTheScreen();
    expect(readLogoUri(phone)).toMatch(/^data:image\/jpeg;base64,/);
  });

  it('explains that a file is not an image', async () => {
    phone.system.pickedFile = createPickedFile('logo.pdf', '%PDF-1.7');
    await pressButton('Surveyor and company');
    await pressButton('Choose a logo');

    expect(await screen.findByText(/“logo.pdf” isn’t an image/)).toBeOnTheScreen();
  });
});
