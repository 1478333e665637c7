import { getChromiumLaunchOptions } from '@fivetill/dev/browser/chromium';
import { defineConfig } from '@playwright/test';

const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  workers: 1,
  // The first page load waits for Metro to build the bundle.
  timeout: 600_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 1100, height: 900 },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run dev',
    cwd: '..',
    env: { BROWSER: 'none' },
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
