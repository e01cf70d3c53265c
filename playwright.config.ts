import { defineConfig } from '@playwright/test';

import { findProgram } from './scripts/programs';
import { appPort } from './scripts/web/serve';

const baseURL = `http://127.0.0.1:${appPort()}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // Audio runs in real time, and stutters when browsers compete for the processor.
  workers: 1,
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM ?? findProgram('chromium', 'chromium-browser') },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
  ],
  webServer: { command: 'npm start', url: baseURL, timeout: 900_000, reuseExistingServer: !process.env.CI },
});
