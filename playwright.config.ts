import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/chromium';
import { previewPort, previewUrl } from './test/e2e/support/addresses';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `build/e2e/${previewPort}`,
  globalSetup: './test/e2e/support/servers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 360, height: 740 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
});
