import { defineConfig } from '@playwright/test';
import {
  LAUNCH_OPTIONS,
  PHONE_CONTEXT_OPTIONS,
} from './tests/e2e/support/browser';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    // Set by `globalSetup`, before the workers read this file.
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
});
