import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromiumOptions';

const port = Number(process.env.PREVIEW_PORT ?? 8081);
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  // The first page load includes a cold Metro build.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    launchOptions: chromiumOptions,
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
