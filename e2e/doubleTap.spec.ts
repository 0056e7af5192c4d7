import { expect, test, type Page } from '@playwright/test';
import { openPreview, pressButton } from './support/preview';

const doubleTapButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).dblclick({ delay: 30 });

test.beforeEach(({ page }) => openPreview(page, 'none'));

test('stays on Capture after a double tap on Save', async ({ page }) => {
  await pressButton(page, 'Take photo');
  await doubleTapButton(page, 'Save');

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Capture');
});

test('skips one step for a double tap on Skip', async ({ page }) => {
  await pressButton(page, 'Choose a template');
  await pressButton(page, /^Add .Pole survey/);
  await doubleTapButton(page, 'Skip');

  await expect(page.getByRole('button', { name: 'Photo steps' })).toContainText('2/4');
});
