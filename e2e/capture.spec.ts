import { expect, test, type Page } from '@playwright/test';
import exifr from 'exifr';
import {
  downloadSharedFile,
  getTextField,
  openPreview,
  openTab,
  pressButton,
  setSimulatorFields,
} from './support/preview';

test.describe('a plain photo', () => {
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
});

test.describe('a small screen', () => {
  /** Returns the labels of each pair of controls in the viewfinder that one point hits. */
  const listOverlappingControls = (page: Page) =>
    page.getByTestId('viewfinder').evaluate((viewfinder) => {
      const { left, top, right, bottom } = viewfinder.getBoundingClientRect();
      const overlaps = new Set();
      for (let x = left; x < right; x += 16) {
        for (let y = top; y < bottom; y += 2) {
          const controls = document
            .elementsFromPoint(x, y)
            .filter((element) => viewfinder.contains(element) && element.ariaLabel && element.role !== 'radiogroup');
          if (controls.length > 1) overlaps.add(controls.map(({ ariaLabel }) => ariaLabel).join(' over '));
        }
      }
      return [...overlaps];
    });

  test.use({ viewport: { width: 360, height: 640 } });

  test.beforeEach(({ page }) => openPreview(page, 'sample'));

  test('gives the viewfinder at least half of its height at a point with an instruction', async ({ page }) => {
    await pressButton(page, 'Shoot here');
    await expect(page.getByText('Yellow label: do not climb')).toBeInViewport({ ratio: 1 });

    const { height } = await page.getByTestId('viewfinder').boundingBox();

    expect(height).toBeGreaterThanOrEqual(320);
  });

  test('has no overlapping controls in a repeated mission, under a banner and a toast', async ({ page }) => {
    await setSimulatorFields(page, { Latitude: 45.7758, Longitude: 3.0854, 'Free space (MB)': 100 });
    await openTab(page, 'Missions');
    for (const label of ['Clermont nord', 'More actions', 'Repeat mission', 'Create the mission']) {
      await pressButton(page, label);
    }
    await expect(page.getByRole('heading', { name: 'Clermont nord (2)' })).toBeVisible();
    for (const label of ['Shoot here', 'Report a problem', 'Inaccessible']) await pressButton(page, label);
    await expect(page.getByTestId('toast')).toBeVisible();
    await expect(page.getByRole('switch', { name: 'Show the previous photo' })).toBeVisible();

    expect(await listOverlappingControls(page)).toEqual([]);
  });
});
