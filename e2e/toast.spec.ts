import { expect, test, type Page } from '@playwright/test';
import { openPreview, openTab, pressButton } from './support/preview';

/** Hit-tests a grid of points over the toast, and returns the labels of the other controls found there. */
const listCoveredControls = (page: Page) =>
  page.getByTestId('toast').evaluate((toast) => {
    const { left, top, right, bottom } = toast.getBoundingClientRect();
    const labels = new Set();
    for (let x = left + 2; x < right; x += 16) {
      for (let y = top + 2; y < bottom - 1; y += 16) {
        for (const element of document.elementsFromPoint(x, y)) {
          // The inactive tabs stay mounted behind the screen.
          if (element.closest('[aria-hidden="true"]')) continue;
          if (element.matches('button, input, [tabindex="0"]') && !toast.contains(element))
            labels.add(element.ariaLabel);
        }
      }
    }
    return [...labels];
  });

const trashLastPhoto = async (page: Page) => {
  await openTab(page, 'Capture');
  await pressButton(page, 'Last photo');
  await pressButton(page, 'Move to trash');
  await expect(page.getByTestId('toast')).toBeVisible();
};

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(({ page }) => openPreview(page, 'sample'));

test('covers no control of any tab', async ({ page }) => {
  for (const tabName of ['Capture', 'Library', 'Map', 'Missions', 'Settings']) {
    await trashLastPhoto(page);
    await openTab(page, tabName);

    expect(await listCoveredControls(page), tabName).toEqual([]);
  }
});

test('covers no control of the Trash', async ({ page }) => {
  await trashLastPhoto(page);
  await openTab(page, 'Library');
  await pressButton(page, 'Trash');
  await expect(page.getByRole('button', { name: 'Empty trash' })).toBeVisible();

  expect(await listCoveredControls(page)).toEqual([]);
});

test('does not move the shutter', async ({ page }) => {
  const shutter = page.getByRole('button', { name: 'Take photo' });
  const initialBounds = await shutter.boundingBox();

  await trashLastPhoto(page);

  expect(await shutter.boundingBox()).toEqual(initialBounds);
});

test('ignores a tap aimed at Undo just after it has expired', async ({ page }) => {
  await page.clock.install();
  await trashLastPhoto(page);
  await openTab(page, 'Library');
  await page.getByRole('button', { name: 'Undo' }).hover();
  await page.clock.pauseAt(Date.now() + 10_000);
  await expect(page.getByTestId('toast')).toBeHidden();

  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();

  await expect(page.getByRole('button', { name: 'Select photos' })).toBeEnabled();
});
