import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const address = `http://127.0.0.1:${process.env.PORT ?? 8090}`;

export default defineConfig({
  outputDir: 'e2e/results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Holds and repeats run on real timers, which a stalled machine can stretch.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: address,
    hasTouch: true,
    deviceScaleFactor: 2,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screens' },
  ],
  webServer: {
    command: 'npm run dev',
    // Answers only once Metro has built the bundle.
    url: `${address}/dev/preview/phoneEntry.bundle?platform=web`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
