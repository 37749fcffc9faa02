import { defineConfig } from '@playwright/test';
import { findChromium } from '../../dev/findChromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './globalSetup.ts',
  outputDir: '../../test-results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // In a phone-sized window, the preview shows the app alone.
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
