import { expect, test } from '@playwright/test';
import exifr from 'exifr';
import { downloadSharedFile, getTextField, openPreview, pressButton, setSimulatorFields } from './support/preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'none');
  await setSimulatorFields(page, { Latitude: -33.5, Longitude: -70.25 });
  await pressButton(page, 'Take photo');
  await getTextField(page, 'Note').fill('Pole 12');
});

test('shares a geotagged JPEG with its note', async ({ page }) => {
  await pressButton(page, 'Save');
  await pressButton(page, 'Last photo');
  const { bytes } = await downloadSharedFile(page, 'Share');

  expect(await exifr.parse(bytes)).toMatchObject({ latitude: -33.5, longitude: -70.25, ImageDescription: 'Pole 12' });
  await expect(page.getByRole('status', { name: 'Shared content' })).toContainText('Pole 12');
});

test('reopens the draft after a reload', async ({ page }) => {
  await page.reload();

  await expect(getTextField(page, 'Note')).toHaveValue('Pole 12');
});

test('gives the viewfinder at least half of a small screen during a survey', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await pressButton(page, 'Save');
  await pressButton(page, 'Choose a template');
  await pressButton(page, /^Add .Pole survey/);
  await expect(page.getByRole('radio', { name: 'Overview' })).toBeChecked();

  const { height } = await page.getByTestId('viewfinder').boundingBox();

  expect(height).toBeGreaterThanOrEqual(320);
});
