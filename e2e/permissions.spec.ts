import { expect, test } from '@playwright/test';
import { getTextField, loadPreview, pressButton } from './support/preview';

test.beforeEach(({ page }) => loadPreview(page, 'none'));

test('asks for the camera, then for the location', async ({ page }) => {
  await expect(page.getByRole('alertdialog')).toContainText('camera');
  await pressButton(page, 'Allow');

  await expect(page.getByRole('alertdialog')).toContainText('location');
});

test('remembers a denial after a reload', async ({ page }) => {
  await pressButton(page, 'Deny');
  await pressButton(page, 'Allow');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('lets a script that ignores the prompts take a photo', async ({ page }) => {
  await pressButton(page, 'Take photo');

  await expect(getTextField(page, 'Note')).toBeVisible();
});
