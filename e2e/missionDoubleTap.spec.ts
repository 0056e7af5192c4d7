import { expect, test } from '@playwright/test';
import { openPreview, openTab, pressButton } from './support/preview';

// Both points are within 25 m of the simulator's position.
const ROUTE_CSV = 'name,lat,lon\nA,45.777222,3.087025\nB,45.7773,3.087025\n';
const DOUBLE_TAP = { delay: 30 };

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'none');
  await openTab(page, 'Missions');
  await pressButton(page, 'New mission');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await fileChooser.setFiles({ name: 'poles.csv', mimeType: 'text/csv', buffer: Buffer.from(ROUTE_CSV) });
});

test('stays on the import result after a double tap on Import', async ({ page }) => {
  await page.getByRole('button', { name: 'Import', exact: true }).dblclick(DOUBLE_TAP);

  await expect(page.getByText('2 points imported, 0 skipped')).toBeVisible();
});

test.describe('Mission Detail', () => {
  test.beforeEach(async ({ page }) => {
    await pressButton(page, 'Import');
    await pressButton(page, 'Open mission');
  });

  test('marks one point for a double tap on Mark visited', async ({ page }) => {
    await page.getByRole('button', { name: 'Mark visited' }).dblclick(DOUBLE_TAP);

    await expect(page.getByRole('progressbar', { name: '1/2 visited' })).toBeVisible();
  });

  test('leaves a point ticked after a double tap on its checkbox', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'A visited' }).dblclick(DOUBLE_TAP);

    await expect(page.getByRole('checkbox', { name: 'A visited' })).toBeChecked();
  });
});
