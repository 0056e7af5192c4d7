import { expect, test, type Page } from '@playwright/test';
import { TileType } from 'pmtiles';
import { buildTileset, encodeMbtiles } from '@test/support/mapFiles';
import { baseMapColors } from '@/theme/mapStyles';
import { openPreview, openTab, pressButton } from './support/preview';

const RASTER_COLOR = '#B4783C';

let refusedUrls: string[];

test.beforeEach(async ({ context, baseURL }) => {
  refusedUrls = [];
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => {
      refusedUrls.push(route.request().url());
      return route.abort();
    },
  );
});

/** Returns each `#RRGGBB` colour that covers at least 100 pixels of the map. */
const listMapColors = async (page: Page) => {
  const screenshot = await page.getByTestId('fileMap').screenshot();
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new DataView(context.getImageData(0, 0, image.width, image.height).data.buffer);
      const pixelCounts = new Map();
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        const color = `#${(pixels.getUint32(offset) >>> 8).toString(16).padStart(6, '0').toUpperCase()}`;
        pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + 1);
      }
      return [...pixelCounts].filter(([, count]) => count >= 100).map(([color]) => color);
    },
    [...screenshot],
  );
};

const renderPlainTile = async (page: Page, color: string) => {
  const bytes = await page.evaluate(async (fillStyle) => {
    const canvas = new OffscreenCanvas(256, 256);
    Object.assign(canvas.getContext('2d'), { fillStyle }).fillRect(0, 0, 256, 256);
    return [...(await (await canvas.convertToBlob()).bytes())];
  }, color);
  return Uint8Array.from(bytes);
};

test('offline map: draws a vector PMTiles file past its last level', async ({ page }) => {
  await openPreview(page, 'sample');
  await openTab(page, 'Map');
  await pressButton(page, 'Centre on my position');

  const { land, building, minorRoad } = baseMapColors;
  await expect.poll(() => listMapColors(page)).toEqual(expect.arrayContaining([land, building, minorRoad]));
  await expect(page.getByRole('button', { name: 'P-007 · To visit' })).toBeVisible();
  expect(refusedUrls).toEqual([]);
});

test('offline map: imports and draws a raster MBTiles file past its last level', async ({ page }) => {
  await openPreview(page, 'sample');
  const tileBytes = await renderPlainTile(page, RASTER_COLOR);
  const bytes = await encodeMbtiles(
    buildTileset({ tileBytes, tileType: TileType.Png, metadata: { attribution: '<b>Drone</b>' } }),
  );
  await openTab(page, 'Map');
  await pressButton(page, 'Centre on my position');

  await pressButton(page, 'Layers');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Import a map file')]);
  await fileChooser.setFiles({
    name: 'Orthophoto.mbtiles',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
  await expect(page.getByRole('radio', { name: 'Orthophoto' })).toBeChecked();
  await pressButton(page, 'Close');

  await expect.poll(() => listMapColors(page)).toContain(RASTER_COLOR);
  await expect(page.getByText('Drone', { exact: true })).toBeVisible();
  expect(refusedUrls).toEqual([]);
});
