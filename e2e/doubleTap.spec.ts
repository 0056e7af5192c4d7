import { expect, test } from '@playwright/test';
import { doubleTapControl, openPreview, pressButton } from './support/preview';

test.beforeEach(({ page }) => openPreview(page, 'none'));

test('stays on Capture after a double tap on Save', async ({ page }) => {
  await pressButton(page, 'Take photo');
  await doubleTapControl(page, 'button', 'Save');

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Capture');
});

test('skips one step for a double tap on Skip', async ({ page }) => {
  await pressButton(page, 'Choose a template');
  await pressButton(page, /^Add .Pole survey/);
  await doubleTapControl(page, 'button', 'Skip');

  await expect(page.getByRole('button', { name: 'Photo steps' })).toContainText('2/4');
});
