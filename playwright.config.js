import { defineConfig } from '@playwright/test';
import { testInstance } from './dev/local/instances.js';
import { chromiumPath } from './test/browser/chromium.js';

const screenshots = (name, width, height) => ({
  name,
  testDir: 'test/screens',
  testMatch: '*.shots.js',
  use: { locale: 'fr-FR', viewport: { width, height }, deviceScaleFactor: width < 1000 ? 2 : 1 },
});

export default defineConfig({
  globalSetup: './test/browser/globalSetup.js',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${testInstance.webPort}`,
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 20_000,
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: { locale: 'en-GB', viewport: { width: 390, height: 844 } } },
    screenshots('phone', 390, 844),
    screenshots('small', 320, 568),
    screenshots('desk', 1360, 820),
  ],
});
