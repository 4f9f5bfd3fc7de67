import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/helpers/chromium';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PREVIEW_PORT ?? 8790);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  use: {
    baseURL: `http://${HOST}:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npm run build:preview && sirv dev/dist --host ${HOST} --port ${PORT} --quiet`,
    url: `http://${HOST}:${PORT}`,
    timeout: 600_000,
  },
});
