import { existsSync } from 'node:fs';
import path from 'node:path';
import { env } from 'node:process';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromiumOnPath = (): string | undefined =>
  (env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);

/** Uses `CHROMIUM_PATH`, then a Chromium on `PATH`, then Playwright's own. */
export const chromiumOptions: LaunchOptions = {
  executablePath: env.CHROMIUM_PATH ?? findChromiumOnPath(),
};
