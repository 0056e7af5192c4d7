import { expect, test } from '@playwright/test';
import { doubleTapControl, getTextField, openPreview, openTab, pressButton } from './support/preview';

test.describe('on a fresh install', () => {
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

    await expect(page.getByRole('radio', { name: 'Head' })).toBeChecked();
  });

  test('leaves the azimuth locked after a double tap on Lock', async ({ page }) => {
    await pressButton(page, 'Compass');
    await doubleTapControl(page, 'button', /^Lock/);

    await expect(page.getByRole('button', { name: /^Unlock/ })).toBeVisible();
  });
});

test.describe('with a saved photo', () => {
  let downloadCount: number;

  test.beforeEach(async ({ page }) => {
    downloadCount = 0;
    page.on('download', () => downloadCount++);
    await openPreview(page, 'none');
    await pressButton(page, 'Take photo');
    await pressButton(page, 'Save');
  });

  test('shares once for a double tap on Share', async ({ page }) => {
    await pressButton(page, 'Last photo');
    await Promise.all([page.waitForEvent('download'), doubleTapControl(page, 'button', 'Share')]);
    await pressButton(page, 'Back');

    expect(downloadCount).toBe(1);
  });

  test('does not enlarge the last photo for one tap too many on Next', async ({ page }) => {
    await pressButton(page, 'Take photo');
    await pressButton(page, 'Save');
    await pressButton(page, 'Last photo');
    await pressButton(page, 'Next photo');
    await expect(page.getByRole('button', { name: 'Previous photo' })).toBeEnabled();

    await page.mouse.down();
    await page.mouse.up();

    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
  });

  test('presses nothing on Photo Detail for two taps on Save, 0.4 s apart', async ({ page }) => {
    await page.clock.install();
    await pressButton(page, 'Last photo');
    await pressButton(page, 'Edit note');
    await getTextField(page, 'Note').fill('Pole 13');
    await page.clock.pauseAt(Date.now() + 10_000);

    await pressButton(page, 'Save');
    await page.clock.runFor(400);
    await expect(page.getByRole('button', { name: 'Edit note' })).toBeVisible();
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.resume();

    await pressButton(page, 'Edit note');
    await expect(getTextField(page, 'Note')).toHaveValue('Pole 13');
    expect(downloadCount).toBe(0);
  });
});

test('stays in the Library after a double tap on the Trash of a selection', async ({ page }) => {
  await openPreview(page, 'sample');
  await openTab(page, 'Library');
  await pressButton(page, 'Select photos');
  await page.getByRole('checkbox').nth(1).click();

  await doubleTapControl(page, 'button', 'Move to trash');

  await expect(page.getByRole('button', { name: 'Select photos' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});
