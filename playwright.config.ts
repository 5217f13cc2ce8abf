import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';

// Not the dev server's port, so that the tests can run beside it.
const port = process.env.PREVIEW_PORT ?? '4173';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `build/e2e/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 360, height: 740 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: 'npm run preview:build && npm run preview:serve',
    url: baseURL,
    env: { PREVIEW_PORT: port },
    timeout: 180_000,
  },
});
