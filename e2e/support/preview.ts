import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';

const FIRST_LOAD_TIMEOUT_MS = 200_000;

/** `seed` is `none`, `sample` or a photo count. */
export const loadPreview = async (page: Page, seed: string) => {
  await page.goto(`/?seed=${seed}`);
  await expect(page.getByRole('tablist')).toBeVisible({ timeout: FIRST_LOAD_TIMEOUT_MS });
};

export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Loads the preview and, on a fresh install, allows the camera and the location. */
export const openPreview = async (page: Page, seed: string) => {
  await loadPreview(page, seed);
  if (seed !== 'none') return;
  await pressButton(page, 'Allow');
  await pressButton(page, 'Allow');
};

export const doubleTapControl = (page: Page, role: 'button' | 'checkbox', name: string | RegExp) =>
  page.getByRole(role, { name, exact: true }).dblclick({ delay: 30 });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const getTextField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Fills simulator fields by label, in a narrow window. */
export const setSimulatorFields = async (page: Page, values: Record<string, string | number>) => {
  await pressButton(page, 'Simulator');
  for (const [label, value] of Object.entries(values)) {
    await page.getByRole('complementary').getByLabel(label, { exact: true }).fill(String(value));
  }
  await pressButton(page, 'Simulator');
};

export const chooseRouteCsv = async (page: Page, fileName: string, buffer: Buffer) => {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a file')]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'text/csv', buffer });
};

/** Presses a button that shares one file, and returns the downloaded file. */
export const downloadSharedFile = async (page: Page, buttonName: string | RegExp) => {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    pressButton(page, buttonName),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};
