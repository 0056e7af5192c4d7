import { expect, test, type Page } from '@playwright/test';
import { openPreview, pressButton } from './support/preview';

type TouchFrame = [x: number, y: number][];

/** Each frame holds the position of every finger on the screen. */
const performTouchGesture = async (page: Page, frames: TouchFrame[]) => {
  const session = await page.context().newCDPSession(page);
  for (const [index, frame] of frames.entries()) {
    const type = frame.length === frames[index - 1]?.length ? 'touchMove' : 'touchStart';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: frame.map(([x, y], id) => ({ x, y, id })) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
};

const pinchOpen = (page: Page) =>
  performTouchGesture(page, [
    [[175, 400]],
    ...[20, 40, 60, 80, 100].map((radius): TouchFrame => [
      [195 - radius, 400],
      [195 + radius, 400],
    ]),
  ]);

const measurePhoto = (page: Page) => page.getByRole('img', { name: 'Photo to draw on' }).boundingBox();

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openPreview(page, 'none');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Annotate');
  await measurePhoto(page);
});

test('zooms instead of drawing for a pinch', async ({ page }) => {
  const initialWidth = (await measurePhoto(page)).width;

  await pinchOpen(page);

  await expect.poll(async () => (await measurePhoto(page)).width).toBeGreaterThan(initialWidth);
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveAttribute('aria-disabled', 'true');
});

test('centres the zoomed photo on a tap with the move tool', async ({ page }) => {
  await pressButton(page, 'Zoom in');
  await page.getByRole('radio', { name: 'Move the photo' }).click();
  const initialX = (await measurePhoto(page)).x;

  await page.touchscreen.tap(page.viewportSize().width / 2 - 100, 400);

  await expect.poll(async () => (await measurePhoto(page)).x).toBe(initialX + 100);
});
