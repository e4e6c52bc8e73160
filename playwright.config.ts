import {defineConfig} from '@playwright/test';
import {findChromiumPath} from './test/browser/support/findChromiumPath';

const PORT = 5199;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: 'captureScreenshots.ts'},
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: {width: 390, height: 844},
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromiumPath()},
  },
  webServer: {command: `npm run dev -- --port ${PORT}`, port: PORT, timeout: 120_000},
});
