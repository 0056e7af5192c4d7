import { expect, test } from '@playwright/test';
import { chooseRouteCsv, doubleTapControl, openPreview, openTab, pressButton } from './support/preview';

// Both points are within 25 m of the simulator's position.
const ROUTE_CSV = 'name,lat,lon,instruction\nA,45.777222,3.087025,Guard dog\nB,45.7773,3.087025,\n';

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'none');
  await openTab(page, 'Missions');
  await pressButton(page, 'New mission');
  await chooseRouteCsv(page, 'poles.csv', Buffer.from(ROUTE_CSV));
});

test('stays on the import result after a double tap on Import', async ({ page }) => {
  await doubleTapControl(page, 'button', 'Import');

  await expect(page.getByText('2 points imported, 0 skipped')).toBeVisible();
});

test.describe('Mission Detail', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Import');
    await pressButton(page, 'Open mission');
  });

  test('marks one point for a double tap on Mark visited', async ({ page }) => {
    await doubleTapControl(page, 'button', 'Mark visited');

    await expect(page.getByRole('progressbar', { name: '1/2 visited' })).toBeVisible();
  });

  test('leaves a point ticked after a double tap on its checkbox', async ({ page }) => {
    await doubleTapControl(page, 'checkbox', 'A visited');

    await expect(page.getByRole('checkbox', { name: 'A visited' })).toBeChecked();
  });

  test('does not shift the rows when the last point is ticked', async ({ page }) => {
    const lastCheckbox = page.getByRole('checkbox', { name: 'B visited' });
    await page.getByRole('checkbox', { name: 'A visited' }).click();
    await expect(page.getByText('No instruction')).toBeVisible();
    const expectedBox = await lastCheckbox.boundingBox();

    await lastCheckbox.click();

    await expect(page.getByRole('button', { name: 'Export', exact: true })).toBeVisible();
    expect(await lastCheckbox.boundingBox()).toEqual(expectedBox);
  });
});
